import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState, type ReactNode } from 'react';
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

export function NativeDatePicker({
  mode,
  title,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = use(ThemeContext);
  const [date, setDate] = useState(() => toLocalDate(mode, value));
  const pickerProps = {
    mode,
    value: date,
    maximumDate: maximumDate ? toLocalDate('date', maximumDate) : undefined,
  };

  function confirmDate(selectedDate: Date): void {
    onSelect(toPickerValue(mode, selectedDate));
    onClose();
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => confirmDate(date)} />
    </Sheet>
  );
}
