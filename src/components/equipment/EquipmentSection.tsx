import Plus from 'lucide-react-native/icons/plus';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

type EquipmentSectionProps = PropsWithChildren<{
  title: string;
  emptyMessage: string;
  addLabel: string;
  onAdd: () => void;
}>;

export function EquipmentSection({
  title,
  emptyMessage,
  addLabel,
  onAdd,
  children,
}: EquipmentSectionProps): ReactNode {
  return (
    <Section title={title}>
      <RowGroup>
        {children}
        {Children.count(children) === 0 && (
          <Text color="muted" className="py-3.5">
            {emptyMessage}
          </Text>
        )}
        <Touchable
          requiresConnection
          onPress={onAdd}
          className="min-h-12 flex-row items-center gap-[22px] py-2 pl-2.5"
        >
          <Icon icon={Plus} color="accent" />
          <Text variant="label" color="accent" className="shrink">
            {addLabel}
          </Text>
        </Touchable>
      </RowGroup>
    </Section>
  );
}
