import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ship from 'lucide-react-native/icons/ship';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { selectReportVessel } from '@/store/reportStore';

type VesselPickerButtonProps = { name: string; isClearable: boolean };

export function VesselPickerButton({ name, isClearable }: VesselPickerButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-control bg-card">
      <Touchable
        aria-label={t('reports.vesselButton', { name })}
        onPress={() => router.navigate('/report-vessel')}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 pl-4 pr-3"
      >
        <Icon icon={Ship} color="accent" />
        <Text variant="headline" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Icon icon={ChevronDown} color="foreground" />
      </Touchable>
      {isClearable && (
        <>
          <View className="h-6 w-px bg-border" />
          <IconButton
            icon={X}
            variant="muted"
            label={t('reports.showAllVessels')}
            onPress={() => selectReportVessel(null)}
          />
        </>
      )}
    </View>
  );
}
