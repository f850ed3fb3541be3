import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BINDER_ICON_LABELS, BINDER_ICONS } from '@/components/ui/binderIcons';
import { IconBox } from '@/components/ui/IconBox';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { BINDER_COLOURS, BINDER_ICON_NAMES, type BinderIconName } from '@/models/binder';
import { getBinderForeground } from '@/styles/binderColors';

function PickerGrid({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="secondaryText">
        {label}
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {children}
      </View>
    </View>
  );
}

export function ColourPicker({ value, onChange }: { value: string; onChange(colour: string): void }) {
  return (
    <PickerGrid label="Colour">
      {Object.entries(BINDER_COLOURS).map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: colour }]}>
            {colour === value && <Check size={20} strokeWidth={3} color={getBinderForeground(colour)} />}
          </View>
        </Touchable>
      ))}
    </PickerGrid>
  );
}

export function IconPicker({
  value,
  colour,
  onChange,
}: {
  value: BinderIconName;
  colour: string;
  onChange(icon: BinderIconName): void;
}) {
  const { colors } = useTheme();
  const selectedColors = { background: colour, foreground: getBinderForeground(colour) };
  return (
    <PickerGrid label="Icon">
      {BINDER_ICON_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={BINDER_ICON_LABELS[name]}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={styles.cell}
        >
          <IconBox
            icon={BINDER_ICONS[name]}
            foreground={colors.secondaryText}
            {...(name === value && selectedColors)}
          />
        </Touchable>
      ))}
    </PickerGrid>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  cell: { width: '16.66%', height: 48, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 19 },
});
