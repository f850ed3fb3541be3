import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from '@/core/ports/camera';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraView.current?.takePictureAsync({ quality: 1 });
      if (!photo) throw new Error('takePhoto requires a mounted CameraView');
      return { uri: photo.uri, width: photo.width, height: photo.height };
    },
  }));
  return (
    <CameraView
      ref={cameraView}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createCamera(): Camera {
  return {
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview: CameraPreview,
  };
}
