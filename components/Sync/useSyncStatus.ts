import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { lightFormat } from 'date-fns/lightFormat';
import { useSharedStore } from '@/context/ArchiveContext';
import { useFormatters } from '@/context/FormattersContext';
import type { SyncSummary } from '@/core/sync/syncState';
import { formatCount } from '@/models/formatters';
import { createSyncActivityStore } from '@/store/syncStatusStore';
import type { Tone } from '@/styles/colors';

interface SyncStatus {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** Describes the state of active sync in the user's words. */
export function useSyncStatus({
  pendingCount,
  errorCount,
  damagedCount,
  lastSyncedAt,
}: SyncSummary): SyncStatus {
  const { phase, progress, failureMessage } = useSharedStore(createSyncActivityStore);
  const { formatDate } = useFormatters();
  const waitingTitle =
    pendingCount > 0 ? `${formatCount(pendingCount, 'document')} waiting` : 'Waiting to sync';

  if (errorCount > 0 || phase === 'failed') {
    return {
      icon: CloudAlert,
      tone: 'danger',
      title: errorCount > 0 ? `${formatCount(errorCount, 'document')} not synced` : 'Couldn’t sync',
      message: failureMessage ?? 'A file is damaged on this phone. Restoring a backup file repairs it.',
    };
  }
  if (phase === 'running') {
    const message = progress > 0 ? `${Math.floor(progress * 100)}% done` : 'Checking for changes';
    return { icon: RefreshCw, tone: 'accent', title: 'Syncing…', message };
  }
  if (failureMessage !== null)
    return { icon: CloudOff, tone: 'warning', title: waitingTitle, message: failureMessage };
  if (pendingCount > 0 || lastSyncedAt === null) {
    return { icon: CloudUpload, tone: 'accent', title: waitingTitle, message: 'Sync starts in a moment' };
  }
  if (damagedCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      title: `${formatCount(damagedCount, 'damaged item')} skipped`,
      message:
        'Everything else is up to date. To repair it, reset the iCloud copy from the phone that has it all.',
    };
  }
  const syncTime = lightFormat(new Date(lastSyncedAt), "yyyy-MM-dd'T'HH:mm");
  const message = `Last synced ${formatDate(syncTime, 'dayMonth')} at ${formatDate(syncTime, 'time')}`;
  return { icon: CloudCheck, tone: 'accent', title: 'Up to date', message };
}
