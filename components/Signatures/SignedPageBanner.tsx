import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';

export function SignedPageBanner({ onRestore }: { onRestore(): Promise<void> }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useAction(async () => {
    await onRestore();
    setIsConfirming(false);
    showSuccessToast('The original page is back.');
  }, 'Couldn’t restore the original. Please try again.');
  return (
    <>
      <Banner
        icon={Signature}
        tone="accent"
        message="This page is already signed."
        action={{ label: 'Restore the original', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Restore the original page?"
          message="Every signature that you added to this page will be removed."
          confirmLabel="Remove signatures"
          isBusy={restore.isBusy}
          onConfirm={restore.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
