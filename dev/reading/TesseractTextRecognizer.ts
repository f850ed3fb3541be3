import type { Line, Worker } from 'tesseract.js';
import { readFileBytes } from '@/core/files/fileChunks';
import type { FileSystem } from '@/core/ports/fileSystem';
import type { ImageFile } from '@/core/ports/imageProcessor';
import type { TextRecognizer } from '@/core/ports/textRecognizer';
import type { TextLine } from '@/models/pageText';

/** In multiples of the line height. */
const MIN_COLUMN_GAP = 1.3;

/** Tesseract joins columns into one line; the phones' engines return one line per column. */
function splitAtColumnGaps({ words }: Line): TextLine[] {
  const wordHeights = words.map(({ bbox }) => bbox.y1 - bbox.y0).sort((first, second) => first - second);
  const lineHeight = wordHeights[Math.floor(wordHeights.length * 0.75)] ?? 0;
  const lines: TextLine[] = [];
  for (const { text, bbox } of words) {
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
  ) {}

  async recognizeText(image: ImageFile): Promise<TextLine[]> {
    const worker = await (this.worker ??= this.createWorker());
    // tesseract.js accepts any Uint8Array, but declares only Buffer.
    const { data } = await worker.recognize(
      readFileBytes(this.fileSystem, image.uri) as Buffer,
      {},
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
