export const FILE_SCHEMA = `
CREATE TABLE draft_files (
  draftId TEXT NOT NULL REFERENCES drafts (id) ON DELETE CASCADE,
  path TEXT NOT NULL,
  PRIMARY KEY (draftId, path)
);
CREATE INDEX draft_files_by_path ON draft_files (path);
CREATE INDEX pages_by_file ON pages (filePath);
CREATE INDEX pages_by_thumbnail ON pages (thumbnailPath);

-- Attachments that may have no reference, so that garbage collection never lists the whole directory.
-- isReleased is 0 from the start of a write until a row references the file, and 1 once a reference is removed.
CREATE TABLE orphan_candidates (
  path TEXT PRIMARY KEY,
  isReleased INTEGER NOT NULL
);

CREATE TRIGGER pages_reference_files AFTER INSERT ON pages BEGIN
  DELETE FROM orphan_candidates WHERE path IN (new.filePath, new.thumbnailPath);
END;
CREATE TRIGGER draft_files_reference AFTER INSERT ON draft_files BEGIN
  DELETE FROM orphan_candidates WHERE path = new.path;
END;
CREATE TRIGGER pages_release_files AFTER DELETE ON pages BEGIN
  INSERT INTO orphan_candidates VALUES (old.filePath, 1), (old.thumbnailPath, 1) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER pages_replace_files AFTER UPDATE OF filePath, thumbnailPath ON pages BEGIN
  INSERT INTO orphan_candidates VALUES (old.filePath, 1), (old.thumbnailPath, 1) ON CONFLICT DO NOTHING;
  DELETE FROM orphan_candidates WHERE path IN (new.filePath, new.thumbnailPath);
END;
CREATE TRIGGER draft_files_release AFTER DELETE ON draft_files BEGIN
  INSERT INTO orphan_candidates VALUES (old.path, 1) ON CONFLICT DO NOTHING;
END;
`;
