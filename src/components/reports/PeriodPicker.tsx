import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useServices } from '@/services/services';
import { formatPeriod, getCalendarPeriod, MIN_REPORT_DATE } from '@/utils/reports/reportPeriods';
import { addDays } from '@/utils/time/instants';

type PeriodPickerProps = { selection: PeriodSelection };

export function PeriodPicker({ selection }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { DatePicker } = useServices();
  const datePicker = useDisclosure();

  const { today, selectedDate, calendarPeriod, selectDate } = selection;
  const { period, start, end } = calendarPeriod;
  const label = formatPeriod(calendarPeriod, formatter);
  const previousEnd = addDays(start, -1);
  const nextEnd = getCalendarPeriod(period, addDays(end, 1)).end;

  return (
    <View className="px-4">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t(`reports.${period}.previous`)}
          isDisabled={start <= MIN_REPORT_DATE}
          onPress={() => selectDate(previousEnd)}
        />
        <Touchable
          aria-label={t('reports.dateButton', { period: label })}
          onPress={datePicker.open}
          className="min-h-11 shrink flex-row items-center gap-2"
        >
          <Icon icon={Calendar} color="accent" size={18} />
          <Text variant="headline" className="shrink text-center">
            {label}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t(`reports.${period}.next`)}
          isDisabled={end >= today}
          onPress={() => selectDate(nextEnd)}
        />
      </View>
      {datePicker.isOpen && (
        <DatePicker
          mode="date"
          title={t('reports.chooseDate')}
          value={selectedDate}
          maximumDate={today}
          onSelect={selectDate}
          onClose={datePicker.close}
        />
      )}
    </View>
  );
}
