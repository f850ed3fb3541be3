import type { BackupPicker } from '@/core/ports/backupPicker';

export function createBackupPicker(): BackupPicker {
  return {};
}
