import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { ValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useIsOffline } from '@/store/connectivityStore';
import { useIsSignedIn } from '@/store/sessionStore';
import { DiscardGuard } from './DiscardGuard';
import { FormScrollView } from './FormScrollView';
import { SubmitButton } from './SubmitButton';

type FormProps<Fields extends FieldValues, Output> = PropsWithChildren<{
  form: ValidatedForm<Fields, Output>;
  submitLabel: string;
  submitVariant?: 'primary' | 'destructive';
  /** Shown below the submit button. */
  footer?: ReactNode;
}>;

/** Fills a `Screen` with fields, keyboard avoidance, the submit button and the discard guard. */
export function Form<Fields extends FieldValues, Output>({
  form,
  submitLabel,
  submitVariant,
  footer,
  children,
}: FormProps<Fields, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();

  return (
    <FormScrollView>
      {isOffline && isSignedIn && (
        <Banner tone="warning" icon={WifiOff} message={t('common.offline.formKept')} />
      )}
      {children}
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      {footer}
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </FormScrollView>
  );
}
