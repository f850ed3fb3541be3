import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function FailureScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry(): void;
}) {
  return (
    <Screen title="Duefolio">
      <EmptyState icon={CircleAlert} tone="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
