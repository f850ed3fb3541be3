import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { IsLockedContext } from '@/context/IsLockedContext';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';
import { getUserMessage } from '@/core/errors';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Clears the header's buttons. */
const TOP_OFFSET = 64;

interface ToastAction {
  label: string;
  onPress(): void;
}

function showMessage(type: 'success' | 'error', message: string, action?: ToastAction): void {
  const visibilityTime = type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showMessage('success', message, action);
}

export function showErrorToast(error: unknown, fallbackMessage?: string): void {
  showMessage('error', getUserMessage(error, fallbackMessage));
}

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLocked = use(IsLockedContext);
  useEffect(() => {
    if (isVisible && text1 && !isLocked) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1, isLocked]);
  if (!isVisible) return null;
  return (
    <Pressable accessible={false} focusable={false} onPress={() => hide()} style={styles.toast}>
      {type === 'error' ? (
        <CircleAlert size={20} color={colors.danger} />
      ) : (
        <CircleCheck size={20} color={colors.accent} />
      )}
      <AppText variant="bodyMedium" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Pressable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (parameters) => <ToastCard {...parameters} />,
  error: (parameters) => <ToastCard {...parameters} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.strongShadow}`,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
