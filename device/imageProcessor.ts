import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image, Platform } from 'react-native';
import { scaleToFit, type ImageProcessor } from '@/core/ports/imageProcessor';
import { PageReader } from '@/modules/page-reader';

const JPEG_QUALITY = 0.85;

export const imageProcessor: ImageProcessor = {
  getSize: (uri) => Image.getSize(uri),
  async createJpeg(uri, { maxEdge, crop, rotation = 0 }) {
    const context = ImageManipulator.manipulate(uri);
    const sharedObjects: { release(): void }[] = [context];
    try {
      const uprightImage = await context.renderAsync();
      sharedObjects.push(uprightImage);
      let size = { width: uprightImage.width, height: uprightImage.height };
      if (crop) {
        const origin = {
          originX: Math.floor(crop.x * size.width),
          originY: Math.floor(crop.y * size.height),
        };
        size = { width: Math.floor(crop.width * size.width), height: Math.floor(crop.height * size.height) };
        context.crop({ ...origin, ...size });
      }
      context.resize(scaleToFit(size, maxEdge));
      if (rotation !== 0) context.rotate(rotation);
      const image = await context.renderAsync();
      sharedObjects.push(image);
      if (Platform.OS === 'android') await PageReader.fillTransparency(image);
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      // Bitmaps live outside the JavaScript heap, so garbage collection frees them too late.
      for (const sharedObject of sharedObjects) sharedObject.release();
    }
  },
};
