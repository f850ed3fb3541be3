import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/context/ThemeContext';
import { RADII } from '@/styles/metrics';

export function Card({ isPadded = false, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADII.card, boxShadow: `0 2px 12px ${colors.shadow}` },
  padded: { padding: 16, gap: 14 },
  divider: { height: 1, backgroundColor: colors.border },
}));
