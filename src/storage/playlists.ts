/** The repository of playlists. `listing.ts` works out what a smart one holds. */
import pLimit from 'p-limit';
import type { Database, Statement } from '../platform/database';
import { Problem } from '../problem';
import { toSong, type SongRow } from './library';
import { checkedName, isSameName } from './names';
import type { Playlist, Song } from './records';

export interface Playlists {
  /** Oldest first. */
  list(): Promise<Playlist[]>;
  /** The songs that were put in a playlist, in its order. */
  chosenSongs(id: string): Promise<Song[]>;
  idsHolding(songId: string): Promise<string[]>;
  /** Adds the playlist, or replaces the one with its id. Throws a `Problem` for a name that won't do. */
  save(playlist: Playlist, songIds: string[]): Promise<void>;
  /** Its songs stay in the library. */
  remove(id: string): Promise<void>;
  /** At the end, unless it is there already. */
  addSong(id: string, songId: string): Promise<void>;
  removeSong(id: string, songId: string): Promise<void>;
}

type PlaylistRow = { id: string; name: string; smart: number; rules: string };

/** A song that has been deleted meanwhile is passed over. */
function append(id: string, songIds: string[]): Statement {
  return [
    `INSERT OR IGNORE INTO playlistSongs
    SELECT ?, songs.id, chosen.key + (SELECT ifnull(max(position), -1) + 1 FROM playlistSongs WHERE playlistId = ?)
    FROM json_each(?) AS chosen JOIN songs ON songs.id = chosen.value`,
    [id, id, JSON.stringify(songIds)],
  ];
}

export function openPlaylists(database: Database): Playlists {
  const inTurn = pLimit(1);

  async function list(): Promise<Playlist[]> {
    const rows = await database.select<PlaylistRow>(
      'SELECT * FROM playlists ORDER BY rowid',
    );
    return rows.map(row => ({
      ...row,
      smart: row.smart === 1,
      rules: JSON.parse(row.rules),
    }));
  }

  async function save(playlist: Playlist, songIds: string[]): Promise<void> {
    const { id, smart, rules } = playlist;
    const name = checkedName('playlist', playlist.name);
    const others = (await list()).filter(other => other.id !== id);
    if (others.some(other => isSameName(other.name, name))) {
      throw new Problem('playlists.nameTaken', { name });
    }
    await database.write([
      [
        `INSERT INTO playlists VALUES (?, ?, ?, ?) ON CONFLICT (id)
        DO UPDATE SET name = excluded.name, smart = excluded.smart, rules = excluded.rules`,
        [id, name, Number(smart), JSON.stringify(rules)],
      ],
      ['DELETE FROM playlistSongs WHERE playlistId = ?', [id]],
      append(id, songIds),
    ]);
  }

  return {
    list,
    chosenSongs: async id =>
      (
        await database.select<SongRow>(
          'SELECT songs.* FROM playlistSongs JOIN songs ON id = songId WHERE playlistId = ? ORDER BY position',
          [id],
        )
      ).map(toSong),
    idsHolding: async songId =>
      (
        await database.select<{ playlistId: string }>(
          'SELECT playlistId FROM playlistSongs WHERE songId = ?',
          [songId],
        )
      ).map(({ playlistId }) => playlistId),
    save: (playlist, songIds) => inTurn(save, playlist, songIds),
    remove: id =>
      database.write([['DELETE FROM playlists WHERE id = ?', [id]]]),
    addSong: (id, songId) => database.write([append(id, [songId])]),
    removeSong: (id, songId) =>
      database.write([
        [
          'DELETE FROM playlistSongs WHERE playlistId = ? AND songId = ?',
          [id, songId],
        ],
      ]),
  };
}
