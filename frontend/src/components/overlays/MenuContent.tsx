import type { ReactNode } from 'react';
import type { Menu, MenuItem } from '../../store/dialogs';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Text } from '../text/Text';

export function MenuContent({ menu, onSelect }: { menu: Menu; onSelect(item: MenuItem): void }): ReactNode {
  const items = menu.items.filter((item) => item !== false);
  return (
    <>
      {menu.title !== undefined && (
        <Text role="heading" variant="headline">
          {menu.title}
        </Text>
      )}
      {menu.message !== undefined && <Text color="textSecondary">{menu.message}</Text>}
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.label}
            role="menuitem"
            icon={item.icon}
            title={item.label}
            subtitle={item.description}
            isDestructive={item.isDestructive}
            trailing={null}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListGroup>
    </>
  );
}
