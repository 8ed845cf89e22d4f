import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QuantityText } from '@/components/ui/QuantityText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { createLevelFormatter } from '@/utils/bunkering/bunkerQuantities';
import { describeDrops } from '@/utils/bunkering/bunkerWarnings';

type DropsBannerProps = { session: Schema<'BunkerSession'> };

/** One banner for all level drops. With several, it opens their list. */
export function DropsBanner({ session }: DropsBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const message = describeDrops(session, formatter, t);
  if (message === null) return null;

  const { warnings: drops } = session;
  const formatLevel = createLevelFormatter(session, formatter);
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={message}
        onPress={drops.length > 1 ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('bunkering.drops.title')}
          message={t('bunkering.drops.explanation')}
          onClose={sheet.close}
        >
          <RowGroup variant="plain">
            {drops.map((drop) => (
              <Row
                key={`${drop.tank_id} ${drop.ts}`}
                title={drop.tank_name}
                subtitle={`${formatter.formatInstant(drop.peak_ts)} – ${formatter.formatTime(drop.ts)}`}
                accessory={<QuantityText variant="label" quantity={formatLevel(-drop.drop_m3)} />}
              />
            ))}
          </RowGroup>
          {drops.length !== session.warning_summary?.drop_count && (
            <Text variant="caption" color="muted">
              {t('bunkering.drops.largestOnly', { count: drops.length })}
            </Text>
          )}
          <Button label={t('common.done')} variant="secondary" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
