import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import type { SelectionProps } from '@/components/ui/options';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type InlinePickerProps<Value> = SelectionProps<Value> & { title: string };

/** The selected option as a text button that opens the others in a sheet. */
export function InlinePicker<Value extends string>(props: InlinePickerProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const label = props.options.find(({ value }) => value === props.selectedValue)?.label;

  return (
    <>
      <Touchable
        aria-label={`${props.title}: ${label}`}
        onPress={sheet.open}
        className="min-h-11 min-w-11 flex-row items-center gap-1"
      >
        <Text variant="label" color="accent">
          {label}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      {sheet.isOpen && <PickerSheet {...props} onClose={sheet.close} />}
    </>
  );
}
