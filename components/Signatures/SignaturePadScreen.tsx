export function SignaturePadScreen() {
  return null;
}
