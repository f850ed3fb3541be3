export function CameraScreen(_props: { draftId?: string }) {
  return null;
}
