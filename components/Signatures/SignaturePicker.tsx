import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { MAX_SIGNATURE_COUNT, type Signature } from '@/models/signature';
import { FIXED_COLORS } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { SignatureImage } from './SignatureImage';

interface SignaturePickerProps {
  signatures: Signature[];
  selectedId: string;
  onSelect(signatureId: string): void;
}

export function SignaturePicker({ signatures, selectedId, onSelect }: SignaturePickerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View role="radiogroup" aria-label="Signature" style={styles.options}>
      {signatures.map(({ id, name, strokesSvg }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={name}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.option, styles.paper, id === selectedId && styles.selected]}
        >
          <View style={styles.image}>
            <SignatureImage strokesSvg={strokesSvg} />
          </View>
          {id === selectedId && (
            <View style={styles.check}>
              <Check size={12} strokeWidth={3} color={colors.onAccent} />
            </View>
          )}
        </Touchable>
      ))}
      {signatures.length < MAX_SIGNATURE_COUNT && (
        <Touchable onPress={() => navigation.navigate('SignaturePad')} style={styles.option}>
          <Plus size={18} color={colors.accent} />
          <AppText variant="secondaryStrong" color="accent" style={styles.label}>
            New signature
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: 10 },
  option: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  paper: { backgroundColor: FIXED_COLORS.paper },
  selected: { borderColor: colors.accent },
  image: { flex: 1, height: 36 },
  label: { flexShrink: 1 },
  check: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
