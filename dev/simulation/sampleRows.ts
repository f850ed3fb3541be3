import { getTimestamp, type Archive } from '@/core/archive/Archive';
import { encodeUtf8 } from '@/core/bytes';
import type { Deadline } from '@/models/deadline';
import type { Document } from '@/models/document';
import type { Page } from '@/models/page';

export function createDocumentRow(archive: Archive, binderId: string, title: string): Document {
  return {
    id: archive.services.crypto.createUuid(),
    binderId,
    title,
    type: 'invoice',
    sender: 'Brightwell Energy',
    senderKey: 'brightwellenergy',
    docDate: '2027-01-04',
    amountMinor: 8450,
    currency: 'GBP',
    dueDate: '2027-06-30',
    colourTag: 'white',
    ocrText: 'Total due 84.50',
    tags: ['Tax 2026'],
    notes: '',
    source: 'files',
    sourceUrl: null,
    pageCount: 1,
    createdAt: getTimestamp(archive),
    updatedAt: getTimestamp(archive),
    syncState: 'local',
  };
}

export function createDeadlineRow(archive: Archive, documentId: string): Deadline {
  return {
    id: archive.services.crypto.createUuid(),
    documentId,
    title: 'Pay the bill',
    kind: 'due',
    at: '2027-06-30T09:00',
    notify: true,
    leadDays: 7,
    notificationId: null,
    calendarEventId: null,
    done: false,
    isLinkedToDueDate: true,
    isDirectDebit: false,
  };
}

/** Writes the page's file and thumbnail. The file is `fileBytes`, or a short text that is not a real PDF. */
export async function createPageRow(
  archive: Archive,
  documentId: string,
  fileBytes?: Uint8Array,
): Promise<Page> {
  const id = archive.services.crypto.createUuid();
  return {
    id,
    documentId,
    index: 0,
    signedFromPageId: null,
    filePath: await archive.attachments.write([fileBytes ?? encodeUtf8(`%PDF-1.7 page ${id}`)]),
    thumbnailPath: await archive.attachments.write([encodeUtf8(`JFIF thumbnail ${id}`)]),
    mime: 'application/pdf',
    width: 509,
    height: 720,
    filePageIndex: 0,
    filePageCount: 1,
    rotation: 0,
    pdfPassword: null,
    sourceHash: id,
  };
}
