import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Form } from '@/components/forms/Form';
import { useBunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useBunkerSessionMutation } from '@/hooks/bunkering/useBunkerSessionMutation';
import { useCorrectionPreview } from '@/hooks/bunkering/useCorrectionPreview';
import { useDeclaration } from '@/hooks/bunkering/useDeclaration';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { showSuccessToast } from '@/utils/toasts';
import { ConversionBanner } from './ConversionBanner';
import { DeclarationFields } from './DeclarationFields';
import { getSessionDefaults } from './defaultValues';
import { NoteFields } from './NoteFields';
import { PortField } from './PortField';

type DeliveryNoteFormProps = { session: Schema<'BunkerSession'> };

export function DeliveryNoteForm({ session }: DeliveryNoteFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const updateNote = useBunkerSessionMutation((api, body: Schema<'DeliveryNoteChanges'>) =>
    api.PATCH('/bunker-sessions/{id}', { ...withId(session.id), body }),
  );
  const form = useBunkerForm({
    defaultValues: getSessionDefaults(session, fields),
    async onSubmit(values) {
      await updateNote.mutateAsync({ ...values.declaration, ...values.note });
      showSuccessToast(t('common.saved', { name: t('bunkering.note.title') }));
      router.dismissTo(`/bunker-sessions/${session.id}`);
    },
  });
  const declaration = useDeclaration(form);
  const previewQuery = useCorrectionPreview(
    session,
    declaration?.declared_t ? declaration : undefined,
  );

  return (
    <Form form={form} submitLabel={t('common.saveChanges')}>
      <PortField form={form} vesselId={session.vessel_id} />
      <DeclarationFields form={form} fuelType={session.fuel_type} />
      <ConversionBanner previewQuery={previewQuery} />
      <NoteFields form={form} />
    </Form>
  );
}
