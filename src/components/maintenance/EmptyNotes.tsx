import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePermissions } from '@/hooks/account/usePermissions';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { AddNoteButton } from './AddNoteButton';

type EmptyNotesProps = { vesselId: string; onRefresh: RefreshHandler };

export function EmptyNotes({ vesselId, onRefresh }: EmptyNotesProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState
        icon={NotebookPen}
        title={t('maintenance.notes.empty.title')}
        message={t(`maintenance.notes.empty.${canOperate ? 'message' : 'readOnly'}`)}
      >
        {canOperate && <AddNoteButton vesselId={vesselId} />}
      </EmptyState>
    </ScrollContent>
  );
}
