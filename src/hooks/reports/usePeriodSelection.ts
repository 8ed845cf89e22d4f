import { useState } from 'react';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import {
  getCalendarPeriod,
  MIN_REPORT_DATE,
  type CalendarPeriod,
  type PeriodType,
} from '@/utils/reports/reportPeriods';
import { MS_PER_MINUTE } from '@/utils/time/instants';

/** Dates are `YYYY-MM-DD` in the company's time zone. */
export type PeriodSelection = {
  today: string;
  selectedDate: string;
  calendarPeriod: CalendarPeriod;
  selectPeriodType: (periodType: PeriodType) => void;
  selectDate: (date: string) => void;
};

/** The report's period. It starts as the current week and follows today until a date is chosen. */
export function usePeriodSelection(): PeriodSelection {
  const today = useFormatter().toWallClock(useCurrentTime(MS_PER_MINUTE)).date;
  const [periodType, setPeriodType] = useState<PeriodType>('weekly');
  const [pastDate, setPastDate] = useState<string | null>(null);
  const selectedDate = pastDate ?? today;

  function selectDate(date: string): void {
    if (date >= today) setPastDate(null);
    else setPastDate(date < MIN_REPORT_DATE ? MIN_REPORT_DATE : date);
  }

  return {
    today,
    selectedDate,
    calendarPeriod: getCalendarPeriod(periodType, selectedDate),
    selectPeriodType: setPeriodType,
    selectDate,
  };
}
