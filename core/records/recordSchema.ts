import { z } from 'zod';
import { decodeUtf8, encodeUtf8 } from '@/core/bytes';
import { BINDER_ICON_NAMES } from '@/models/binder';
import { DEADLINE_KINDS } from '@/models/deadline';
import { DOCUMENT_SOURCES, DOCUMENT_TYPES } from '@/models/document';
import { PAGE_MIME_TYPES, ROTATIONS } from '@/models/page';
import type { RecordEnvelope } from './record';

const id = z.string().min(1);
const count = z.int().nonnegative();
const flag = z.literal([0, 1]);
const timestamp = z.iso.datetime();
const attachmentPath = z.string().regex(/^attachments\/[0-9a-f-]{36}$/);
// The bound leaves room for the local clock to advance without losing integer precision.
const clock = z.int().max(2 ** 52);

function isTagList(json: string): boolean {
  try {
    return z.array(z.string()).safeParse(JSON.parse(json)).success;
  } catch {
    return false;
  }
}

function createRowSchema<Table extends string, Shape extends z.ZodRawShape>(table: Table, shape: Shape) {
  return z.object({
    table: z.literal(table),
    id,
    clock,
    values: z.object(shape).nullable(),
    fieldClocks: z.record(z.string(), clock),
  });
}

const binder = createRowSchema('binders', {
  name: z.string(),
  colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  icon: z.enum(BINDER_ICON_NAMES),
  sortOrder: z.int(),
  parentId: id.nullable(),
  leadDays: count,
  createdAt: timestamp,
});

const documentRow = createRowSchema('documents', {
  binderId: id,
  title: z.string(),
  type: z.enum(DOCUMENT_TYPES),
  sender: z.string().nullable(),
  senderKey: z.string().nullable(),
  docDate: z.iso.date().nullable(),
  amountMinor: z.int().nullable(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  dueDate: z.iso.date().nullable(),
  colourTag: z.string().nullable(),
  tags: z.string().refine(isTagList),
  notes: z.string(),
  source: z.enum(DOCUMENT_SOURCES),
  sourceUrl: z.string().nullable(),
  createdAt: timestamp,
  pageCount: count,
  updatedAt: timestamp,
  ocrText: z.string(),
});

const page = createRowSchema('pages', {
  index: count,
  signedFromPageId: id.nullable(),
  filePath: attachmentPath,
  mime: z.enum(PAGE_MIME_TYPES),
  width: z.number(),
  height: z.number(),
  thumbnailPath: attachmentPath,
  filePageIndex: count,
  filePageCount: count,
  rotation: z.literal(ROTATIONS),
  pdfPassword: z.string().nullable(),
  sourceHash: z.string(),
});

const deadline = createRowSchema('deadlines', {
  title: z.string(),
  kind: z.enum(DEADLINE_KINDS),
  at: z.iso.datetime({ local: true, precision: -1 }),
  notify: flag,
  leadDays: count,
  done: flag,
  isLinkedToDueDate: flag,
  isDirectDebit: flag,
});

const signature = createRowSchema('signatures', {
  name: z.string(),
  strokesSvg: z.string(),
  createdAt: timestamp,
});

const senderRule = createRowSchema('sender_rules', {
  senderKey: z.string(),
  senderName: z.string(),
  binderId: id,
  type: z.enum(DOCUMENT_TYPES),
});

const noChildren = { children: z.tuple([]) };

const envelopeSchema = z.object({
  record: z.discriminatedUnion('table', [
    binder.extend(noChildren),
    documentRow.extend({ children: z.array(z.discriminatedUnion('table', [page, deadline])) }),
    signature.extend(noChildren),
    senderRule.extend(noChildren),
  ]),
  files: z.array(z.object({ path: attachmentPath, byteCount: count })),
});

/** Throws if `envelope` is invalid, so that nothing is stored that `decodeEnvelope` would reject. */
export function encodeEnvelope(envelope: RecordEnvelope): Uint8Array {
  return encodeUtf8(JSON.stringify(envelopeSchema.parse(envelope)));
}

/** Throws if `bytes` is not a valid envelope. */
export function decodeEnvelope(bytes: Uint8Array): RecordEnvelope {
  return envelopeSchema.parse(JSON.parse(decodeUtf8(bytes)));
}
