import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { getToneColors, type Tone } from '@/styles/colors';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBox } from './IconBox';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = 'accent',
  children,
}: EmptyStateProps) {
  const toneColors = getToneColors(useTheme().colors, tone);
  return (
    <Card style={styles.card}>
      {illustration ?? (icon && <IconBox icon={icon} size={64} {...toneColors} />)}
      <View style={styles.group}>
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 20, padding: 20, paddingTop: 28 },
  group: { alignSelf: 'stretch', gap: 8 },
});
