import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';

export function MissingKeyScreen() {
  const { open, eraseAndReopen } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title="Duefolio">
      <EmptyState
        icon={KeyRound}
        tone="warning"
        title="The key to your documents is missing"
        message="They are encrypted, and their key isn’t on this phone. This can happen after moving to a new phone. Nothing has been deleted."
      >
        <Button label="Try again" onPress={open} />
        <Button label="Start again" variant="secondary" onPress={() => setIsConfirming(true)} />
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          title="Start again?"
          message="The unreadable documents on this phone will be deleted for good."
          confirmLabel="Delete and start again"
          onConfirm={eraseAndReopen}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
