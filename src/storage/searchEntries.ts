/** The search index: one entry for each song, derived from it. A trigger deletes the entry on a rename. */
import type { Database } from '../platform/database';
import type { Score } from '../music/score/score';
import type { Song } from './records';

/** `heading` and `lyrics` are folded words, each preceded by a space. */
export type SearchEntry = {
  heading: string;
  lyrics: string;
  embedding: string;
};

export type IndexableSong = Pick<Song, 'id' | 'title' | 'styleId'> & {
  score: Score;
};

export type SongEmbedding = {
  songId: string;
  groupId: string;
  embedding: string;
};

type RowCounts = { songCount: number; entryCount: number };

export interface SearchEntries {
  countRows(): Promise<RowCounts>;
  listUnindexedIds(): Promise<string[]>;
  /** Writes nothing if the song is deleted or renamed while `buildEntry` runs. */
  indexSong(
    songId: string,
    buildEntry: (song: IndexableSong) => Promise<SearchEntry>,
  ): Promise<void>;
  /** Ids of the songs that contain every term, by the count of terms in `heading` and then newest first. */
  findByTerms(terms: string[]): Promise<string[]>;
  /** Ids of the songs whose title contains `substring` exactly, newest first. */
  findByTitle(substring: string): Promise<string[]>;
  /** Newest first. */
  listEmbeddings(): Promise<SongEmbedding[]>;
}

export function openSearchEntries(database: Database): SearchEntries {
  const selectIds = async (sql: string, values?: string[]): Promise<string[]> =>
    (await database.select<{ id: string }>(sql, values)).map(({ id }) => id);
  return {
    async countRows() {
      const [counts] = await database.select<RowCounts>(
        'SELECT (SELECT count(*) FROM songs) AS songCount, (SELECT count(*) FROM searchEntries) AS entryCount',
      );
      return counts;
    },
    listUnindexedIds: () =>
      selectIds('SELECT id FROM songs EXCEPT SELECT songId FROM searchEntries'),
    async indexSong(songId, buildEntry) {
      const [song] = await database.select<
        Omit<IndexableSong, 'score'> & { score: string }
      >(
        'SELECT id, title, styleId, score FROM songs JOIN scores ON songId = id WHERE id = ?',
        [songId],
      );
      if (song) {
        const { heading, lyrics, embedding } = await buildEntry({
          ...song,
          score: JSON.parse(song.score),
        });
        await database.write([
          [
            'INSERT OR REPLACE INTO searchEntries SELECT id, ?, ?, ? FROM songs WHERE id = ? AND title = ?',
            [heading, lyrics, embedding, songId, song.title],
          ],
        ]);
      }
    },
    findByTerms: terms =>
      selectIds(
        `SELECT id FROM searchEntries JOIN songs ON id = songId
        WHERE ${terms.map(() => 'instr(heading || lyrics, ?)').join(' AND ')}
        ORDER BY ${terms.map(() => '(instr(heading, ?) > 0)').join(' + ')} DESC, createdAt DESC`,
        [...terms, ...terms],
      ),
    findByTitle: substring =>
      selectIds(
        'SELECT id FROM songs WHERE instr(title, ?) ORDER BY createdAt DESC',
        [substring],
      ),
    listEmbeddings: () =>
      database.select(
        'SELECT songId, groupId, embedding FROM searchEntries JOIN songs ON id = songId ORDER BY createdAt DESC',
      ),
  };
}
