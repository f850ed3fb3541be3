export function ExportScreen(_props: { binderId?: string; documentIds?: string[] }) {
  return null;
}
