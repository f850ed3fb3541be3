export function DocumentSyncStatus(_props: { documentId: string }) {
  return null;
}
