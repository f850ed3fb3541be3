/** The replicated columns of each table, by field. The columns of one field are merged as one value. */
export const REPLICATED_FIELDS = {
  binders: {
    name: ['name'],
    colour: ['colour'],
    icon: ['icon'],
    sortOrder: ['sortOrder'],
    parentId: ['parentId'],
    leadDays: ['leadDays'],
    createdAt: ['createdAt'],
  },
  documents: {
    binderId: ['binderId'],
    title: ['title'],
    type: ['type'],
    sender: ['sender', 'senderKey'],
    docDate: ['docDate'],
    amount: ['amountMinor', 'currency'],
    dueDate: ['dueDate'],
    colourTag: ['colourTag'],
    tags: ['tags'],
    notes: ['notes'],
    origin: ['source', 'sourceUrl', 'createdAt'],
    pageCount: ['pageCount'],
    updatedAt: ['updatedAt'],
    ocrText: ['ocrText'],
  },
  pages: {
    position: ['index', 'signedFromPageId'],
    content: [
      'filePath',
      'mime',
      'width',
      'height',
      'thumbnailPath',
      'filePageIndex',
      'filePageCount',
      'rotation',
      'pdfPassword',
      'sourceHash',
    ],
  },
  deadlines: {
    title: ['title'],
    kind: ['kind'],
    at: ['at'],
    notify: ['notify'],
    leadDays: ['leadDays'],
    done: ['done'],
    isLinkedToDueDate: ['isLinkedToDueDate'],
    isDirectDebit: ['isDirectDebit'],
  },
  signatures: { name: ['name'], strokesSvg: ['strokesSvg'], createdAt: ['createdAt'] },
  sender_rules: { sender: ['senderKey', 'senderName'], binderId: ['binderId'], type: ['type'] },
};

/** An edit advances the clock by 2, so that a repair, which adds 1, never outranks a later edit. */
export const CLOCK_STEP = 2;

const CLOCK = '(SELECT clock FROM sync_state)';

function createChangeCondition(columns: string[]): string {
  return columns.map((column) => `old."${column}" IS NOT new."${column}"`).join(' OR ');
}

/** Pages and deadlines belong to their document's record; every other row is a record of its own. */
function createTriggers([table, fields]: [string, Record<string, string[]>]): string {
  const isChild = table === 'pages' || table === 'deadlines';
  const [recordTable, recordIdColumn] = isChild ? ['documents', 'documentId'] : [table, 'id'];
  const columns = Object.values(fields).flat();
  const recordChange = (row: 'old' | 'new') => `
  UPDATE sync_state SET clock = clock + ${CLOCK_STEP};
  INSERT INTO pending_records VALUES ('${recordTable}', ${row}.${recordIdColumn}, ${CLOCK})
    ON CONFLICT DO UPDATE SET clock = excluded.clock;`;
  const allFieldClocks = Object.keys(fields).map((field) => `'${field}', excluded.clock`);
  const fieldClockUpdates = Object.entries(fields).map(
    ([field, fieldColumns]) => `
  UPDATE row_versions SET fieldClocks = json_set(fieldClocks, '$.${field}', ${CLOCK})
    WHERE tableName = '${table}' AND id = new.id AND (${createChangeCondition(fieldColumns)});`,
  );
  return `
CREATE TRIGGER ${table}_version_insert AFTER INSERT ON ${table} BEGIN ${recordChange('new')}
  INSERT INTO row_versions VALUES ('${table}', new.id, new.${recordIdColumn}, ${CLOCK}, '{}')
    ON CONFLICT DO UPDATE SET clock = excluded.clock, fieldClocks = json_object(${allFieldClocks.join(', ')});
END;
CREATE TRIGGER ${table}_version_update AFTER UPDATE OF "${columns.join('", "')}" ON ${table}
WHEN ${createChangeCondition(columns)} BEGIN ${recordChange('new')} ${fieldClockUpdates.join('')}
END;
CREATE TRIGGER ${table}_version_delete AFTER DELETE ON ${table} BEGIN ${recordChange('old')}
  UPDATE row_versions SET clock = ${CLOCK}, fieldClocks = '{}' WHERE tableName = '${table}' AND id = old.id;
END;`;
}

const MARK_DOCUMENT_PENDING = `WHEN new.tableName = 'documents' AND (SELECT isEnabled FROM sync_state) BEGIN
  UPDATE documents SET syncState = 'pending' WHERE id = new.id AND syncState <> 'pending';
END`;

export const SYNC_SCHEMA = `
-- One row. keyBlobId names the iCloud copy that sync_blobs describes.
-- wasCopyReplaced is 1 while sync is off because that copy disappeared.
CREATE TABLE sync_state (
  clock INTEGER NOT NULL,
  isEnabled INTEGER NOT NULL,
  wasCopyReplaced INTEGER NOT NULL,
  keyBlobId TEXT,
  lastSyncedAt TEXT
);
INSERT INTO sync_state VALUES (0, 0, 0, NULL, NULL);

-- clock is that of the row's insertion or deletion. A version without its row is a tombstone.
-- fieldClocks is a JSON object with an entry for each field that was edited.
CREATE TABLE row_versions (
  tableName TEXT NOT NULL,
  id TEXT NOT NULL,
  recordId TEXT NOT NULL,
  clock INTEGER NOT NULL,
  fieldClocks TEXT NOT NULL,
  PRIMARY KEY (tableName, id)
) WITHOUT ROWID;
CREATE INDEX row_versions_by_record ON row_versions (recordId);

-- Records whose current revision is not known to be in the sync store.
CREATE TABLE pending_records (
  tableName TEXT NOT NULL,
  id TEXT NOT NULL,
  clock INTEGER NOT NULL,
  PRIMARY KEY (tableName, id)
) WITHOUT ROWID;
CREATE INDEX pending_records_by_clock ON pending_records (clock);

-- Blobs that may be in the sync store. Documents that share a file share its chunks.
CREATE TABLE sync_blobs (
  id TEXT NOT NULL,
  tableName TEXT NOT NULL,
  recordId TEXT NOT NULL,
  isChunk INTEGER NOT NULL,
  isCurrent INTEGER NOT NULL,
  PRIMARY KEY (id, recordId)
) WITHOUT ROWID;
CREATE INDEX sync_blobs_by_record ON sync_blobs (recordId);
CREATE INDEX sync_blobs_superseded ON sync_blobs (isChunk) WHERE NOT isCurrent;

-- Record blobs that were skipped because they, or a chunk that they name, failed authentication or validation.
CREATE TABLE damaged_blobs (id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE INDEX documents_unsynced ON documents (createdAt, syncState) WHERE syncState <> 'synced';

CREATE TRIGGER pending_records_insert AFTER INSERT ON pending_records ${MARK_DOCUMENT_PENDING};
CREATE TRIGGER pending_records_update AFTER UPDATE ON pending_records ${MARK_DOCUMENT_PENDING};
CREATE TRIGGER pending_records_delete AFTER DELETE ON pending_records
WHEN old.tableName = 'documents' AND (SELECT isEnabled FROM sync_state) BEGIN
  UPDATE documents SET syncState = 'synced' WHERE id = old.id;
END;
${Object.entries(REPLICATED_FIELDS).map(createTriggers).join('')}
`;
