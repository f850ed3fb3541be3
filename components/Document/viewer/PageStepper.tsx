import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/styles/metrics';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onSelect(pageIndex: number): void;
}

function StepButton({ offset, pageIndex, pageCount, onSelect }: PageStepperProps & { offset: -1 | 1 }) {
  const targetIndex = pageIndex + offset;
  const isDisabled = targetIndex < 0 || targetIndex >= pageCount;
  const Icon = offset < 0 ? ChevronLeft : ChevronRight;
  return (
    <Touchable
      aria-label={offset < 0 ? 'Previous page' : 'Next page'}
      disabled={isDisabled}
      onPress={() => onSelect(targetIndex)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon size={22} color={FIXED_COLORS.white} />
    </Touchable>
  );
}

export function PageStepper(props: PageStepperProps) {
  return (
    <View style={styles.stepper}>
      <StepButton {...props} offset={-1} />
      <AppText variant="money" aria-live="polite" style={styles.counter}>
        {`Page ${props.pageIndex + 1} of ${props.pageCount}`}
      </AppText>
      <StepButton {...props} offset={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 10,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  button: { width: 52, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  counter: { color: FIXED_COLORS.white },
});
