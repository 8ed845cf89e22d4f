import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/ui/Section';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { ConversionFields } from './ConversionFields';

type NoteFieldsProps = { form: BunkerForm };

export function NoteFields({ form }: NoteFieldsProps): ReactNode {
  const { t } = useTranslation();
  // With tonnes, the density and temperature are required and appear beside the quantity.
  const hasConversionFields = useWatch({ control: form.control, name: 'unit' }) === 'm3';

  return (
    <Section title={t('bunkering.form.optionalNote')}>
      <View className="gap-4">
        <TextField
          form={form}
          name="supplier"
          label={t('bunkering.note.supplier')}
          autoCapitalize="words"
          autoCorrect={false}
          nextField="note_number"
        />
        <FieldRow>
          <TextField
            form={form}
            name="note_number"
            label={t('bunkering.note.number')}
            autoCapitalize="characters"
            autoCorrect={false}
            nextField="sample_seal_number"
          />
          <TextField
            form={form}
            name="sample_seal_number"
            label={t('bunkering.note.seal')}
            autoCapitalize="characters"
            autoCorrect={false}
            nextField="sulphur_pct"
          />
        </FieldRow>
        <NumberField
          form={form}
          name="sulphur_pct"
          unit="percent"
          label={t('bunkering.note.sulphur')}
          nextField={hasConversionFields ? 'density_15c_kg_m3' : undefined}
        />
        {hasConversionFields && <ConversionFields form={form} />}
      </View>
    </Section>
  );
}
