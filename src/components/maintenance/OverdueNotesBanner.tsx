import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useNotes } from '@/hooks/maintenance/useNotes';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { getDueStatus } from '@/utils/maintenance/maintenanceNotes';
import { MS_PER_MINUTE } from '@/utils/time/instants';

type OverdueNotesBannerProps = { vesselId: string; onPress: () => void };

export function OverdueNotesBanner({ vesselId, onPress }: OverdueNotesBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useCurrentTime(MS_PER_MINUTE);
  const { notes } = useNotes(vesselId, 'open');
  const overdueNotes = notes.filter((note) => getDueStatus(note, nowMs, formatter) === 'overdue');
  if (overdueNotes.length === 0) return null;

  return (
    <Banner
      tone="danger"
      icon={CalendarClock}
      message={t('maintenance.notes.overdueCount', { count: overdueNotes.length })}
      onPress={onPress}
    />
  );
}
