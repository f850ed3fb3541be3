import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';

export function TransferSheet({
  title,
  fraction,
  onCancel,
}: {
  title: string;
  fraction: number;
  onCancel(): void;
}) {
  return (
    <BottomSheet
      title={title}
      message="Keep Duefolio open until it finishes."
      isDismissible={false}
      onClose={onCancel}
    >
      <ProgressBar fraction={fraction} label={`${Math.round(fraction * 100)}%`} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </BottomSheet>
  );
}
