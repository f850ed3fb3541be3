/** The date of the first reminder. A query must repeat this text to use the index. */
export const LEAD_DATE_EXPRESSION = "date(at, -leadDays || ' days')";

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
CREATE INDEX deadlines_by_day ON deadlines (substr(at, 1, 10), done, at, documentId);
CREATE INDEX deadlines_by_lead_date ON deadlines (done, ${LEAD_DATE_EXPRESSION});
CREATE INDEX deadlines_by_direct_debit ON deadlines (done, isDirectDebit, at) WHERE isDirectDebit = 1;
CREATE INDEX deadlines_by_notification ON deadlines (notificationId) WHERE notificationId IS NOT NULL;
`;
