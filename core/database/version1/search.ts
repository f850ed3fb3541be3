import { SPELLING_REPLACEMENTS } from '@/core/search/spelling';

const COLUMNS = ['title', 'sender', 'tags', 'notes', 'ocrText'];
const COLUMN_LIST = COLUMNS.join(', ');
const TOKENIZER = `tokenize = 'unicode61 remove_diacritics 2'`;

const NEW_TERM_SPELLING = SPELLING_REPLACEMENTS.reduce(
  (expression, [target, replacement]) => `replace(${expression}, '${target}', '${replacement}')`,
  'new.term',
);

function listValues(row: 'old' | 'new'): string {
  return COLUMNS.map((column) => `${row}.${column}`).join(', ');
}

/** Runs `statements` while `search_buffer_terms` lists the distinct terms of `row`. */
function withBufferedTerms(row: 'old' | 'new', statements: string): string {
  return `
  INSERT INTO search_buffer (rowid, ${COLUMN_LIST}) VALUES (1, ${listValues(row)});
  ${statements}
  INSERT INTO search_buffer (search_buffer) VALUES ('delete-all');`;
}

const INDEX_NEW_ROW = `
  INSERT INTO document_search (rowid, ${COLUMN_LIST}) VALUES (new.rowNumber, ${listValues('new')});
  ${withBufferedTerms(
    'new',
    `INSERT INTO search_terms (term, documentCount) SELECT term, 1 FROM search_buffer_terms WHERE true
     ON CONFLICT (term) DO UPDATE SET documentCount = documentCount + 1;`,
  )}`;

const UNINDEX_OLD_ROW = `
  INSERT INTO document_search (document_search, rowid, ${COLUMN_LIST})
  VALUES ('delete', old.rowNumber, ${listValues('old')});
  ${withBufferedTerms(
    'old',
    `UPDATE search_terms SET documentCount = documentCount - 1 WHERE term IN (SELECT term FROM search_buffer_terms);
     DELETE FROM search_terms WHERE documentCount = 0 AND term IN (SELECT term FROM search_buffer_terms);`,
  )}`;

export const SEARCH_SCHEMA = `
CREATE VIRTUAL TABLE document_search USING fts5 (
  ${COLUMN_LIST}, content = documents, content_rowid = rowNumber, columnsize = 0, prefix = '1 2', ${TOKENIZER}
);

-- The vocabulary of document_search. An fts5vocab table would read every posting to list it.
CREATE TABLE search_terms (
  id INTEGER PRIMARY KEY,
  term TEXT NOT NULL UNIQUE,
  documentCount INTEGER NOT NULL
);

-- Each term's spelling between two spaces, indexed for GLOB. The rowid is search_terms.id.
CREATE VIRTUAL TABLE search_spellings USING fts5 (
  spelling, detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1'
);

-- Without secure-delete, a deleted term stays in the index pages until they are merged.
INSERT INTO document_search (document_search, rank) VALUES ('secure-delete', 1);
INSERT INTO search_spellings (search_spellings, rank) VALUES ('secure-delete', 1);

-- Tokenizes one document inside a trigger, and is empty otherwise.
CREATE VIRTUAL TABLE search_buffer USING fts5 (
  ${COLUMN_LIST}, content = '', detail = none, columnsize = 0, ${TOKENIZER}
);
CREATE VIRTUAL TABLE search_buffer_terms USING fts5vocab (search_buffer, row);

CREATE TRIGGER search_terms_insert AFTER INSERT ON search_terms BEGIN
  INSERT INTO search_spellings (rowid, spelling) VALUES (new.id, ' ' || ${NEW_TERM_SPELLING} || ' ');
END;
CREATE TRIGGER search_terms_delete AFTER DELETE ON search_terms BEGIN
  DELETE FROM search_spellings WHERE rowid = old.id;
END;

CREATE TRIGGER documents_search_insert AFTER INSERT ON documents BEGIN ${INDEX_NEW_ROW}
END;
CREATE TRIGGER documents_search_delete AFTER DELETE ON documents BEGIN ${UNINDEX_OLD_ROW}
END;
CREATE TRIGGER documents_search_update AFTER UPDATE OF ${COLUMN_LIST} ON documents
WHEN (${listValues('old')}) IS NOT (${listValues('new')}) BEGIN ${UNINDEX_OLD_ROW} ${INDEX_NEW_ROW}
END;

-- Covers the filters, the order and the totals, so that a search reads only the rows that it shows.
CREATE INDEX documents_for_search
ON documents (rowNumber, type, senderKey, sortDate, colourTag, binderId, amountMinor, currency);
CREATE INDEX documents_by_currency ON documents (currency);
`;
