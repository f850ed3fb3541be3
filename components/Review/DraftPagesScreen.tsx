export function DraftPagesScreen(_props: { draftId: string }) {
  return null;
}
