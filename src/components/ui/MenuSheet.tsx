import type { ComponentProps, ReactNode } from 'react';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type MenuItem = ComponentProps<typeof Row> & { onPress: () => void };

type MenuSheetProps = { title: string; message?: string; items: MenuItem[]; onClose: () => void };

/** A list of actions that closes when one is chosen. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  function chooseItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup variant="plain">
        {items.map((item) => (
          <Row key={item.title} {...item} onPress={() => chooseItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
