import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import { DestructiveButton } from '@/components/ui/DestructiveButton';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { showSuccessToast } from '@/utils/toasts';

type DeleteNoteButtonProps = {
  noteId: string;
  /** Runs before the screen closes. */
  onDeleted: () => void;
};

export function DeleteNoteButton({ noteId, onDeleted }: DeleteNoteButtonProps): ReactNode {
  const { t } = useTranslation();
  const deleteNote = useApiMutation((api) => api.DELETE('/notes/{id}', withId(noteId)), {
    refetchType: 'none',
  });

  async function confirmDeletion(): Promise<void> {
    await deleteNote.mutateAsync();
    showSuccessToast(t('maintenance.notes.deletion.done'));
    onDeleted();
    goBack();
  }

  return (
    <DestructiveButton
      label={t('maintenance.notes.deletion.action')}
      title={t('maintenance.notes.deletion.title')}
      message={t('maintenance.notes.deletion.message')}
      onConfirm={confirmDeletion}
    />
  );
}
