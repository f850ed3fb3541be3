import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useAction } from './useAction';

interface DiscardGuardProps {
  isEnabled: boolean;
  title?: string;
  message?: string;
  onDiscard?(): Promise<void>;
}

/** Asks before the user goes back. Code leaves without a question through `StackActions.replace` or `leaveScreen`. */
export function DiscardGuard({
  isEnabled,
  title = 'Discard changes?',
  message = 'What you entered won’t be saved.',
  onDiscard,
}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'REPLACE' || isLeaveAction(action)) navigation.dispatch(action);
    else setPendingAction(action);
  });
  const discard = useAction(async (action: NavigationAction) => {
    await onDiscard?.();
    setPendingAction(null);
    navigation.dispatch(action);
  });

  return (
    pendingAction && (
      <ConfirmSheet
        title={title}
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => discard.run(pendingAction)}
        onClose={() => setPendingAction(null)}
      />
    )
  );
}

function isLeaveAction({ payload }: NavigationAction): boolean {
  return payload !== undefined && 'isConfirmed' in payload;
}

/** Goes back after a save, without the question of a `DiscardGuard`. */
export function leaveScreen(navigation: { dispatch(action: NavigationAction): void }): void {
  navigation.dispatch({ type: 'POP', payload: { count: 1, isConfirmed: true } });
}
