import { recognizeText } from '@infinitered/react-native-mlkit-text-recognition';
import type { TextRecognizer } from '@/core/ports/textRecognizer';

export const textRecognizer: TextRecognizer = {
  async recognizeText(image) {
    const { blocks } = await recognizeText(image.uri);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ text, frame }) => ({
        text,
        x: frame.left,
        y: frame.top,
        width: frame.right - frame.left,
        height: frame.bottom - frame.top,
      }));
  },
};
