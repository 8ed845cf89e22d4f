import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';
import { NoteForm } from './NoteForm';

type NoteEditorProps = { vessel: Schema<'Dashboard'>; noteId: string };

/** Loads an existing note into `NoteForm`. */
export function NoteEditor({ vessel, noteId }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const noteQuery = useScreenQuery({
    queryKey: ['note', noteId],
    request: (api) => api.GET('/notes/{id}', withId(noteId)),
  });
  return (
    <QueryContent
      query={noteQuery}
      skeletonHeights={[136, 72, 72]}
      notFoundTitle={t('maintenance.notes.notFound')}
      hasFreshnessBanner={false}
    >
      {(note) => <NoteForm vessel={vessel} note={note} />}
    </QueryContent>
  );
}
