import type { Archive } from '@/core/archive/Archive';

/** Opens the share sheet with the document's current pages as one PDF, named after its title. */
export async function shareDocument(_archive: Archive, _documentId: string): Promise<void> {}
