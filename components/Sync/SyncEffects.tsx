export function SyncEffects() {
  return null;
}
