import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <BottomSheet title={title} message={message} onClose={onClose}>
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
