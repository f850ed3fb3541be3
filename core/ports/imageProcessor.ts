import type { Rectangle, Rotation, Size } from '@/models/page';

/** A JPEG in the temporary directory. The caller deletes it. */
export interface ImageFile extends Size {
  uri: string;
}

export interface ImageTransform {
  /** Limit in pixels of the longer edge. Smaller images are not enlarged. */
  maxEdge: number;
  /** In fractions of the upright image, applied before `rotation`. */
  crop?: Rectangle;
  rotation?: Rotation;
}

export interface ImageProcessor {
  /** Reads the dimensions from the header. Success does not mean that the pixels decode. */
  getSize(uri: string): Promise<Size>;
  /** Applies the EXIF orientation and `transform`, and writes a JPEG without metadata. Transparency becomes white. */
  createJpeg(uri: string, transform: ImageTransform): Promise<ImageFile>;
}

export function scaleToFit({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
