import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';

/** The props that every form field shares. */
export type FieldProps<Fields extends FieldValues, Output> = {
  form: ValidatedForm<Fields, Output>;
  name: FieldPathByValue<Fields, string>;
  label: string;
  hint?: string;
};

type FieldFrameProps = PropsWithChildren<{
  label: string;
  hint?: string;
  warning?: string;
  error?: string;
}>;

/** A field's label, and below the control its error, else its warning, else its hint. */
export function FieldFrame({ label, hint, warning, error, children }: FieldFrameProps): ReactNode {
  const note = warning ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && note !== undefined && (
        <Text variant="caption" color={warning ? 'warning' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}
