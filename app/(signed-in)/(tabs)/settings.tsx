import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '@/components/settings/PickerRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSignOut } from '@/hooks/useSignOut';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

const STOCK_UNITS = ['m3', 't'] as const;

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const signOut = useSignOut();

  return (
    <Screen variant="tab" title={t('common.tabs.settings')}>
      <ScrollContent>
        <RowGroup>
          <PickerRow
            icon={Scale}
            title={t('settings.stockUnit.title')}
            options={STOCK_UNITS.map((value) => ({
              value,
              label: t(`settings.stockUnit.${value}`),
            }))}
            selectedValue={settings.stockUnit}
            onSelect={(stockUnit) => updateSettings({ stockUnit })}
          />
        </RowGroup>
        <Button label={t('auth.signOut')} variant="plainDestructive" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
