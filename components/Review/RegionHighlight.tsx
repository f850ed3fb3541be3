import { StyleSheet, View } from 'react-native';
import type { Rectangle, Size } from '@/models/page';
import { FIXED_COLORS } from '@/styles/colors';

const PADDING = 3;

/** Marks `region`, in fractions, on a page that is drawn at `pageSize`. */
export function RegionHighlight({ region, pageSize }: { region: Rectangle; pageSize: Size }) {
  const position = {
    left: region.x * pageSize.width - PADDING,
    top: region.y * pageSize.height - PADDING,
    width: region.width * pageSize.width + 2 * PADDING,
    height: region.height * pageSize.height + 2 * PADDING,
  };
  return <View testID="highlight" style={[styles.highlight, position]} />;
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.highlightTint,
  },
});
