export type Calendar = object;
