/** A library's contents in a form that is equal across runs: without IDs, and with files as hashes. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { PHOTO_PATH } from './scenarios';

function hashFile(home: string, file: string) {
  const bytes = fs.readFileSync(path.join(home, file));
  return createHash('sha256').update(bytes).digest('hex');
}

function listFiles(home: string) {
  return fs
    .readdirSync(home, { recursive: true, encoding: 'utf8' })
    .filter(file => fs.statSync(path.join(home, file)).isFile())
    .sort();
}

/** The directories that belong to an unfinished job, an installed pack or a resumable download. */
function listOwnedDirectories({ jobs, packs }) {
  const jobDirectories = Object.values(jobs.store.getState().jobs)
    .filter(job => job.state !== 'done')
    .flatMap(({ id, songId }) => [
      `checkpoints/${id}/`,
      `songs/${songId}/`,
      `sources/${songId}/`,
    ]);
  const packDirectories = Object.values(packs.store.getState())
    .filter(pack => pack.state !== 'absent')
    .map(({ id, state }) =>
      state === 'installed' ? `packs/${id}/` : `downloads/${id}/`,
    );
  return [...jobDirectories, ...packDirectories];
}

/** Throws if a file that the database references is missing. */
export async function readLibraryState(home: string, services) {
  const { library, platform } = services;
  const { database } = platform;
  const referencedFiles = [PHOTO_PATH];
  const songs = [];
  for (const { id } of await database.select(
    'SELECT id FROM songs ORDER BY rowid',
  )) {
    const song = await library.getSong(id);
    const { mediaPath } = await library.getSource(song.sourceId);
    const files = [song.audioPath, song.coverPath, mediaPath].filter(Boolean);
    referencedFiles.push(...files);
    songs.push({
      title: song.title,
      versionKind: song.versionKind,
      audioCodec: song.audioCodec,
      fileHashes: files.map(file => hashFile(home, file)),
    });
  }

  const allFiles = listFiles(home);
  const ownedPrefixes = ['library.sqlite', ...listOwnedDirectories(services)];
  return {
    songs,
    databaseErrors: [
      ...(await database.select('PRAGMA foreign_key_check')),
      ...(await database.select(
        "SELECT * FROM pragma_integrity_check WHERE integrity_check != 'ok'",
      )),
    ],
    packHashes: allFiles
      .filter(file => file.startsWith('packs/'))
      .map(file => hashFile(home, file)),
    orphanFiles: allFiles.filter(
      file =>
        !referencedFiles.includes(file) &&
        !ownedPrefixes.some(prefix => file.startsWith(prefix)),
    ),
  };
}
