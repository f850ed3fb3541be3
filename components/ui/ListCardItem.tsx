import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';

/** One row of a virtualised list that looks like a `ListCard`. */
export function ListCardItem({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 ? styles.first : styles.divided, index === count - 1 && styles.last]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { backgroundColor: colors.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
