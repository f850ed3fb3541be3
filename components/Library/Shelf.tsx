import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { showErrorToast } from '@/components/ui/toasts';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import type { BinderSummary } from '@/core/binders/binderSummaries';
import { getSpineSize } from '@/models/binder';
import { FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { ShelfBoard } from './ShelfBoard';
import { ShelfItem } from './ShelfItem';

/** The list's pan gesture must lose to the scroll views until a long press starts a drag, and then beat them. */
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 1;
const MAX_BINDER_COUNT_WITH_PLACEHOLDER = 5;

interface ShelfProps {
  binders: BinderSummary[];
  onOpen(binderId: string): void;
  onReorder(binderId: string, targetIndex: number): Promise<void>;
  onCreate(): void;
}

function SpinePlaceholder({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label="Add to the shelf" onPress={() => onPress()} style={styles.placeholderSlot}>
      <View style={styles.placeholder}>
        <Plus size={18} color={colors.secondaryText} />
      </View>
    </Touchable>
  );
}

export function Shelf({ binders, onOpen, onReorder, onCreate }: ShelfProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  // The dropped order is shown until the saved order arrives as a new `binders` array.
  const [drop, setDrop] = useState<{ source: BinderSummary[]; result: BinderSummary[] } | null>(null);
  const shownBinders = drop?.source === binders ? drop.result : binders;

  function moveBinder(sourceIndex: number, targetIndex: number) {
    const binder = shownBinders[sourceIndex];
    if (!binder || sourceIndex === targetIndex) return;
    const result = shownBinders.filter(({ id }) => id !== binder.id);
    result.splice(targetIndex, 0, binder);
    setDrop({ source: binders, result });
    haptics.playImpact();
    onReorder(binder.id, targetIndex).catch((error: unknown) => {
      setDrop(null);
      showErrorToast(error, 'Couldn’t save the new order.');
    });
  }

  return (
    <Card style={styles.card}>
      <LinearGradient colors={[colors.card, colors.inset]} locations={[0.35, 1]}>
        <DraggableFlatList
          horizontal
          data={shownBinders}
          keyExtractor={({ id }) => id}
          initialNumToRender={shownBinders.length}
          activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.spines}
          onDragBegin={() => {
            setIsDragging(true);
            haptics.playImpact();
          }}
          onPlaceholderIndexChange={() => haptics.playSelection()}
          onDragEnd={({ from, to }) => {
            setIsDragging(false);
            moveBinder(from, to);
          }}
          renderItem={({ item: binder, drag, isActive }) => {
            const index = shownBinders.indexOf(binder);
            return (
              <ShelfItem
                binder={binder}
                isDragged={isActive}
                canMoveLeft={index > 0}
                canMoveRight={index < shownBinders.length - 1}
                onPress={() => onOpen(binder.id)}
                onLongPress={drag}
                onMove={(offset) => moveBinder(index, index + offset)}
              />
            );
          }}
          ListFooterComponent={
            binders.length <= MAX_BINDER_COUNT_WITH_PLACEHOLDER ? (
              <SpinePlaceholder onPress={onCreate} />
            ) : null
          }
        />
      </LinearGradient>
      <ShelfBoard />
      <LinearGradient colors={[`${FIXED_COLORS.black}1F`, `${FIXED_COLORS.black}00`]} style={styles.shadow} />
      <AppText variant="label" color="secondaryText" isCentered style={styles.hint}>
        {binders.length > 1 ? 'Hold a binder to move it' : 'A binder grows as you fill it'}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden' },
  spines: { alignItems: 'flex-end', paddingTop: 30, paddingHorizontal: 12 },
  placeholderSlot: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  placeholder: {
    width: 32,
    height: getSpineSize(0).height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  shadow: { height: 10 },
  hint: { paddingHorizontal: 16, paddingBottom: 11 },
}));
