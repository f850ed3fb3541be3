import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Secondary text after the title. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
          {detail !== undefined && <AppText color="secondaryText">{` · ${detail}`}</AppText>}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            aria-label={action.accessibilityLabel}
            style={styles.action}
          >
            <AppText variant="bodyMedium" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: -2,
    paddingHorizontal: 2,
  },
  title: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
