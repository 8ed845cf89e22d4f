import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useBunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useBunkerSessionMutation } from '@/hooks/bunkering/useBunkerSessionMutation';
import { useCorrectionPreview } from '@/hooks/bunkering/useCorrectionPreview';
import { useDeclaration } from '@/hooks/bunkering/useDeclaration';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { ResultWarnings } from '../session/ResultWarnings';
import { VerdictCard } from '../session/VerdictCard';
import { ConversionBanner } from './ConversionBanner';
import { DeclarationFields } from './DeclarationFields';
import { getSessionDefaults } from './defaultValues';

type EndSessionFormProps = { session: Schema<'BunkerSession'> };

/** Shows the result first, and recalculates it while the user corrects the declared quantity. */
export function EndSessionForm({ session }: EndSessionFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const endSession = useBunkerSessionMutation((api, body: Schema<'DeliveryNoteChanges'>) =>
    api.POST('/bunker-sessions/{id}/end', { ...withId(session.id), body }),
  );
  const returnToSession = (): void => router.dismissTo(`/bunker-sessions/${session.id}`);
  const form = useBunkerForm({
    defaultValues: getSessionDefaults(session, fields),
    async onSubmit(values) {
      // Unchanged fields would overwrite what a colleague has saved since the form opened.
      await endSession.mutateAsync(isDirty ? values.declaration : {});
      returnToSession();
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const declaration = useDeclaration(form);
  const previewQuery = useCorrectionPreview(session, isDirty ? declaration : undefined);
  const result = previewQuery.data ?? session;
  const isResultOutdated = isDirty && (!previewQuery.data || previewQuery.isPlaceholderData);

  return (
    <Form
      form={form}
      submitLabel={t('bunkering.end.confirm')}
      footer={
        <Button label={t('bunkering.end.resume')} variant="plain" onPress={returnToSession} />
      }
    >
      <View
        aria-busy={isResultOutdated}
        className={clsx('gap-3', isResultOutdated && 'opacity-40')}
      >
        <VerdictCard session={result} />
        {result.is_short_delivery && (
          <Banner tone="danger" message={t('bunkering.end.claimAdvice')} />
        )}
        <ResultWarnings session={session} />
      </View>
      <Section title={t('bunkering.end.correction')}>
        <View className="gap-4">
          <DeclarationFields form={form} fuelType={session.fuel_type} />
          {Boolean(declaration?.declared_t) && <ConversionBanner previewQuery={previewQuery} />}
        </View>
      </Section>
    </Form>
  );
}
