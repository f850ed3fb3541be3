import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { Camera, CameraPreviewProps } from '@/core/ports/camera';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { RuntimeServices } from './createFakeServices';

export class FakeCamera implements Camera {
  isPermitted = true;
  isAvailable = true;
  isTorchOn = false;
  /** Returns the JPEG that the next photo holds. */
  loadPhotoBytes: () => Promise<Uint8Array> = () => Promise.reject(new Error('loadPhotoBytes is not set'));
  renderViewfinder: () => ReactNode = () => null;
  readonly Preview = createPreview(this);

  constructor(private readonly runtime: RuntimeServices) {}

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  /** Returns whether the preview started. */
  start(isTorchOn: boolean): boolean {
    this.isTorchOn = isTorchOn;
    return this.isPermitted && this.isAvailable;
  }

  async takePhoto(): Promise<ImageFile> {
    const uri = createTemporaryUri(this.runtime, 'photo.jpg');
    await writeFileChunks(this.runtime.fileSystem, uri, [await this.loadPhotoBytes()]);
    return { uri, ...(await this.runtime.imageProcessor.getSize(uri)) };
  }
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakeCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }));
    useEffect(() => (camera.start(isTorchOn) ? onReady() : onError()), [isTorchOn, onReady, onError]);
    return camera.renderViewfinder();
  };
}
