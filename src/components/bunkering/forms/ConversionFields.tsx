import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberField } from '@/components/forms/NumberField';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';

/** The decimal pad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type ConversionFieldsProps = { form: BunkerForm };

/** The density and temperature that convert between tonnes and volume. */
export function ConversionFields({ form }: ConversionFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <NumberField
        form={form}
        name="density_15c_kg_m3"
        unit="kgm3"
        label={t('bunkering.note.density')}
        nextField="fuel_temp_c"
      />
      <NumberField
        form={form}
        name="fuel_temp_c"
        unit="celsius"
        label={t('bunkering.note.temperature')}
        inputMode={undefined}
        keyboardType={SIGNED_KEYBOARD}
        onSubmitEditing={Keyboard.dismiss}
      />
    </FieldRow>
  );
}
