import type { Line, Word, Worker } from 'tesseract.js';
import { readFileBytes } from '@/core/files/fileChunks';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { TextRecognizer } from '@/core/ports/textRecognizer';
import type { TextLine } from '@/models/pageText';

import { drawToJpeg, type CanvasRuntime } from './canvasRuntime';

/** In pixels. Tesseract misreads text below about 20 pixels, which the phones' engines read. */
const MIN_IMAGE_EDGE = 2000;

/** In multiples of the line height. */
const MIN_COLUMN_GAP = 1.3;

/** Out of 100. */
const MIN_SHORT_WORD_CONFIDENCE = 50;

/** Tesseract reads logos and table rules as short words of low confidence. */
function isNoise({ text, confidence }: Word): boolean {
  return confidence < MIN_SHORT_WORD_CONFIDENCE && text.length <= 2 && !/[\d€£$&]/.test(text);
}

/** Tesseract joins columns into one line; the phones' engines return one line per column. */
function splitAtColumnGaps({ words }: Line): TextLine[] {
  const wordHeights = words.map(({ bbox }) => bbox.y1 - bbox.y0).sort((first, second) => first - second);
  const lineHeight = wordHeights[Math.floor(wordHeights.length * 0.75)] ?? 0;
  const lines: TextLine[] = [];
  for (const { text, bbox } of words.filter((word) => !isNoise(word))) {
    const line = lines.at(-1);
    if (line && bbox.x0 - line.x - line.width < lineHeight * MIN_COLUMN_GAP) {
      const bottom = Math.max(line.y + line.height, bbox.y1);
      line.text += ` ${text}`;
      line.y = Math.min(line.y, bbox.y0);
      line.width = bbox.x1 - line.x;
      line.height = bottom - line.y;
    } else {
      lines.push({ text, x: bbox.x0, y: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 });
    }
  }
  return lines;
}

export class TesseractTextRecognizer implements TextRecognizer {
  private worker: Promise<Worker> | null = null;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly createWorker: () => Promise<Worker>,
    /** If given, small images are enlarged first. */
    private readonly runtime?: CanvasRuntime,
  ) {}

  async recognizeText(image: ImageFile): Promise<TextLine[]> {
    const { runtime } = this;
    const scale = MIN_IMAGE_EDGE / Math.max(image.width, image.height);
    if (!runtime || scale <= 1) return this.recognizeLines(image);
    const source = await runtime.decodeImage(readFileBytes(this.fileSystem, image.uri));
    const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
    const enlargedImage = await drawToJpeg(runtime, size, (context) => {
      context.imageSmoothingQuality = 'high';
      context.drawImage(source, 0, 0, size.width, size.height);
    });
    const lines = await this.recognizeLines(enlargedImage).finally(() =>
      this.fileSystem.delete(enlargedImage.uri),
    );
    return lines.map(({ text, x, y, width, height }) => ({
      text,
      x: x / scale,
      y: y / scale,
      width: width / scale,
      height: height / scale,
    }));
  }

  private async recognizeLines(image: ImageFile): Promise<TextLine[]> {
    const worker = await (this.worker ??= this.createWorker());
    await worker.setParameters({ user_defined_dpi: '200' });
    // `rotateAuto` straightens a skewed scan; the boxes then refer to the straightened image.
    // tesseract.js accepts any Uint8Array, but declares only Buffer.
    const { data } = await worker.recognize(
      readFileBytes(this.fileSystem, image.uri) as Buffer,
      { rotateAuto: true },
      { blocks: true },
    );
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap(splitAtColumnGaps);
  }

  /** A running worker keeps a Node process alive. */
  async terminate(): Promise<void> {
    await (await this.worker)?.terminate();
    this.worker = null;
  }
}
