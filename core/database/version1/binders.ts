export const BINDER_SCHEMA = `
CREATE TABLE binders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  colour TEXT NOT NULL,
  icon TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  parentId TEXT REFERENCES binders (id),
  leadDays INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  -- Documents directly in this binder. Maintained by the documents_count_* triggers.
  documentCount INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE sender_rules (
  id TEXT PRIMARY KEY,
  senderKey TEXT NOT NULL UNIQUE,
  senderName TEXT NOT NULL,
  binderId TEXT NOT NULL REFERENCES binders (id) ON DELETE CASCADE,
  type TEXT NOT NULL
);
`;
