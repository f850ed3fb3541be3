export type SyncKeychain = object;
