/** The repository of songs. */
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';
import type { ListedSong, Song, Source, WholeSong } from './records';
import { insert, update } from './sql';

export interface Library {
  /** One for each group, newest first. */
  listSongs(): Promise<ListedSong[]>;
  /** Oldest first. */
  listVersions(groupId: string): Promise<Song[]>;
  getSource(id: string): Promise<Source>;
  getSong(id: string): Promise<WholeSong>;
  setHearted(id: string, hearted: boolean): Promise<void>;
}

type SongRow = Omit<Song, 'hearted'> & { hearted: number };

function toSong(row: SongRow): Song {
  return { ...row, hearted: row.hearted === 1 };
}

export function insertSong({ score, master, ...song }: WholeSong): Statement[] {
  return [
    insert('songs', { ...song, hearted: Number(song.hearted) }),
    insert('scores', {
      songId: song.id,
      score: JSON.stringify(score),
      master: JSON.stringify(master),
    }),
  ];
}

export function openLibrary(database: Database): Library {
  return {
    async listSongs() {
      return (
        await database.select<SongRow & { versionCount: number }>(
          `SELECT songs.*, versionCount FROM songs JOIN (
            SELECT max(rowid) AS newest, count(*) AS versionCount FROM songs GROUP BY groupId
          ) ON songs.rowid = newest ORDER BY createdAt DESC`,
        )
      ).map(row => ({ ...row, ...toSong(row) }));
    },
    async listVersions(groupId) {
      return (
        await database.select<SongRow>(
          'SELECT * FROM songs WHERE groupId = ? ORDER BY rowid',
          [groupId],
        )
      ).map(toSong);
    },
    async getSource(id) {
      const [source] = await database.select<Source>(
        'SELECT * FROM sources WHERE id = ?',
        [id],
      );
      if (!source) {
        throw new Problem('generation.songGone');
      }
      return source;
    },
    async getSong(id) {
      const [row] = await database.select<
        SongRow & { score: string; master: string }
      >(
        'SELECT songs.*, score, master FROM songs JOIN scores ON songId = id WHERE id = ?',
        [id],
      );
      if (!row) {
        throw new Problem('generation.songGone');
      }
      return {
        ...toSong(row),
        score: JSON.parse(row.score),
        master: JSON.parse(row.master),
      };
    },
    setHearted: (id, hearted) =>
      database.write([update('songs', id, { hearted: Number(hearted) })]),
  };
}
