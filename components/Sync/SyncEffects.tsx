import { useEffect } from 'react';
import { useSharedStore } from '@/context/ArchiveContext';
import { createSyncActivityStore } from '@/store/syncStatusStore';

/** Runs the sync scheduler while the archive is open. */
export function SyncEffects() {
  const { start } = useSharedStore(createSyncActivityStore);
  useEffect(() => start(), [start]);
  return null;
}
