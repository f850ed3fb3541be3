export function SignScreen(_props: { documentId: string }) {
  return null;
}
