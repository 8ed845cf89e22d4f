import type { ComponentProps, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useIsSignedIn } from '@/store/sessionStore';

type SubmitButtonProps<Fields extends FieldValues, Output> = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant'
> & { form: ValidatedForm<Fields, Output> };

/** The form's button, below the error of a failed submission. */
export function SubmitButton<Fields extends FieldValues, Output>({
  form,
  ...buttonProps
}: SubmitButtonProps<Fields, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  // Nothing polls while signed out, so there the button itself is the retry.
  const requiresConnection = useIsSignedIn();
  const errorMessage = errors.root?.message;

  return (
    <View className="gap-3 pt-1">
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        {...buttonProps}
        isLoading={isSubmitting}
        requiresConnection={requiresConnection}
        onPress={form.submit}
      />
    </View>
  );
}
