import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import { describeError } from '@/i18n/describeError';
import { useIsSignedIn } from '@/store/sessionStore';
import { playErrorHaptic } from '@/utils/haptics';
import { announceError, showErrorToast } from '@/utils/toasts';

const REFUSAL_STATUSES = [403, 409];

export type ValidatedForm<Fields extends FieldValues, Output> = UseFormReturn<
  Fields,
  unknown,
  Output
> & { submit: () => Promise<void> };

type ValidatedFormOptions<Fields extends FieldValues, Output> = {
  schema: z.ZodType<Output, Fields>;
  defaultValues: NoInfer<Fields>;
  /** Saves and navigates. A rejection is shown in the form, which keeps its input. */
  onSubmit: (values: Output) => Promise<void>;
  /** Maps a problem code to the field that shows it, when the problem names no field itself. */
  fieldsByErrorCode?: Record<string, NoInfer<FieldPath<Fields>>>;
};

/** A form whose field names match the request body, so that server errors map to their fields. */
export function useValidatedForm<Fields extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: ValidatedFormOptions<Fields, Output>): ValidatedForm<Fields, Output> {
  const form = useForm<Fields, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Fields>,
  });
  const isSignedIn = useIsSignedIn();
  // `formState.isSubmitting` changes only after a render, which is too late for a double tap.
  const isSubmittingRef = useRef(false);

  function showSubmitError(error: unknown): void {
    const message = describeError(error);
    const problem = error instanceof ApiError ? error.problem : undefined;
    const fieldName = problem && (fieldsByErrorCode[problem.code] ?? problem.errors?.[0]?.path);

    if (fieldName && fieldName in defaultValues) {
      announceError(message);
      form.setError(fieldName as FieldPath<Fields>, { message }, { shouldFocus: true });
      return;
    }
    if (isSignedIn && problem && REFUSAL_STATUSES.includes(problem.status)) {
      showErrorToast(message);
      // An error without a message fails the submission and shows no banner beside the toast.
      form.setError('root', { type: 'refused' });
      return;
    }
    announceError(message);
    form.setError('root', { message });
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit((values) => onSubmit(values).catch(showSubmitError), playErrorHaptic)();
    isSubmittingRef.current = false;
  }

  return { ...form, submit };
}
