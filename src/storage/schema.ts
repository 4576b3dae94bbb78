/**
 * The library's tables. Each entry takes the database one version further. A released entry is
 * never edited: add the next one.
 */
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';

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
      parentId TEXT,
      versionKind TEXT NOT NULL,
      editedLine INTEGER,
      title TEXT NOT NULL,
      styleId TEXT NOT NULL,
      mood TEXT NOT NULL,
      language TEXT NOT NULL,
      key TEXT NOT NULL,
      tempo INTEGER NOT NULL,
      durationSec INTEGER NOT NULL,
      format TEXT NOT NULL,
      formatAnswer TEXT NOT NULL,
      quality TEXT NOT NULL,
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
    'CREATE TABLE trash (path TEXT PRIMARY KEY)',
  ],
];

export async function migrate(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.select<{
    user_version: number;
  }>('PRAGMA user_version');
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
