import type { ComponentType, Ref } from 'react';
import type { ImageFile } from './imageProcessor';

export interface CameraHandle {
  /** Valid after `onReady`. The size is that of the upright photo, which covers the preview and shares its centre. */
  takePhoto(): Promise<ImageFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Shows the system prompt if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. It requires the permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
