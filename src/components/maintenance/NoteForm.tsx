import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { withId } from '@/api/client';
import inputLimits from '@/api/inputLimits.json';
import type { Schema } from '@/api/types';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { Form } from '@/components/forms/Form';
import { TextField } from '@/components/forms/TextField';
import type { Option } from '@/components/ui/options';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';
import { DeleteNoteButton } from './DeleteNoteButton';

/** Only the date of `due_at` is shown. Noon keeps it when the company changes its time zone. */
const DUE_TIME = '12:00';

type NoteFormProps = { vessel: Schema<'Dashboard'>; note?: Schema<'Note'> };

/** Includes the note's own engine, which may have been removed from the vessel. */
function listEngineOptions({ vessel, note }: NoteFormProps): Option<string>[] {
  const namesById = new Map(vessel.engines.map(({ id, name }) => [id, name]));
  if (note?.engine_id && note.engine_name) namesById.set(note.engine_id, note.engine_name);
  return [...namesById].map(([value, label]) => ({ value, label }));
}

/** Edits `note`, or adds one when it is absent. */
export function NoteForm({ vessel, note }: NoteFormProps): ReactNode {
  const { t } = useTranslation();
  const { toTimestamp, toWallClock } = useFormatter();
  const fields = useFieldSchemas();
  const engineOptions = listEngineOptions({ vessel, note });
  const saveNote = useApiMutation((api, body: Schema<'NewNote'>) =>
    note
      ? api.PATCH('/notes/{id}', { ...withId(note.id), body })
      : api.POST('/vessels/{id}/notes', { ...withId(vessel.id), body }),
  );
  const form = useValidatedForm({
    schema: z.object({
      text: fields.text(inputLimits.createNote.text),
      engine_id: z.string().transform((engineId) => engineId || null),
      due_at: z.string().transform((date) => (date ? toTimestamp({ date, time: DUE_TIME }) : null)),
    }),
    defaultValues: {
      text: note?.text ?? '',
      engine_id: note?.engine_id ?? '',
      due_at: note?.due_at ? toWallClock(note.due_at).date : '',
    },
    async onSubmit(values) {
      await saveNote.mutateAsync(values);
      showSuccessToast(t('maintenance.notes.saved'));
      goBack();
    },
  });

  return (
    <Form
      form={form}
      submitLabel={t(note ? 'common.saveChanges' : 'maintenance.notes.save')}
      footer={note && <DeleteNoteButton noteId={note.id} onDeleted={form.reset} />}
    >
      <TextField form={form} name="text" label={t('maintenance.notes.text')} multiline />
      {engineOptions.length > 0 && (
        <ChoiceField
          form={form}
          name="engine_id"
          label={t('maintenance.notes.engine')}
          options={[{ value: '', label: t('maintenance.notes.noEngine') }, ...engineOptions]}
        />
      )}
      <DateField
        form={form}
        name="due_at"
        mode="date"
        label={t('maintenance.notes.dueDate')}
        isClearable
      />
    </Form>
  );
}
