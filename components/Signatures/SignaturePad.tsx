import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { createThemedStyles } from '@/context/ThemeContext';
import { clampNumber } from '@/models/numbers';
import { toSmoothPath, type Point, type Stroke } from '@/models/signature';
import { FIXED_COLORS } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { InkPath } from './SignatureImage';

const PAD_HEIGHT = 220;

interface SignaturePadProps {
  strokes: Stroke[];
  onStrokeStart(point: Point): void;
  onStrokeMove(point: Point): void;
}

/** A component of its own, so that only the stroke being drawn is smoothed again. */
function StrokePath({ stroke }: { stroke: Stroke }) {
  return <InkPath pathData={toSmoothPath(stroke)} />;
}

export function SignaturePad({ strokes, onStrokeStart, onStrokeMove }: SignaturePadProps) {
  const styles = useStyles();
  const [padWidth, setPadWidth] = useState(Infinity);

  function clampToPad({ x, y }: Point): Point {
    return { x: clampNumber(x, 0, padWidth), y: clampNumber(y, 0, PAD_HEIGHT) };
  }

  const drawGesture = Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => onStrokeStart(clampToPad(event)))
    .onUpdate((event) => onStrokeMove(clampToPad(event)));

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <X size={18} color={FIXED_COLORS.paperLine} />
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {strokes.map((stroke, index) => (
            <StrokePath key={index} stroke={stroke} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: {
    height: PAD_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.iconBox,
    backgroundColor: FIXED_COLORS.paper,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  baseline: {
    marginHorizontal: 18,
    marginBottom: 56,
    paddingBottom: 4,
    borderBottomWidth: 1.5,
    borderBottomColor: FIXED_COLORS.paperLine,
  },
}));
