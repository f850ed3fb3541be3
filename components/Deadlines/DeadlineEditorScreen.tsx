export function DeadlineEditorScreen(_props: { documentId: string; deadlineId?: string }) {
  return null;
}
