import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { BINDER_ICONS } from '@/components/ui/binderIcons';
import type { Binder } from '@/models/binder';
import type { Size } from '@/models/page';
import { getBinderForeground } from '@/styles/binderColors';
import { FIXED_COLORS } from '@/styles/colors';

const SHADING = [
  `${FIXED_COLORS.black}14`,
  FIXED_COLORS.translucentWhite,
  `${FIXED_COLORS.white}00`,
  `${FIXED_COLORS.black}00`,
  `${FIXED_COLORS.black}38`,
] as const;
const LINE_HEIGHT = 16;
const PADDING = 7;
const GAP = 4;
const GROWTH_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['width', 'height'],
  transitionDuration: 500,
  transitionDelay: 200,
  transitionTimingFunction: 'ease-out',
};

interface SpineProps extends Size {
  binder: Pick<Binder, 'name' | 'colour' | 'icon'>;
  documentCount?: number;
}

/** A drawing of fixed size, so its text does not scale. The binder list repeats it as scalable text. */
export function Spine({ binder, width, height, documentCount = 0 }: SpineProps) {
  const isMotionReduced = useReducedMotion();
  const Icon = BINDER_ICONS[binder.icon];
  const foreground = getBinderForeground(binder.colour);
  const holeSize = Math.min(26, width * 0.42);
  const iconSize = Math.min(22, width * 0.52);
  const countHeight = documentCount > 0 ? LINE_HEIGHT + GAP : 0;
  const labelHeight = height - 2 * (PADDING + GAP) - iconSize - holeSize - countHeight;
  const fontSize = Math.min(14, Math.floor(7 + width / 8));
  return (
    <Animated.View
      testID="spine"
      style={[
        styles.spine,
        { width, height, backgroundColor: binder.colour },
        !isMotionReduced && GROWTH_TRANSITION,
      ]}
    >
      <LinearGradient
        colors={SHADING}
        locations={[0, 0.08, 0.26, 0.72, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Icon size={iconSize} color={foreground} />
      </View>
      <View style={[styles.label, { width: Math.max(17, width * 0.56) }]}>
        <View style={[styles.rotatedText, { width: labelHeight - 4 }]}>
          <AppText
            variant="labelStrong"
            numberOfLines={1}
            allowFontScaling={false}
            isCentered
            style={[styles.name, { fontSize }]}
          >
            {binder.name}
          </AppText>
        </View>
      </View>
      {documentCount > 0 && (
        <AppText variant="labelStrong" allowFontScaling={false} style={{ color: foreground }}>
          {documentCount}
        </AppText>
      )}
      <View style={[styles.hole, { width: holeSize, height: holeSize, borderRadius: holeSize / 2 }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  spine: {
    alignItems: 'center',
    gap: GAP,
    overflow: 'hidden',
    paddingVertical: PADDING,
    borderRadius: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
  },
  rotatedText: { height: LINE_HEIGHT, transform: [{ rotate: '90deg' }] },
  name: { color: FIXED_COLORS.ink },
  hole: {
    borderWidth: 1.5,
    borderColor: `${FIXED_COLORS.white}99`,
    backgroundColor: FIXED_COLORS.translucentBlack,
  },
});
