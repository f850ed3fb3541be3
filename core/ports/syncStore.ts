export type SyncStore = object;
