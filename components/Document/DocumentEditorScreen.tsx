export function DocumentEditorScreen(_props: { documentId: string }) {
  return null;
}
