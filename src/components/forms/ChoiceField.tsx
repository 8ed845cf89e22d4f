import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/options';
import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceFieldProps<Fields extends FieldValues, Output, Value> = FieldProps<Fields, Output> & {
  options: Option<Value>[];
  onChange?: (value: Value) => void;
};

export function ChoiceField<Fields extends FieldValues, Output, Value extends string>({
  form,
  name,
  label,
  hint,
  options,
  onChange,
}: ChoiceFieldProps<Fields, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });

  function selectValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
