import { useSheet } from '@/contexts/SheetContext';

import { Row, type RowProps } from './Row';

export type MenuItem = Pick<RowProps, 'label' | 'icon' | 'isDestructive' | 'onPress'>;

/** The content of a sheet of actions. Choosing one closes the sheet. */
export function Menu({ items }: { items: readonly (MenuItem | false)[] }) {
  const sheet = useSheet();
  return items.map(
    (item) =>
      item && (
        <Row
          key={item.label}
          {...item}
          onPress={() => {
            sheet.close();
            item.onPress();
          }}
        />
      ),
  );
}
