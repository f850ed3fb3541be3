import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getUserMessage } from '@/core/errors';
import { FIXED_COLORS } from '@/styles/colors';
import { SCREEN_MARGIN } from '@/styles/metrics';

/** A spinner, or the failure with a retry once `error` is defined. */
export function PageStatus({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <View style={styles.status}>
      {error === undefined ? (
        <ActivityIndicator aria-label="Opening the page" size="large" color={FIXED_COLORS.white} />
      ) : (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="Couldn’t show this page"
          message={getUserMessage(error, 'The document itself wasn’t changed.')}
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN } });
