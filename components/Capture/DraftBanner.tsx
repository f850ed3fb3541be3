export function DraftBanner() {
  return null;
}
