import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import type { Archive } from '@/core/archive/Archive';
import { createRestoreStore, type RestoreState } from '@/store/restoreStore';

/** Creates the restore flow of one screen, and cancels it when the screen closes. */
export function useRestore(archive: Archive | null): RestoreState {
  const services = useServices();
  const [store] = useState(() => createRestoreStore(services, archive));
  useEffect(() => store.getState().cancel, [store]);
  return useStore(store);
}
