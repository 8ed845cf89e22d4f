import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/services/services';
import { ThemeContext } from '@/theme/ThemeContext';

export function BrowserDatePicker({
  mode,
  title,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [inputValue, setInputValue] = useState(value);
  const isValid = inputValue !== '' && (!maximumDate || inputValue <= maximumDate);

  function confirmValue(): void {
    onSelect(inputValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={title}
        value={inputValue}
        max={maximumDate}
        onChange={(event) => setInputValue(event.target.value)}
        className="rounded-control bg-inset p-3.5 text-headline text-foreground"
        style={{ colorScheme: use(ThemeContext) }}
      />
      <Button label={t('common.done')} isDisabled={!isValid} onPress={confirmValue} />
    </Sheet>
  );
}
