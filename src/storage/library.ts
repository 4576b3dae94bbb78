/** The repository of songs. */
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';
import { selectListing } from './listing';
import type { Listing, Page } from './listing';
import { checkedName, sortKey } from './names';
import type { ListedSong, Song, Source, WholeSong } from './records';
import { insert, update } from './sql';

/** Part of a list, and the length of the whole. */
export type SongPage = { songs: ListedSong[]; total: number };

export interface Library {
  /** With no listing: one for each group, newest first. */
  listSongs(listing?: Listing): Promise<ListedSong[]>;
  listPage(listing: Listing, page: Page): Promise<SongPage>;
  /** Oldest first. */
  listVersions(groupId: string): Promise<Song[]>;
  getSource(id: string): Promise<Source>;
  getSong(id: string): Promise<WholeSong>;
  setHearted(id: string, hearted: boolean): Promise<void>;
  /** Renames every version. */
  rename(groupId: string, title: string): Promise<void>;
}

type Flag = 'hearted' | 'instrumental';
export type SongRow = Omit<Song, Flag> & Record<Flag, number>;

export function toSong<Row extends SongRow>(
  row: Row,
): Omit<Row, Flag> & Pick<Song, Flag> {
  return {
    ...row,
    hearted: row.hearted === 1,
    instrumental: row.instrumental === 1,
  };
}

export function insertSong({ score, master, ...song }: WholeSong): Statement[] {
  return [
    insert('songs', {
      ...song,
      hearted: song.hearted ? 1 : 0,
      instrumental: song.instrumental ? 1 : 0,
      sortKey: sortKey(song.title),
    }),
    insert('scores', {
      songId: song.id,
      score: JSON.stringify(score),
      master: JSON.stringify(master),
    }),
  ];
}

/** Exports and later versions take their title from the Score. */
function retitleScores(groupId: string): Statement {
  return [
    `UPDATE scores SET score = json_set(score, '$.title', title)
    FROM songs WHERE songId = id AND groupId = ? AND score ->> 'title' != title`,
    [groupId],
  ];
}

/** Gives a new version its parent's title and tags, which may have changed while it was being made. */
export function joinGroup({ id, parentId, groupId }: Song): Statement[] {
  return [
    [
      `UPDATE songs SET title = parent.title, sortKey = parent.sortKey
      FROM songs AS parent WHERE songs.id = ? AND parent.id = ?`,
      [id, parentId],
    ],
    retitleScores(groupId),
    [
      'INSERT INTO songTags SELECT ?, tagId FROM songTags WHERE songId = ?',
      [id, parentId],
    ],
  ];
}

export function openLibrary(database: Database): Library {
  async function listPage(listing: Listing, page?: Page): Promise<SongPage> {
    const [sql, ...values] = selectListing(listing, page);
    const rows = await database.select<
      SongRow & { versionCount: number; total: number }
    >(sql, values);
    return { songs: rows.map(toSong), total: rows[0]?.total ?? 0 };
  }

  return {
    listPage,
    listSongs: async (listing = {}) => (await listPage(listing)).songs,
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
    async rename(groupId, typed) {
      const title = checkedName('song', typed);
      await database.write([
        [
          'UPDATE songs SET title = ?, sortKey = ? WHERE groupId = ?',
          [title, sortKey(title), groupId],
        ],
        retitleScores(groupId),
      ]);
    },
  };
}
