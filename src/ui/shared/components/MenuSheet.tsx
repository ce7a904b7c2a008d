import type { PropsWithChildren, ReactNode } from 'react';
import { CardList } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  icon: string;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** A false entry is omitted, so that an item can be written as `condition && { … }`. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** A list of actions. The sheet closes before the chosen action runs, so that the action can open another sheet. */
export function MenuSheet({ title, items, onClose, children }: PropsWithChildren<MenuSheetProps>): ReactNode {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <CardList>
        {items
          .filter(item => item !== false)
          .map(item => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.description}
              titleColor={item.isDestructive ? 'danger' : 'text'}
              leading={<Icon path={item.icon} color={item.isDestructive ? 'danger' : 'textSecondary'} />}
              onPress={() => selectItem(item)}
            />
          ))}
      </CardList>
    </Sheet>
  );
}
