export function DocumentTextScreen(_props: { documentId: string }) {
  return null;
}
