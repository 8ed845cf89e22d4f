import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { containsDate } from '@/utils/reports/reportPeriods';

type Action = { label: string; onPress: () => void };

type EmptyPeriodCardProps = {
  selection: PeriodSelection;
  /** The timestamp of the vessel's or the fleet's latest reading. */
  lastSeen: string | null;
  /** The next step when no other period is known to have readings. */
  fallbackAction: Action;
};

export function EmptyPeriodCard({
  selection,
  lastSeen,
  fallbackAction,
}: EmptyPeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const { toWallClock, formatCalendarDate } = useFormatter();

  function getNextStep(): { message: string; action: Action } {
    if (lastSeen === null)
      return { message: t('reports.empty.neverReported'), action: fallbackAction };

    const { date } = toWallClock(lastSeen);
    if (containsDate(selection.calendarPeriod, date))
      return { message: t('reports.empty.otherSensors'), action: fallbackAction };
    return {
      message: t('reports.empty.otherPeriod', { date: formatCalendarDate(date) }),
      action: { label: t('reports.empty.showLatest'), onPress: () => selection.selectDate(date) },
    };
  }

  const { message, action } = getNextStep();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={CalendarOff} />
        <Text role="heading" variant="headline" className="flex-1">
          {t('reports.empty.title')}
        </Text>
      </View>
      <Text color="muted">{message}</Text>
      <Button {...action} variant="secondary" />
    </Card>
  );
}
