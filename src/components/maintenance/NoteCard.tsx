import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePermissions } from '@/hooks/account/usePermissions';
import { NoteCheckbox } from './NoteCheckbox';
import { NoteContent } from './NoteContent';

type NoteCardProps = { note: Schema<'Note'> };

export function NoteCard({ note }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { canOperate } = usePermissions();

  function openEditor(): void {
    // The form reads its values once, so it must not start from an older cached copy.
    queryClient.setQueryData(['note', note.id], note);
    router.push(`/vessels/${note.vessel_id}/note?noteId=${note.id}`);
  }

  if (!canOperate) {
    return (
      <View className="flex-row rounded-card bg-card p-4">
        <NoteContent note={note} />
      </View>
    );
  }
  return (
    <View className="flex-row items-start rounded-card bg-card">
      <NoteCheckbox note={note} />
      <Touchable
        accessibilityHint={t('maintenance.notes.edit')}
        onPress={openEditor}
        className="flex-1 flex-row gap-2 py-4 pr-4"
      >
        <NoteContent note={note} />
        <Icon icon={ChevronRight} />
      </Touchable>
    </View>
  );
}
