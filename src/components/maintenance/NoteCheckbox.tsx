import { useQueryClient } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { playSelectionHaptic } from '@/utils/haptics';
import { showFailureToast } from '@/utils/toasts';

type NoteCheckboxProps = { note: Schema<'Note'> };

/** Completes or reopens the note, and shows the new state while that is pending. */
export function NoteCheckbox({ note }: NoteCheckboxProps): ReactNode {
  const queryClient = useQueryClient();
  const updateNote = useApiMutation(
    (api, { id, done }: Schema<'Note'>) =>
      api.PATCH('/notes/{id}', { ...withId(id), body: { done } }),
    {
      // The returned promise keeps the mutation pending until both lists have the change.
      onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notes'] }),
      onError: showFailureToast,
      refetchType: 'none',
    },
  );
  // A recycled list item can still hold the mutation of another note.
  const pendingNote = updateNote.isPending ? updateNote.variables : null;
  const isChecked = pendingNote?.id === note.id ? pendingNote.done : note.done;

  function toggleNote(): void {
    playSelectionHaptic();
    updateNote.mutate({ ...note, done: !isChecked });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={note.text}
      aria-checked={isChecked}
      requiresConnection
      onPress={toggleNote}
      className="size-[52px] items-center justify-center"
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'success' : 'muted'}
        size={24}
      />
    </Touchable>
  );
}
