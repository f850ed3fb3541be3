import { z } from 'zod';
import { BINDER_ICON_NAMES } from '@/models/binder';
import { DOCUMENT_SOURCES, DOCUMENT_TYPES } from '@/models/document';
import { PAGE_MIME_TYPES, ROTATIONS } from '@/models/page';

const sizeShape = { width: z.number(), height: z.number() };

const pageTextSchema = z.object({
  ...sizeShape,
  lines: z.array(z.object({ ...sizeShape, x: z.number(), y: z.number(), text: z.string() })),
});

const draftPageSchema = z.object({
  ...sizeShape,
  filePath: z.string(),
  thumbnailPath: z.string(),
  mime: z.enum(PAGE_MIME_TYPES),
  filePageIndex: z.int(),
  filePageCount: z.int(),
  rotation: z.literal(ROTATIONS),
  pdfPassword: z.string().nullable(),
  sourceHash: z.string(),
  text: pageTextSchema,
  /** True while `text` is empty because OCR has not run. A photo is stored first, so that it survives a crash. */
  isTextPending: z.boolean(),
  /** The text at rotation 0, kept while the page is rotated, because OCR is less exact than a PDF's text layer. */
  unrotatedText: pageTextSchema.optional(),
});

/** `id` is null for a binder that is created on save. */
const binderChoiceSchema = z.object({
  id: z.string().nullable(),
  name: z.string(),
  colour: z.string(),
  icon: z.enum(BINDER_ICON_NAMES),
  leadDays: z.int(),
});

const reviewValuesSchema = z.object({
  title: z.string(),
  type: z.enum(DOCUMENT_TYPES).nullable(),
  sender: z.string().nullable(),
  docDate: z.iso.date().nullable(),
  amount: z.object({ amountMinor: z.int(), currency: z.string() }).nullable(),
  dueDate: z.iso.date().nullable(),
  expiryDate: z.iso.date().nullable(),
  binder: binderChoiceSchema,
  isPaid: z.boolean(),
});

export const draftSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  source: z.enum(DOCUMENT_SOURCES),
  sourceUrl: z.string().nullable(),
  pages: z.array(draftPageSchema),
  /** Values that the user set. They take precedence over every later extraction. */
  corrections: reviewValuesSchema.partial(),
});

export type DraftPage = z.infer<typeof draftPageSchema>;
export type BinderChoice = z.infer<typeof binderChoiceSchema>;
export type ReviewValues = z.infer<typeof reviewValuesSchema>;

/** A captured document that has not been saved. */
export type Draft = z.infer<typeof draftSchema>;

/** Identifies a page within its draft, also after it is moved or rotated. */
export function getPageKey({ filePath, filePageIndex }: DraftPage): string {
  return `${filePath}#${filePageIndex}`;
}
