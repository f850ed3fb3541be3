export function LicenseEffects() {
  return null;
}
