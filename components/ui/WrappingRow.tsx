import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

interface WrappingRowProps {
  children: ReactNode;
  trailing: ReactNode;
  /** At the default text size. */
  minContentWidth?: number;
  alignItems?: ViewStyle['alignItems'];
}

/** Shows `trailing` beside `children`, or below them if a wide amount or large text leaves them too little room. */
export function WrappingRow({
  children,
  trailing,
  minContentWidth = 104,
  alignItems = 'center',
}: WrappingRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { alignItems }]}>
      <View style={[styles.content, { flexBasis: minContentWidth * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  content: { flexGrow: 1, flexShrink: 1 },
});
