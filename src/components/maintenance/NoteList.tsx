import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Section } from '@/components/ui/Section';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useNotes } from '@/hooks/maintenance/useNotes';
import { loadNextPage } from '@/hooks/query/usePagedQuery';
import { mergeNotes } from '@/utils/maintenance/maintenanceNotes';
import { AddNoteButton } from './AddNoteButton';
import { EmptyNotes } from './EmptyNotes';
import { NoteCard } from './NoteCard';

type NoteListProps = { vesselId: string };

/** The open notes, followed by the completed ones once every open note is loaded. */
export function NoteList({ vesselId }: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  const open = useNotes(vesselId, 'open');
  const completed = useNotes(vesselId, 'completed');
  const hasMoreOpenNotes = open.query.hasNextPage;
  const notes = mergeNotes(open.notes, hasMoreOpenNotes ? [] : completed.notes);
  // Without open notes, the state of the completed list decides between loading, error and empty.
  const isOpenListEmpty = open.query.isSuccess && open.notes.length === 0;

  function refetchNotes(): Promise<unknown> {
    return Promise.all([open.query.refetch(), completed.query.refetch()]);
  }

  function renderNote({ item: note, index }: ListRenderItemInfo<Schema<'Note'>>): ReactElement {
    const isFirstOfSection = notes[index - 1]?.done !== note.done;
    return (
      <View className="gap-2">
        {isFirstOfSection && (
          <Section title={t(`maintenance.notes.${note.done ? 'completed' : 'open'}`)} />
        )}
        <NoteCard note={note} />
      </View>
    );
  }

  return (
    <QueryContent
      query={isOpenListEmpty ? completed.query : open.query}
      skeletonHeights={[108, 108, 108]}
    >
      {() =>
        notes.length === 0 ? (
          <EmptyNotes vesselId={vesselId} onRefresh={refetchNotes} />
        ) : (
          <>
            <CardList
              data={notes}
              keyExtractor={(note) => note.id}
              renderItem={renderNote}
              onEndReached={() => loadNextPage(hasMoreOpenNotes ? open.query : completed.query)}
              onRefresh={refetchNotes}
            />
            {canOperate && (
              <ScreenFooter>
                <AddNoteButton vesselId={vesselId} />
              </ScreenFooter>
            )}
          </>
        )
      }
    </QueryContent>
  );
}
