import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Places buttons side by side. With large text they wrap, so that no label breaks. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
