import type { TextRecognizer } from '@/core/ports/textRecognizer';
import { PageReader } from '@/modules/page-reader';

/** Apple Vision. Android uses textRecognizer.android.ts, because the ML Kit module is not linked on iOS. */
export const textRecognizer: TextRecognizer = {
  async recognizeText(image) {
    const lines = await PageReader.recognizeText(image.uri);
    return lines.map(({ text, x, y, width, height }) => ({
      text,
      x: x * image.width,
      y: y * image.height,
      width: width * image.width,
      height: height * image.height,
    }));
  },
};
