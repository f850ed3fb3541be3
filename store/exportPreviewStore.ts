import type { Archive } from '@/core/archive/Archive';
import { listBinders } from '@/core/binders/binderQueries';
import { countDocuments } from '@/core/documents/documentQueries';
import { getLastExportOptions } from '@/core/export/exportJobs';
import { countExportDocuments, countUndatedDocuments } from '@/core/export/exportQueries';
import { measureAttachments } from '@/core/export/exportSize';
import type { ExportScope } from '@/models/export';
import { createQueryStore } from './queryStore';
import { getSharedStore } from './sharedStores';

async function loadExportDefaults({ database }: Archive) {
  return {
    binders: await listBinders(database),
    documentCount: await countDocuments(database),
    lastOptions: await getLastExportOptions(database),
  };
}

export type ExportDefaults = Awaited<ReturnType<typeof loadExportDefaults>>;

export function createExportDefaultsStore(archive: Archive) {
  return createQueryStore(() => loadExportDefaults(archive));
}

export function createExportCountStore({ database }: Archive, scope: ExportScope) {
  return createQueryStore(() => countExportDocuments(database, scope));
}

export function createUndatedCountStore({ database }: Archive) {
  return createQueryStore(() => countUndatedDocuments(database));
}

/** Attachments are immutable, so a size stays valid. */
function createByteCountCache(): Map<string, number> {
  return new Map();
}

/** Separate from the count, which does not wait for the size of every file. */
export function createAttachmentSizeStore(archive: Archive, scope: ExportScope) {
  return createQueryStore(() =>
    measureAttachments(archive, scope, getSharedStore(archive, createByteCountCache)),
  );
}
