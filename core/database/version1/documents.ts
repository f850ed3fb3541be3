/** A generated column cannot use 'localtime', which is not deterministic. */
const SET_ADDED_DATE = `WHEN new.docDate IS NULL BEGIN
  UPDATE documents SET addedDate = date(new.createdAt, 'localtime') WHERE rowNumber = new.rowNumber;
END`;

export const DOCUMENT_SCHEMA = `
CREATE TABLE documents (
  -- A rowid that VACUUM preserves, for the full-text index.
  rowNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  binderId TEXT NOT NULL REFERENCES binders (id),
  title TEXT NOT NULL,
  type TEXT NOT NULL,
  sender TEXT,
  senderKey TEXT,
  docDate TEXT,
  amountMinor INTEGER,
  currency TEXT,
  dueDate TEXT,
  colourTag TEXT,
  tags TEXT NOT NULL,
  notes TEXT NOT NULL,
  source TEXT NOT NULL,
  sourceUrl TEXT,
  pageCount INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  syncState TEXT NOT NULL,
  -- The local day of createdAt. The documents_added_date_* triggers set it once docDate is null.
  addedDate TEXT,
  sortDate TEXT GENERATED ALWAYS AS (coalesce(docDate, addedDate)) STORED,
  -- Last, so that reading any other column loads no overflow page.
  ocrText TEXT NOT NULL
);
CREATE INDEX documents_by_binder ON documents (binderId, sortDate);
CREATE INDEX documents_by_binder_and_type ON documents (binderId, type, sortDate);
CREATE INDEX documents_by_date ON documents (sortDate);
CREATE INDEX documents_by_type ON documents (type, sortDate);
CREATE INDEX documents_with_tags ON documents (tags) WHERE tags <> '[]';
CREATE INDEX documents_by_creation ON documents (createdAt);
CREATE INDEX documents_by_sender ON documents (senderKey, createdAt);

CREATE TRIGGER documents_added_date_insert AFTER INSERT ON documents ${SET_ADDED_DATE};
CREATE TRIGGER documents_added_date_update AFTER UPDATE OF docDate, createdAt ON documents ${SET_ADDED_DATE};

CREATE TRIGGER documents_count_insert AFTER INSERT ON documents BEGIN
  UPDATE binders SET documentCount = documentCount + 1 WHERE id = new.binderId;
END;
CREATE TRIGGER documents_count_delete AFTER DELETE ON documents BEGIN
  UPDATE binders SET documentCount = documentCount - 1 WHERE id = old.binderId;
END;
CREATE TRIGGER documents_count_update AFTER UPDATE OF binderId ON documents BEGIN
  UPDATE binders SET documentCount = documentCount - 1 WHERE id = old.binderId;
  UPDATE binders SET documentCount = documentCount + 1 WHERE id = new.binderId;
END;

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  mime TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  signedFromPageId TEXT,
  thumbnailPath TEXT NOT NULL,
  filePageIndex INTEGER NOT NULL,
  filePageCount INTEGER NOT NULL,
  rotation INTEGER NOT NULL,
  pdfPassword TEXT,
  sourceHash TEXT NOT NULL
);
CREATE INDEX pages_by_document ON pages (documentId, "index");
CREATE INDEX pages_by_source_hash ON pages (sourceHash);

-- The version of each page that is viewed and shared: the one that no signed version supersedes.
-- If two phones signed the same page, max(id) selects the same version on both.
CREATE VIEW current_pages AS
SELECT * FROM pages WHERE id = (
  SELECT max(version.id) FROM pages version
  WHERE version.documentId = pages.documentId AND version."index" = pages."index" AND NOT EXISTS (
    SELECT 1 FROM pages signed
    WHERE signed.documentId = version.documentId AND signed."index" = version."index"
      AND signed.signedFromPageId = version.id
  )
);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  content TEXT NOT NULL
);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  strokesSvg TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
`;
