import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/account/usePermissions';

/** Replaces the figures on the card of a vessel that has never reported. */
export function SetupPrompt(): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();

  if (!canManage) return <Text color="muted">{t('vessel.noReadings')}</Text>;
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="label" color="accent" className="shrink">
        {t('fleet.setUp')}
      </Text>
      <Icon icon={ChevronRight} color="accent" size={18} />
    </View>
  );
}
