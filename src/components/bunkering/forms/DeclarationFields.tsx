import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Schema } from '@/api/types';
import { NumberField } from '@/components/forms/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { STOCK_UNITS } from '@/utils/format/quantityFormat';
import { ConversionFields } from './ConversionFields';

type DeclarationFieldsProps = { form: BunkerForm; fuelType: Schema<'Vessel'>['fuel_type'] };

/** The declared quantity: a volume, or tonnes with the density and temperature. */
export function DeclarationFields({ form, fuelType }: DeclarationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control: form.control, name: 'unit' });

  return (
    <>
      {fuelType !== 'LNG' && (
        <SegmentedControl
          options={STOCK_UNITS.map((value) => ({
            value,
            label: t(`bunkering.form.units.${value}`),
          }))}
          selectedValue={unit}
          onSelect={setUnit}
        />
      )}
      <NumberField
        key={unit}
        form={form}
        name={`declared_${unit}`}
        unit={unit}
        label={t(unit === 't' ? 'bunkering.form.tonnes' : 'bunkering.form.volume')}
        // The return key must not submit before the user has seen the preview of this quantity.
        onSubmitEditing={Keyboard.dismiss}
      />
      {unit === 't' && <ConversionFields form={form} />}
    </>
  );
}
