export type BackupPicker = object;
