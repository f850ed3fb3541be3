import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Rectangle, Size } from '@/models/page';
import { DARK_COLORS, FIXED_COLORS } from '@/styles/colors';

const CORNER_LENGTH = 26;

/** Dims the area outside `frame` and marks its corners. */
export function FrameOverlay({ frame: { x, y, width, height }, size }: { frame: Rectangle; size: Size }) {
  const outline = `M${x} ${y}h${width}v${height}h${-width}z`;
  const corners = [
    `M${x} ${y + CORNER_LENGTH}V${y}h${CORNER_LENGTH}`,
    `M${x + width} ${y + CORNER_LENGTH}V${y}h${-CORNER_LENGTH}`,
    `M${x} ${y + height - CORNER_LENGTH}V${y + height}h${CORNER_LENGTH}`,
    `M${x + width} ${y + height - CORNER_LENGTH}V${y + height}h${-CORNER_LENGTH}`,
  ];
  return (
    <View style={styles.overlay}>
      <Svg {...size}>
        <Path
          d={`M0 0H${size.width}V${size.height}H0z${outline}`}
          fillRule="evenodd"
          fill={DARK_COLORS.background}
          fillOpacity={0.55}
        />
        <Path d={outline} fill="none" stroke={FIXED_COLORS.white} strokeOpacity={0.7} />
        <Path
          d={corners.join('')}
          fill="none"
          stroke={DARK_COLORS.accent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
