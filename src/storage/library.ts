/** The repository of songs. */
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';
import type { Song, WholeSong } from './records';
import { insert, update } from './sql';

export interface Library {
  /** Newest first. */
  listSongs(): Promise<Song[]>;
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
        await database.select<SongRow>(
          'SELECT * FROM songs ORDER BY createdAt DESC',
        )
      ).map(toSong);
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
