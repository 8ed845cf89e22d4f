import type { ReactNode } from 'react';
import { OptionRow } from './OptionRow';
import type { SelectionProps } from './options';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type PickerSheetProps<Value> = SelectionProps<Value> & {
  title: string;
  message?: string;
  onClose: () => void;
};

export function PickerSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup variant="plain">
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
