import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { BackButton, Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useSharedStore } from '@/context/ArchiveContext';
import { COPY_REPLACED_MESSAGE } from '@/core/sync/syncErrors';
import type { SyncSummary } from '@/core/sync/syncState';
import { createSyncActivityStore } from '@/store/syncStatusStore';
import { SyncSwitch } from './SyncSwitch';
import { useSyncControls } from './useSyncControls';
import { useSyncStatus } from './useSyncStatus';

function StatusCard({ summary }: { summary: SyncSummary }) {
  const { phase, syncNow } = useSharedStore(createSyncActivityStore);
  const sync = useAction(syncNow);
  return (
    <EmptyState {...useSyncStatus(summary)}>
      <Button label="Sync now" isBusy={phase === 'running'} onPress={sync.run} />
    </EmptyState>
  );
}

export function SyncScreen() {
  const controls = useSyncControls();
  return (
    <Screen title="iCloud sync" leading={<BackButton />}>
      <QueryContent query={controls.query}>
        {(summary) => (
          <>
            {summary.isActive ? (
              <StatusCard summary={summary} />
            ) : (
              <EmptyState
                icon={Cloud}
                tone="neutral"
                title="Sync is off"
                message={
                  summary.wasCopyReplaced
                    ? COPY_REPLACED_MESSAGE
                    : 'New documents and changes stay on this phone.'
                }
              />
            )}
            <ListCard>
              <SyncSwitch controls={controls} />
              {summary.isActive && (
                <ListRow
                  icon={KeyRound}
                  title="Recovery code"
                  subtitle="For a new iPhone"
                  onPress={controls.viewCode}
                />
              )}
              {summary.isActive && (
                <ListRow
                  icon={RotateCcw}
                  title="Reset the iCloud copy"
                  subtitle="Replace it with what is on this phone"
                  isDestructive
                  onPress={controls.confirmReset}
                />
              )}
            </ListCard>
            <Footnote icon={Lock} text="Encrypted before it leaves this phone." />
          </>
        )}
      </QueryContent>
      {controls.sheet}
    </Screen>
  );
}
