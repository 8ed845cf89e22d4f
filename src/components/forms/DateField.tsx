import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useServices, type DatePickerProps } from '@/services/services';
import { FieldFrame, type FieldProps } from './FieldFrame';

type DateFieldProps<Fields extends FieldValues, Output> = FieldProps<Fields, Output> &
  Pick<DatePickerProps, 'mode' | 'maximumDate'> & {
    isClearable?: boolean;
    onChange?: (value: string) => void;
  };

/** Holds `YYYY-MM-DD` or `HH:mm` in the company's time zone, or an empty string. */
export function DateField<Fields extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  mode,
  maximumDate,
  isClearable,
  onChange,
}: DateFieldProps<Fields, Output>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatCalendarDate, toWallClock } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name });
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const value: string = field.value;
  const valueText = mode === 'date' && value ? formatCalendarDate(value) : value;

  function selectValue(selectedValue: string): void {
    field.onChange(selectedValue);
    onChange?.(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-card',
          fieldState.error ? 'border-danger' : 'border-border',
        )}
      >
        <Touchable
          aria-label={label}
          aria-valuetext={valueText}
          onPress={() => setPickerValue(value || toWallClock(Date.now())[mode])}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3.5"
        >
          <Icon icon={mode === 'date' ? Calendar : Clock} color="accent" size={18} />
          <Text variant="lead" color={value ? 'foreground' : 'muted'} className="shrink">
            {valueText || t('common.choose')}
          </Text>
        </Touchable>
        {isClearable && value !== '' && (
          <IconButton
            icon={X}
            variant="muted"
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {pickerValue !== null && (
        <DatePicker
          mode={mode}
          title={label}
          value={pickerValue}
          maximumDate={maximumDate}
          onSelect={selectValue}
          onClose={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}
