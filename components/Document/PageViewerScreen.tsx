export function PageViewerScreen(_props: { documentId: string; pageIndex: number }) {
  return null;
}
