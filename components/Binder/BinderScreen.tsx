export function BinderScreen(_props: { binderId?: string }) {
  return null;
}
