import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteEditor } from '@/components/maintenance/NoteEditor';
import { NoteForm } from '@/components/maintenance/NoteForm';
import { VesselScreen } from '@/components/vessel/VesselScreen';

export default function NoteRoute(): ReactNode {
  const { t } = useTranslation();
  const { noteId } = useLocalSearchParams<{ noteId?: string }>();
  return (
    <VesselScreen
      title={t(noteId ? 'maintenance.notes.edit' : 'maintenance.notes.add')}
      permission="canOperate"
    >
      {(vessel) =>
        noteId ? <NoteEditor vessel={vessel} noteId={noteId} /> : <NoteForm vessel={vessel} />
      }
    </VesselScreen>
  );
}
