import { StyleSheet, View } from 'react-native';
import type { Rectangle } from '@/models/page';
import { FIXED_COLORS } from '@/styles/colors';

const PADDING = 3;

/** Marks `region`, in fractions, on a page that is drawn at `pageFrame` within the parent. */
export function RegionHighlight({ region, pageFrame }: { region: Rectangle; pageFrame: Rectangle }) {
  const position = {
    left: pageFrame.x + region.x * pageFrame.width - PADDING,
    top: pageFrame.y + region.y * pageFrame.height - PADDING,
    width: region.width * pageFrame.width + 2 * PADDING,
    height: region.height * pageFrame.height + 2 * PADDING,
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
