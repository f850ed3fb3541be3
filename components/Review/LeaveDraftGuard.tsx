import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/components/ui/useAction';

/** Asks what to do with the draft when the user goes back. Any other navigation keeps it, and Home offers it. */
export function LeaveDraftGuard({
  isEnabled,
  onDiscard,
}: {
  isEnabled: boolean;
  onDiscard(): Promise<void>;
}) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setPendingAction(action);
    else navigation.dispatch(action);
  });
  const leave = useAction(async (action: NavigationAction, shouldDiscard: boolean) => {
    if (shouldDiscard) await onDiscard();
    setPendingAction(null);
    navigation.dispatch(action);
  });

  return (
    pendingAction && (
      <BottomSheet
        title="This document isn’t saved yet"
        message="If you keep it, you can finish it from Home."
        onClose={() => setPendingAction(null)}
      >
        <Button label="Keep for later" onPress={() => leave.run(pendingAction, false)} />
        <Button label="Discard" variant="danger" onPress={() => leave.run(pendingAction, true)} />
        <Button label="Keep editing" variant="secondary" onPress={() => setPendingAction(null)} />
      </BottomSheet>
    )
  );
}
