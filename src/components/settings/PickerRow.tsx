import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { SelectionProps } from '@/components/ui/options';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type PickerRowProps<Value> = SelectionProps<Value> & { icon: LucideIcon; title: string };

export function PickerRow<Value extends string>({
  icon,
  title,
  ...selection
}: PickerRowProps<Value>): ReactNode {
  const picker = useDisclosure();
  const selectedOption = selection.options.find(({ value }) => value === selection.selectedValue);
  return (
    <>
      <Row icon={icon} title={title} subtitle={selectedOption?.label} onPress={picker.open} />
      {picker.isOpen && <PickerSheet {...selection} title={title} onClose={picker.close} />}
    </>
  );
}
