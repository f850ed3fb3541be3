import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RestoreResult } from '@/core/backup/restoreSource';
import { formatCount } from '@/models/formatters';

function getMessage({ addedCount, skippedCount }: RestoreResult): string {
  if (skippedCount > 0) return `${formatCount(skippedCount, 'damaged item')} in iCloud had to be skipped.`;
  return addedCount > 0
    ? 'Your binders and deadlines are back too.'
    : 'This phone already had every document in this copy.';
}

export function RestoreSummary({ result, onDone }: { result: RestoreResult; onDone(): void }) {
  const isComplete = result.skippedCount === 0;
  return (
    <EmptyState
      icon={isComplete ? CircleCheck : CircleAlert}
      tone={isComplete ? 'accent' : 'warning'}
      title={
        result.addedCount > 0
          ? `${formatCount(result.addedCount, 'document')} restored`
          : 'No documents added'
      }
      message={getMessage(result)}
    >
      <Button label="Show my documents" onPress={onDone} />
    </EmptyState>
  );
}
