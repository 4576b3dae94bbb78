/** The query behind every list of songs: the library or a playlist, narrowed by filters and a search, in some order. */
import type { Format } from '../music/score/proposal';
import type { SqlValue } from '../platform/database';
import type { Playlist } from './records';
import { signalIsOn } from './signals';

export const MOST_PLAYED_SONGS = 25;

export type Sort = 'date' | 'title' | 'plays';

export type Filters = {
  hearted: boolean;
  /** A song has any one of these. */
  formats: Format[];
  /** A song has every one of these. */
  tagIds: string[];
};

export type Listing = Partial<Filters> & {
  mostPlayed?: boolean;
  /** Only the songs that were put in this playlist, and in its order. */
  playlistId?: string;
  /** Only these songs, and in this order, as a search gives them. */
  among?: string[];
  /** For a list with no order of its own. */
  sort?: Sort;
};

export type Page = { offset: number; limit: number };

export function playlistListing({ id, smart, rules }: Playlist): Listing {
  return smart
    ? { ...rules, sort: rules.mostPlayed ? 'plays' : 'date' }
    : { playlistId: id };
}

/** A piece of SQL, with the values of its placeholders. */
type Clause = [sql: string, ...values: SqlValue[]];

const PLAYS = `CASE WHEN ${signalIsOn('listen')}
  THEN (SELECT sum(playCount) FROM songs AS version WHERE version.groupId = songs.groupId) END DESC`;

const MOST_PLAYED = `groupId IN (
  SELECT groupId FROM songs WHERE ${signalIsOn('listen')} AND playCount > 0
  GROUP BY groupId ORDER BY sum(playCount) DESC, max(rowid) DESC LIMIT ${MOST_PLAYED_SONGS})`;

const NEWEST = 'createdAt DESC, songs.rowid DESC';

const ORDERS: Record<Sort, string> = {
  date: NEWEST,
  title: `sortKey, ${NEWEST}`,
  plays: `${PLAYS}, ${NEWEST}`,
};

function conditions({
  playlistId,
  hearted,
  mostPlayed,
  formats = [],
  tagIds = [],
}: Listing): Clause {
  const all: Clause[] = tagIds.map(id => [
    'songs.id IN (SELECT songId FROM songTags WHERE tagId = ?)',
    id,
  ]);
  if (playlistId) {
    all.push(['playlistId = ?', playlistId]);
  }
  if (hearted) {
    all.push(['hearted']);
  }
  if (mostPlayed) {
    all.push([MOST_PLAYED]);
  }
  if (formats.length > 0) {
    all.push([`format IN (${formats.map(() => '?').join()})`, ...formats]);
  }
  return [
    all.map(([sql]) => sql).join(' AND ') || 'TRUE',
    ...all.flatMap(([, ...values]) => values),
  ];
}

/**
 * Selects each listed `songRowid`, with its `listIndex` if the listing is a playlist or a search.
 * A playlist selects the exact versions added to it. Other listings select one version for each
 * group: the best search match, or else the newest that passes the filters.
 */
function selectListedRows(listing: Listing): Clause {
  const { among, playlistId } = listing;
  const [where, ...values] = conditions(listing);
  const from = among
    ? 'json_each(?) AS result CROSS JOIN songs ON songs.id = result.value'
    : 'songs';
  const sql = playlistId
    ? `SELECT songs.rowid AS songRowid, ${among ? 'result.key' : 'position'} AS listIndex
        FROM ${from} JOIN playlistSongs ON songId = songs.id WHERE ${where}`
    : `SELECT ${among ? 'songs.rowid AS songRowid, min(result.key)' : 'max(songs.rowid) AS songRowid, NULL'} AS listIndex
        FROM ${from} WHERE ${where} GROUP BY groupId`;
  return [sql, ...(among ? [JSON.stringify(among)] : []), ...values];
}

/** Selects a page of songs, each with its `versionCount` and the listing's `total` row count. */
export function selectListing(
  listing: Listing,
  { offset, limit }: Page = { offset: 0, limit: -1 },
): Clause {
  const { sort = 'date' } = listing;
  const [listedRows, ...values] = selectListedRows(listing);
  return [
    `WITH listed AS MATERIALIZED (${listedRows})
    SELECT songs.*, (SELECT count(*) FROM listed) AS total,
      (SELECT count(*) FROM songs AS version WHERE version.groupId = songs.groupId) AS versionCount
    FROM listed CROSS JOIN songs ON songs.rowid = songRowid
    ORDER BY listIndex, ${ORDERS[sort]} LIMIT ? OFFSET ?`,
    ...values,
    limit,
    offset,
  ];
}
