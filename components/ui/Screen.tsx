import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/context/ThemeContext';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/styles/metrics';
import { Header, HeaderButton, HeaderColourContext, HeaderExtension, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  binderColour?: string;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BackButton() {
  const navigation = useNavigation();
  return <HeaderButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />;
}

export function CloseButton() {
  const navigation = useNavigation();
  return <HeaderButton icon={X} label="Close" onPress={() => navigation.goBack()} />;
}

/** Returns the content padding of a scroll view, which clears the tab bar and the home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: insets.bottom + (isTabScreen ? TAB_BAR_HEIGHT + 32 : 20),
  };
}

/** A screen whose `children` scroll themselves: a list with `useContentPadding` and a `ScreenContent` header. */
export function ScreenFrame({ binderColour, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <HeaderColourContext value={binderColour}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Header {...headerProps} />
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </HeaderColourContext>
  );
}

/** Stacks cards so that the first overlaps the header. */
export function ScreenContent({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().content}>
      <HeaderExtension />
      {children}
    </View>
  );
}

export function Screen({ children, ...frameProps }: ScreenProps) {
  const contentPadding = useContentPadding();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <ScreenContent>{children}</ScreenContent>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, overflow: 'hidden' },
  content: { gap: 12 },
  footer: {
    gap: 10,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
