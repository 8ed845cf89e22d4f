import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/options';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Language } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';
import { STOCK_UNITS } from '@/utils/format/quantityFormat';
import { PickerRow } from './PickerRow';

/** Each language is named in itself, so that a user can find it from any other. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'id', label: 'Bahasa Indonesia' },
];

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const systemOption: Option<'system'> = {
    value: 'system',
    label: t('settings.system'),
    description: t('settings.followsPhone'),
  };

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <PickerRow
          icon={Scale}
          title={t('settings.stockUnit.title')}
          options={STOCK_UNITS.map((value) => ({
            value,
            label: t(`settings.stockUnit.${value}`),
            description: t(`settings.stockUnit.${value}Description`),
          }))}
          selectedValue={settings.stockUnit}
          onSelect={(stockUnit) => updateSettings({ stockUnit })}
        />
        <PickerRow
          icon={SunMoon}
          title={t('settings.theme.title')}
          options={[
            systemOption,
            { value: 'light', label: t('settings.theme.light') },
            { value: 'dark', label: t('settings.theme.dark') },
          ]}
          selectedValue={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
        />
        <PickerRow
          icon={Languages}
          title={t('settings.language')}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
          selectedValue={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
      </RowGroup>
    </Section>
  );
}
