import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type InsightCardProps = PropsWithChildren<{
  title: string;
  accessory?: ReactNode;
  /** One sentence: the result, or why there is not enough data yet. */
  conclusion: string;
  /** How the result is calculated, shown in a sheet. */
  method: string;
}>;

export function InsightCard({
  title,
  accessory,
  conclusion,
  method,
  children,
}: InsightCardProps): ReactNode {
  const { t } = useTranslation();
  const methodSheet = useDisclosure();

  return (
    <Card title={title} accessory={accessory}>
      <Text>{conclusion}</Text>
      {children}
      <Touchable
        onPress={methodSheet.open}
        className="-my-3 min-h-11 flex-row items-center gap-1.5"
      >
        <Icon icon={Info} color="accent" size={16} />
        <Text variant="captionStrong" color="accent" className="shrink">
          {t('common.method')}
        </Text>
      </Touchable>
      {methodSheet.isOpen && (
        <Sheet title={title} onClose={methodSheet.close}>
          <Text>{method}</Text>
          <Button label={t('common.done')} variant="secondary" onPress={methodSheet.close} />
        </Sheet>
      )}
    </Card>
  );
}
