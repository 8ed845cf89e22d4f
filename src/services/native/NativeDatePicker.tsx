import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ThemeContext, useColors } from '@/theme/ThemeContext';
import type { DatePickerProps } from '../services';

type Mode = DatePickerProps['mode'];

// The system picker shows a Date in the phone's time zone, so both conversions use local fields.
function toLocalDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);
}

function toPickerValue(mode: Mode, date: Date): string {
  const fields =
    mode === 'date'
      ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
      : [date.getHours(), date.getMinutes()];
  return fields.map((field) => String(field).padStart(2, '0')).join(mode === 'date' ? '-' : ':');
}

function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toLocalDate(mode, value),
      maximumDate: maximumDate ? toLocalDate('date', maximumDate) : undefined,
      is24Hour: true,
      onValueChange(_event, date) {
        onSelect(toPickerValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  // The package's component reopens the dialog on every render, so a poll would reset the selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({
  mode,
  title,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [date, setDate] = useState(() => toLocalDate(mode, value));

  function confirmDate(): void {
    onSelect(toPickerValue(mode, date));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={date}
        maximumDate={maximumDate ? toLocalDate('date', maximumDate) : undefined}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        themeVariant={use(ThemeContext)}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
