import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/useAction';
import { useQueryStore } from '@/context/ArchiveContext';
import type { EnableSyncResult } from '@/core/sync/syncSetup';
import { createSyncSummaryStore } from '@/store/syncStatusStore';
import { EnterCodeSheet } from './EnterCodeSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

type Sheet = { name: 'enterCode' } | { name: 'confirmReset' } | { name: 'showCode'; code: string };

/** The sync summary and the actions on it. The caller renders `sheet`. */
export function useSyncControls() {
  const query = useQueryStore(createSyncSummaryStore);
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const confirmReset = () => setOpenSheet({ name: 'confirmReset' });

  async function showCode(): Promise<void> {
    const code = await query.getRecoveryCode();
    if (code === null) throw new Error('Secure storage has no sync key');
    setOpenSheet({ name: 'showCode', code });
  }

  async function showResult(result: EnableSyncResult): Promise<void> {
    if (result === 'created') return showCode();
    if (result === 'codeRequired') return setOpenSheet({ name: 'enterCode' });
    closeSheet();
    showSuccessToast('iCloud sync is on');
  }

  const toggle = useAction((isEnabled: boolean) =>
    isEnabled ? query.enable().then(showResult) : query.disable(),
  );
  const reset = useAction(() => query.reset().then(showResult));
  const viewCode = useAction(showCode);

  function renderSheet(): ReactNode {
    switch (openSheet?.name) {
      case 'showCode':
        return <RecoveryCodeSheet code={openSheet.code} onClose={closeSheet} />;
      case 'enterCode':
        return (
          <EnterCodeSheet onSubmit={(code) => query.enable(code).then(showResult)} onClose={closeSheet}>
            <Button label="I’ve lost the code" variant="secondary" onPress={confirmReset} />
          </EnterCodeSheet>
        );
      case 'confirmReset':
        return (
          <ConfirmSheet
            title="Reset the iCloud copy?"
            message="The copy in iCloud is deleted and replaced with the documents on this phone, under a new recovery code. Anything that is only in iCloud is lost for good."
            confirmLabel="Delete and replace"
            isBusy={reset.isBusy}
            onConfirm={reset.run}
            onClose={closeSheet}
          />
        );
      default:
        return null;
    }
  }

  return { query, toggle, viewCode: viewCode.run, confirmReset, sheet: renderSheet() };
}

export type SyncControls = ReturnType<typeof useSyncControls>;
