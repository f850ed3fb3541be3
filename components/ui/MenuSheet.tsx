import type { LucideIcon } from 'lucide-react-native';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './Card';
import { ListRow } from './ListRow';

interface MenuItem {
  title: string;
  icon: LucideIcon;
  onPress(): void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

/** Closes itself before it runs the chosen item. */
export function MenuSheet({ title, items, onClose }: { title: string; items: MenuItem[]; onClose(): void }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {items.map(
          ({ isHidden, onPress, ...rowProps }) =>
            !isHidden && (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                isFlush
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ),
        )}
      </DividedList>
    </BottomSheet>
  );
}
