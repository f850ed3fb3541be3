import { UserFacingError } from '@/core/errors';
import type { Database } from './Database';
import { BINDER_SCHEMA } from './version1/binders';
import { DEADLINE_SCHEMA } from './version1/deadlines';
import { DOCUMENT_SCHEMA } from './version1/documents';
import { EXPORT_SCHEMA } from './version1/exports';
import { FILE_SCHEMA } from './version1/files';
import { SEARCH_SCHEMA } from './version1/search';
import { SETTINGS_SCHEMA } from './version1/settings';
import { SYNC_SCHEMA } from './version1/sync';

/** Entry `n` migrates `user_version` `n` to `n + 1`. A released entry is never edited. */
const MIGRATIONS = [
  [
    BINDER_SCHEMA,
    DOCUMENT_SCHEMA,
    FILE_SCHEMA,
    DEADLINE_SCHEMA,
    SEARCH_SCHEMA,
    EXPORT_SCHEMA,
    SETTINGS_SCHEMA,
    SYNC_SCHEMA,
  ].join(''),
];

/** Throws, without writing, if the database has a newer schema version than this release. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UserFacingError(
      `Schema version ${version} is newer than the supported version ${MIGRATIONS.length}`,
      'Your documents were saved by a newer version of Duefolio. Update the app to open them. Nothing was changed.',
    );
  }
  await database.query('PRAGMA journal_mode = WAL');
  await database.query('PRAGMA foreign_keys = ON');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.writeSilently((transaction) =>
      transaction.execute(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
