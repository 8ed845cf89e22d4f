import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { Input } from '@/components/ui/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps<Fields extends FieldValues, Output> = FieldProps<Fields, Output> &
  TextInputProps & {
    /** The field that the return key focuses. Without it the return key submits the form. */
    nextField?: FieldPath<Fields>;
    /** Shown instead of the hint. It does not prevent saving. */
    warning?: string;
    accessory?: ReactNode;
  };

export function TextField<Fields extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  warning,
  nextField,
  accessory,
  ...inputProps
}: TextFieldProps<Fields, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-accent' : 'border-border';
  const returnKeyProps: TextInputProps = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: 'done', onSubmitEditing: form.submit };

  return (
    <FieldFrame label={label} hint={hint} warning={warning} error={error?.message}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control border bg-card px-3.5',
          error ? 'border-danger' : borderClass,
        )}
      >
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}
