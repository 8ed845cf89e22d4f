import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Cog from 'lucide-react-native/icons/cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { getDueStatus } from '@/utils/maintenance/maintenanceNotes';
import { MS_PER_MINUTE } from '@/utils/time/instants';

const DUE_TONES = { overdue: 'danger', today: 'warning', upcoming: 'accent' } as const;

type NoteContentProps = { note: Schema<'Note'> };

export function NoteContent({ note }: NoteContentProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatCalendarDate, formatDay, toWallClock } = formatter;
  const dueStatus = getDueStatus(note, useCurrentTime(MS_PER_MINUTE), formatter);
  const dueDate = note.due_at && formatCalendarDate(toWallClock(note.due_at).date);

  return (
    <View className="flex-1 gap-2">
      <Text color={note.done ? 'muted' : 'foreground'}>{note.text}</Text>
      {(dueStatus !== null || note.engine_name !== null) && (
        <View className="flex-row flex-wrap gap-1.5">
          {dueStatus !== null && (
            <Badge
              icon={CalendarClock}
              tone={DUE_TONES[dueStatus]}
              label={t(`maintenance.notes.due.${dueStatus}`, { date: dueDate })}
            />
          )}
          {note.engine_name !== null && <Badge icon={Cog} tone="muted" label={note.engine_name} />}
        </View>
      )}
      <Text variant="caption" color="muted">
        {`${note.created_by_name} · ${formatDay(note.created_at)}`}
      </Text>
    </View>
  );
}
