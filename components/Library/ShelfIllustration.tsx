import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { BINDER_COLOURS } from '@/models/binder';
import { FIXED_COLORS, LIGHT_COLORS } from '@/styles/colors';
import { ShelfBoard } from './ShelfBoard';
import { Spine } from './Spine';

function LeaningLetter() {
  return (
    <Svg width={98} height={116} viewBox="0 0 98 116">
      <G transform="rotate(-10 20 115)">
        <Rect
          x={20}
          y={15}
          width={76}
          height={100}
          rx={5}
          fill={FIXED_COLORS.white}
          stroke={FIXED_COLORS.paperLine}
        />
        <Path d="M20 31V20a5 5 0 0 1 5-5h66a5 5 0 0 1 5 5v11z" fill={LIGHT_COLORS.accent} />
        <Circle cx={30} cy={23} r={3.5} fill={FIXED_COLORS.white} />
        <Path d="M38 23h22" stroke={FIXED_COLORS.white} strokeWidth={3.5} strokeLinecap="round" />
        <Path
          d="M28 40h20M70 40h18M28 46h15M74 46h14M28 68h40M78 68h10M28 75h32M78 75h10M28 82h38M78 82h10M28 104h44"
          stroke={FIXED_COLORS.paperLine}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path
          d="M29 58h24M60 93h8M76 93h12"
          stroke={LIGHT_COLORS.secondaryText}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}

export function ShelfIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.items}>
        <Spine binder={{ name: 'Bills', colour: BINDER_COLOURS.blue, icon: 'zap' }} width={30} height={144} />
        <Spine
          binder={{ name: 'Policies', colour: BINDER_COLOURS.teal, icon: 'shield' }}
          width={34}
          height={160}
        />
        <Spine
          binder={{ name: 'Receipts', colour: BINDER_COLOURS.orange, icon: 'receipt' }}
          width={27}
          height={128}
        />
        <LeaningLetter />
      </View>
      <ShelfBoard isRounded />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 244 },
  items: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 5 },
});
