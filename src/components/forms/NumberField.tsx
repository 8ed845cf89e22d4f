import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { Unit } from '@/utils/format/quantityFormat';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Fields extends FieldValues, Output> = TextFieldProps<Fields, Output> & {
  unit: Unit;
};

export function NumberField<Fields extends FieldValues, Output>({
  unit,
  ...fieldProps
}: NumberFieldProps<Fields, Output>): ReactNode {
  const { t } = useTranslation();
  const symbol = t(`common.units.${unit}`);
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      accessibilityHint={symbol}
      accessory={<Text color="muted">{symbol}</Text>}
      {...fieldProps}
    />
  );
}
