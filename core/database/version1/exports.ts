export const EXPORT_SCHEMA = `
CREATE TABLE export_jobs (
  id TEXT PRIMARY KEY,
  scope TEXT NOT NULL,
  binderId TEXT,
  "from" TEXT,
  "to" TEXT,
  format TEXT NOT NULL,
  withFiles INTEGER NOT NULL,
  status TEXT NOT NULL
);
`;
