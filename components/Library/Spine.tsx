import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BINDER_ICONS } from '@/components/ui/binderIcons';
import type { Binder } from '@/models/binder';
import type { Size } from '@/models/page';
import { getBinderForeground } from '@/styles/binderColors';
import { FIXED_COLORS } from '@/styles/colors';

const SHADING = [
  FIXED_COLORS.translucentWhite,
  `${FIXED_COLORS.white}00`,
  `${FIXED_COLORS.black}00`,
  `${FIXED_COLORS.black}30`,
] as const;
const LABEL_LINE_HEIGHT = 16;

interface SpineProps extends Size {
  binder: Pick<Binder, 'name' | 'colour' | 'icon'>;
  documentCount?: number;
}

/** A drawing of fixed size, so its text does not scale. The binder list repeats it as scalable text. */
export function Spine({ binder, width, height, documentCount }: SpineProps) {
  const Icon = BINDER_ICONS[binder.icon];
  const foreground = getBinderForeground(binder.colour);
  const holeSize = Math.min(26, width * 0.5);
  const iconSize = Math.min(20, width * 0.55);
  const labelHeight = height - iconSize - holeSize - (documentCount === undefined ? 30 : 48);
  return (
    <View testID="spine" style={[styles.spine, { width, height, backgroundColor: binder.colour }]}>
      <LinearGradient
        colors={SHADING}
        locations={[0, 0.2, 0.75, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Icon size={iconSize} color={foreground} />
      </View>
      <View style={[styles.label, { width: Math.max(18, width * 0.58), height: labelHeight }]}>
        <View style={[styles.rotatedText, { width: labelHeight - 4 }]}>
          <AppText
            variant="labelStrong"
            numberOfLines={1}
            allowFontScaling={false}
            isCentered
            style={[styles.name, width < 30 && styles.smallName]}
          >
            {binder.name}
          </AppText>
        </View>
      </View>
      {documentCount !== undefined && (
        <AppText variant="labelStrong" allowFontScaling={false} style={{ color: foreground }}>
          {documentCount}
        </AppText>
      )}
      <View style={[styles.hole, { width: holeSize, height: holeSize, borderRadius: holeSize / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  spine: {
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    paddingVertical: 8,
    borderRadius: 5,
  },
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: FIXED_COLORS.paper,
  },
  rotatedText: { height: LABEL_LINE_HEIGHT, transform: [{ rotate: '90deg' }] },
  name: { color: FIXED_COLORS.ink },
  smallName: { fontSize: 10 },
  hole: {
    borderWidth: 1.5,
    borderColor: `${FIXED_COLORS.white}99`,
    backgroundColor: FIXED_COLORS.translucentBlack,
  },
});
