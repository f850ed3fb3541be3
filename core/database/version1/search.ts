export const SEARCH_SCHEMA = `
CREATE VIRTUAL TABLE document_search USING fts5 (
  title, sender, tags, notes, ocrText,
  content = documents, content_rowid = rowNumber, tokenize = 'unicode61 remove_diacritics 2'
);

CREATE TRIGGER documents_search_insert AFTER INSERT ON documents BEGIN
  INSERT INTO document_search (rowid, title, sender, tags, notes, ocrText)
  VALUES (new.rowNumber, new.title, new.sender, new.tags, new.notes, new.ocrText);
END;
CREATE TRIGGER documents_search_delete AFTER DELETE ON documents BEGIN
  INSERT INTO document_search (document_search, rowid, title, sender, tags, notes, ocrText)
  VALUES ('delete', old.rowNumber, old.title, old.sender, old.tags, old.notes, old.ocrText);
END;
CREATE TRIGGER documents_search_update AFTER UPDATE OF title, sender, tags, notes, ocrText ON documents BEGIN
  INSERT INTO document_search (document_search, rowid, title, sender, tags, notes, ocrText)
  VALUES ('delete', old.rowNumber, old.title, old.sender, old.tags, old.notes, old.ocrText);
  INSERT INTO document_search (rowid, title, sender, tags, notes, ocrText)
  VALUES (new.rowNumber, new.title, new.sender, new.tags, new.notes, new.ocrText);
END;
`;
