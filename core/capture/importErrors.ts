import { UserFacingError } from '@/core/errors';

export const MAX_FILE_BYTE_COUNT = 100_000_000;
export const MAX_PAGE_COUNT = 300;
export const MAX_PIXEL_COUNT = 100_000_000;
export const MAX_BATCH_FILE_COUNT = 200;

export const UNREADABLE_FILE_MESSAGE = 'Couldn’t read this file.';

const USER_MESSAGES = {
  empty: 'This file is empty.',
  unsupportedType: 'This file isn’t a PDF or an image.',
  truncated: 'This file is incomplete. Download or save it again.',
  damagedPdf: 'Couldn’t open this PDF. It is damaged.',
  damagedImage: 'Couldn’t open this image. It is damaged, or this phone doesn’t know its format.',
  passwordUnsupported: 'Couldn’t open this PDF. It needs a password, and this phone can’t open such PDFs.',
  tooManyBytes: `This file is larger than ${MAX_FILE_BYTE_COUNT / 1e6} MB, the most that Duefolio can import.`,
  tooManyPages: `This has more than ${MAX_PAGE_COUNT} pages, the most that one document can hold.`,
  tooManyFiles: `That is more than ${MAX_BATCH_FILE_COUNT} files, the most that Duefolio can import at once.`,
  tooManyPixels: `This image is larger than ${MAX_PIXEL_COUNT / 1e6} megapixels, the most that Duefolio can import.`,
};

export class ImportError extends UserFacingError {
  constructor(
    readonly reason: keyof typeof USER_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(`Import rejected: ${reason}`, USER_MESSAGES[reason], options);
  }
}
