/**
 * The library's tables. Each entry takes the database one version further. A released entry is
 * never edited: add the next one.
 */
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';
import { SONGS_DIRECTORY } from './directories';
import type { Stores } from './trash';

/** The error for deleting a song that an unfinished job is making a version of. */
export const PARENT_IN_USE = 'parentInUse';

const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE sources (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      text TEXT,
      mediaPath TEXT,
      ocrText TEXT,
      subject TEXT
    )`,
    `CREATE TABLE songs (
      id TEXT PRIMARY KEY,
      groupId TEXT NOT NULL,
      parentId TEXT REFERENCES songs ON DELETE SET NULL,
      versionKind TEXT NOT NULL,
      editedLine INTEGER,
      redoFromSec REAL,
      title TEXT NOT NULL,
      sortKey TEXT NOT NULL DEFAULT '',
      styleId TEXT NOT NULL,
      mood TEXT NOT NULL,
      language TEXT NOT NULL,
      key TEXT NOT NULL,
      tempo INTEGER NOT NULL,
      durationSec INTEGER NOT NULL,
      format TEXT NOT NULL,
      formatAnswer TEXT NOT NULL,
      quality TEXT NOT NULL,
      instrumental INTEGER NOT NULL,
      audioPath TEXT NOT NULL,
      audioCodec TEXT NOT NULL,
      coverPath TEXT NOT NULL,
      sourceId TEXT NOT NULL REFERENCES sources,
      hearted INTEGER NOT NULL,
      playCount INTEGER NOT NULL,
      createdAt INTEGER NOT NULL
    )`,
    'CREATE INDEX songsByDate ON songs (createdAt)',
    'CREATE INDEX songsByGroup ON songs (groupId)',
    'CREATE INDEX songsBySource ON songs (sourceId)',
    `CREATE TABLE scores (
      songId TEXT PRIMARY KEY REFERENCES songs ON DELETE CASCADE,
      score TEXT NOT NULL,
      master TEXT NOT NULL
    )`,
    `CREATE TABLE jobs (
      id TEXT PRIMARY KEY,
      songId TEXT NOT NULL,
      params TEXT NOT NULL,
      state TEXT NOT NULL,
      stage TEXT NOT NULL,
      progress REAL NOT NULL,
      error TEXT
    )`,
    `CREATE TRIGGER keepParentOfJob BEFORE DELETE ON songs WHEN EXISTS (
      SELECT 1 FROM jobs WHERE state NOT IN ('done', 'cancelled') AND params ->> 'parentId' = old.id
    ) BEGIN
      SELECT raise(ABORT, '${PARENT_IN_USE}');
    END`,
    'CREATE TABLE trash (path TEXT PRIMARY KEY)',
    `CREATE TABLE tags (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL UNIQUE
    )`,
    `CREATE TABLE songTags (
      songId TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
      tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
      PRIMARY KEY (songId, tagId)
    )`,
    'CREATE INDEX songTagsByTag ON songTags (tagId)',
    `CREATE TABLE playlists (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      smart INTEGER NOT NULL,
      rules TEXT NOT NULL
    )`,
    `CREATE TABLE playlistSongs (
      playlistId TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
      songId TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
      position INTEGER NOT NULL,
      PRIMARY KEY (playlistId, songId)
    )`,
    'CREATE INDEX playlistSongsBySong ON playlistSongs (songId)',
    `CREATE TABLE listens (
      songId TEXT NOT NULL REFERENCES songs ON DELETE CASCADE,
      at INTEGER NOT NULL,
      secondsPlayed INTEGER NOT NULL
    )`,
    'CREATE INDEX listensBySong ON listens (songId)',
    `CREATE TABLE signals (
      kind TEXT PRIMARY KEY,
      enabled INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    )`,
    `CREATE TABLE choices (
      field TEXT NOT NULL,
      value TEXT NOT NULL,
      count INTEGER NOT NULL,
      lastAt INTEGER NOT NULL,
      PRIMARY KEY (field, value)
    )`,
    `CREATE TABLE searchEntries (
      songId TEXT PRIMARY KEY REFERENCES songs ON DELETE CASCADE,
      heading TEXT NOT NULL,
      lyrics TEXT NOT NULL,
      embedding TEXT NOT NULL
    )`,
    `CREATE TRIGGER searchAfterRename AFTER UPDATE OF title ON songs BEGIN
      DELETE FROM searchEntries WHERE songId = new.id;
    END`,
  ],
];

async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.select<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

/** Throws if song files exist without a database, which `migrate` would silently replace with an empty one. */
export async function requireDatabase({
  database,
  files,
}: Stores): Promise<void> {
  if (
    (await readSchemaVersion(database)) === 0 &&
    (await files.list(SONGS_DIRECTORY)).length > 0
  ) {
    throw new Problem('generation.libraryMissing');
  }
}

export async function migrate(database: Database): Promise<void> {
  const version = await readSchemaVersion(database);
  if (version > MIGRATIONS.length) {
    throw new Problem('generation.newerLibrary');
  }
  if (version < MIGRATIONS.length) {
    const steps = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await database.write(steps.map((sql): Statement => [sql]));
  }
}
