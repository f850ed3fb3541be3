export const DEADLINE_SCHEMA = `
CREATE TABLE deadlines (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  kind TEXT NOT NULL,
  at TEXT NOT NULL,
  notify INTEGER NOT NULL,
  leadDays INTEGER NOT NULL,
  notificationId TEXT,
  calendarEventId TEXT,
  done INTEGER NOT NULL,
  isLinkedToDueDate INTEGER NOT NULL,
  isDirectDebit INTEGER NOT NULL
);
CREATE INDEX deadlines_by_document ON deadlines (documentId);
CREATE INDEX deadlines_by_state ON deadlines (done, at);
`;
