import { readFileBytes } from '@/core/files/fileChunks';
import {
  scaleToFit,
  type ImageFile,
  type ImageProcessor,
  type ImageTransform,
} from '@/core/ports/imageProcessor';
import type { Size } from '@/models/page';
import { drawToJpeg, type CanvasRuntime } from './canvasRuntime';

const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };

export class CanvasImageProcessor implements ImageProcessor {
  constructor(private readonly runtime: CanvasRuntime) {}

  async getSize(uri: string): Promise<Size> {
    const { width, height } = await this.runtime.decodeImage(readFileBytes(this.runtime.fileSystem, uri));
    return { width, height };
  }

  async createJpeg(
    uri: string,
    { maxEdge, crop = WHOLE_IMAGE, rotation = 0 }: ImageTransform,
  ): Promise<ImageFile> {
    const image = await this.runtime.decodeImage(readFileBytes(this.runtime.fileSystem, uri));
    const source = { width: crop.width * image.width, height: crop.height * image.height };
    const { width, height } = scaleToFit(source, maxEdge);
    const outputSize = rotation % 180 === 0 ? { width, height } : { width: height, height: width };
    return drawToJpeg(this.runtime, outputSize, (context) => {
      context.imageSmoothingQuality = 'high';
      context.translate(outputSize.width / 2, outputSize.height / 2);
      context.rotate((rotation * Math.PI) / 180);
      context.drawImage(
        image,
        crop.x * image.width,
        crop.y * image.height,
        source.width,
        source.height,
        -width / 2,
        -height / 2,
        width,
        height,
      );
    });
  }
}
