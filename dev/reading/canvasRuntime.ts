import { createTemporaryUri, writeFileChunks } from '@/core/files/fileChunks';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { Services } from '@/core/ports/services';
import type { Size } from '@/models/page';

/** The DOM canvas in the preview, @napi-rs/canvas in Node. */
export interface CanvasRuntime extends Pick<Services, 'crypto' | 'fileSystem'> {
  createCanvas(size: Size): HTMLCanvasElement;
  /** Applies the EXIF orientation. */
  decodeImage(bytes: Uint8Array): Promise<CanvasImageSource & Size>;
  encodeJpeg(canvas: HTMLCanvasElement): Promise<Uint8Array>;
}

/** Calls `draw` on a white canvas and writes the result to a temporary JPEG. */
export async function drawToJpeg(
  runtime: CanvasRuntime,
  size: Size,
  draw: (context: CanvasRenderingContext2D) => unknown,
): Promise<ImageFile> {
  const canvas = runtime.createCanvas(size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a canvas of ${size.width}x${size.height} pixels`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  await draw(context);
  const uri = createTemporaryUri(runtime, 'image.jpg');
  await writeFileChunks(runtime.fileSystem, uri, [await runtime.encodeJpeg(canvas)]);
  return { uri, ...size };
}
