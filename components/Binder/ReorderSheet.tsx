import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { BinderIcon } from '@/components/ui/BinderMarks';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/components/ui/useAction';
import type { Binder } from '@/models/binder';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';

const DIRECTIONS = [
  { name: 'up', offset: -1, icon: ArrowUp },
  { name: 'down', offset: 1, icon: ArrowDown },
];

interface ReorderSheetProps {
  binders: Binder[];
  onReorder(binderId: string, targetIndex: number): Promise<void>;
  onClose(): void;
}

export function ReorderSheet({ binders, onReorder, onClose }: ReorderSheetProps) {
  const reorder = useAction(onReorder, 'Couldn’t save the new order.');
  return (
    <BottomSheet title="Reorder folders" onClose={onClose}>
      <DividedList>
        {binders.map((binder, index) => (
          <ListRow
            key={binder.id}
            isFlush
            leading={<BinderIcon binder={binder} />}
            title={binder.name}
            trailing={
              <View style={styles.buttons}>
                {DIRECTIONS.map(({ name, offset, icon }) => {
                  const isDisabled = binders[index + offset] === undefined;
                  return (
                    <Touchable
                      key={name}
                      aria-label={`Move ${binder.name} ${name}`}
                      disabled={isDisabled}
                      onPress={() => reorder.run(binder.id, index + offset)}
                      style={isDisabled && styles.disabled}
                    >
                      <IconBox icon={icon} size={MIN_TOUCH_SIZE} />
                    </Touchable>
                  );
                })}
              </View>
            }
          />
        ))}
      </DividedList>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8 }, disabled: { opacity: 0.35 } });
