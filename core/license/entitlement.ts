import { getTimestamp, type Archive } from '@/core/archive/Archive';
import type { Transaction } from '@/core/database/Database';
import { setSetting } from '@/core/database/settings';
import type { BillingResult } from '@/core/ports/billing';
import { isLicensed, LICENSE_SETTING } from './license';

export const PURCHASE_TOKEN_NAME = 'purchaseToken';

export type BillingOutcome = BillingResult['status'] | 'unreachable';

async function grantLicense(archive: Archive, token: string): Promise<void> {
  const { database, services } = archive;
  await services.secureStorage.set(PURCHASE_TOKEN_NAME, token);
  const storeLicense = (transaction: Transaction) =>
    setSetting(transaction, LICENSE_SETTING, { unlocked: true, verifiedAt: getTimestamp(archive) });
  // No screen shows verifiedAt, so a repeated verification notifies no subscriber.
  if (await isLicensed(database)) await database.writeSilently(storeLicense);
  else await database.write(storeLicense);
}

async function revokeLicense({ database, services }: Archive): Promise<void> {
  await database.write((transaction) =>
    setSetting(transaction, LICENSE_SETTING, LICENSE_SETTING.defaultValue),
  );
  await services.secureStorage.delete(PURCHASE_TOKEN_NAME);
}

/** A connected network can be a captive portal, so the store itself must respond too. */
async function isStoreReachable({ services }: Archive): Promise<boolean> {
  if (!(await services.network.isOnline())) return false;
  return services.billing.getProduct().then(
    () => true,
    () => false,
  );
}

/** Grants the licence if `request` yields an owned product. Rejects only if the licence cannot be stored. */
export async function applyBillingResult(
  archive: Archive,
  request: Promise<BillingResult>,
): Promise<BillingOutcome> {
  const result = await request.catch(() => null);
  if (result === null) return 'unreachable';
  if (result.status === 'owned') await grantLicense(archive, result.token);
  return result.status;
}

/**
 * Aligns the licence with the store, without a prompt. It revokes the licence only if a reachable store no
 * longer lists the purchase whose token this phone holds, which is how both stores report a refund.
 */
export async function refreshLicense(archive: Archive): Promise<BillingOutcome> {
  const { billing, secureStorage } = archive.services;
  // Read before the query, so that a stale response cannot revoke a purchase that completes meanwhile.
  const hasToken = (await secureStorage.get(PURCHASE_TOKEN_NAME)) !== null;
  const outcome = await applyBillingResult(archive, billing.currentEntitlement());
  if (outcome === 'notOwned' && hasToken && (await isStoreReachable(archive))) await revokeLicense(archive);
  return outcome;
}
