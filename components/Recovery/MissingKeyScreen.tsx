import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';
import { RestoreSources } from './RestoreSources';
import { RestoreSummary } from './RestoreSummary';
import { useRestore } from './useRestore';

export function MissingKeyScreen() {
  const { open, eraseAndReopen } = useSession();
  const state = useRestore(null);
  const [isConfirming, setIsConfirming] = useState(false);
  if (state.step.name === 'done') {
    return (
      <Screen title="Duefolio">
        <RestoreSummary result={state.step.result} onDone={open} />
      </Screen>
    );
  }
  return (
    <Screen title="Duefolio">
      <EmptyState
        icon={KeyRound}
        tone="warning"
        title="The key to your documents is missing"
        message="They are encrypted, and their key isn’t on this phone. This can happen after moving to a new phone."
      >
        <Button label="Try again" variant="secondary" onPress={open} />
      </EmptyState>
      <RestoreSources state={state} />
      <Card>
        <ListRow
          icon={Trash2}
          title="Start again"
          subtitle="With an empty shelf"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </Card>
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
