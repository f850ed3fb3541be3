import type { Archive } from '@/core/archive/Archive';

/** Returns whether this phone has put a copy of the archive in iCloud. */
export async function hasRemoteCopy(_archive: Archive): Promise<boolean> {
  return false;
}

/** Turns sync off and deletes the iCloud copy and its key. Throws `UserFacingError` if iCloud is unreachable. */
export async function deleteRemoteCopy(_archive: Archive): Promise<void> {}
