/** The library's repositories on real SQLite and files. Each file holds only its own path, since nothing here plays it. */
import { openDatabase } from '../desktop/database';
import { openFiles } from '../desktop/files';
import {
  getSongDirectory,
  getSourceDirectory,
} from '../src/storage/directories';
import { openJobRecords } from '../src/storage/jobRecords';
import { openLibrary } from '../src/storage/library';
import { openPlaylists } from '../src/storage/playlists';
import { migrate } from '../src/storage/schema';
import { openTags } from '../src/storage/tags';
import { newFolder } from './folders';

const PLAIN = {
  versionKind: 'original',
  styleId: 'folk',
  mood: 'warm',
  language: 'en',
  key: 'G major',
  tempo: 108,
  durationSec: 24,
  format: 'full',
  formatAnswer: '',
  quality: 'light',
  audioCodec: 'flac',
  playCount: 0,
  master: {},
};

export function aPlaylist(changes = {}) {
  const rules = { hearted: true, mostPlayed: false };
  return { id: 'list', name: 'Evening', smart: false, rules, ...changes };
}

export async function openShelves() {
  const home = newFolder();
  const stores = { database: openDatabase(home), files: openFiles(home) };
  await migrate(stores.database);
  const library = openLibrary(stores.database);
  const records = openJobRecords(stores);
  let clock = 0;

  async function write(folder, name) {
    await stores.files.makeFolder(folder);
    await stores.files.writeText(`${folder}/${name}`, `${folder}/${name}`);
    return `${folder}/${name}`;
  }

  /** Starts the job for a song, or for a version of a `parent`. */
  async function begin(
    id,
    { parent, title = parent?.title ?? id, ...changes } = {},
  ) {
    const order = parent
      ? { parentId: parent.id }
      : {
          source: {
            kind: 'photo',
            mediaPath: await write(getSourceDirectory(id), 'photo.jpg'),
          },
        };
    const job = {
      id,
      songId: id,
      order,
      state: 'running',
      stage: 'mixing',
      progress: 0,
    };
    await records.add(job);
    const song = {
      ...PLAIN,
      id,
      title,
      score: { title },
      parentId: parent?.id ?? null,
      groupId: parent?.groupId ?? id,
      sourceId: parent?.sourceId ?? id,
      audioPath: await write(getSongDirectory(id), 'song.flac'),
      coverPath: await write(getSongDirectory(id), 'cover.jpg'),
      createdAt: ++clock,
      ...changes,
    };
    return {
      finish: () => records.finish(job, song).then(() => song),
      cancel: () => records.cancel(job),
    };
  }

  return {
    home,
    stores,
    library,
    tags: openTags(stores.database),
    playlists: openPlaylists(stores.database),
    begin,
    add: async (id, changes?) => (await begin(id, changes)).finish(),
    ids: async (listing?) =>
      (await library.listSongs(listing)).map(({ id }) => id),
  };
}
