import type { TextLine } from '@/models/pageText';
import type { ImageFile } from './imageProcessor';

export interface TextRecognizer {
  /** Returns lines positioned in the pixels of `image`. */
  recognizeText(image: ImageFile): Promise<TextLine[]>;
}
