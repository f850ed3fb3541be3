import { useEffect } from 'react';
import { useSharedStore } from '@/context/ArchiveContext';
import { useServices } from '@/context/ServicesContext';
import { createPurchaseStore } from '@/store/licenseStore';

const PENDING_POLL_INTERVAL_MS = 3000;

/** Reads the entitlement at launch, on each return to the foreground, and repeatedly while a purchase is pending. */
export function LicenseEffects() {
  const { appLifecycle } = useServices();
  const { isPending, refreshEntitlement } = useSharedStore(createPurchaseStore);

  useEffect(() => {
    void refreshEntitlement();
    return appLifecycle.subscribe((state) => state === 'active' && void refreshEntitlement());
  }, [appLifecycle, refreshEntitlement]);

  useEffect(() => {
    if (!isPending) return;
    const timer = setInterval(refreshEntitlement, PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending, refreshEntitlement]);

  return null;
}
