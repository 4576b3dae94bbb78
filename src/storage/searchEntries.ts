/** What search knows of each song. An entry is derived from its song, and goes with a rename. */
import type { Database } from '../platform/database';
import type { Score } from '../music/score/score';
import type { Song } from './records';

/** `heading` and `lyrics` are folded words, each after a space. */
export type SearchEntry = {
  heading: string;
  lyrics: string;
  embedding: string;
};

export type Unentered = Pick<Song, 'id' | 'title' | 'styleId'> & {
  score: Score;
};

export interface SearchEntries {
  /** The ids of the songs that have no entry. */
  missing(): Promise<string[]>;
  /** Does nothing if the song is deleted or renamed meanwhile. */
  enter(
    songId: string,
    describe: (song: Unentered) => Promise<SearchEntry>,
  ): Promise<void>;
  /** The songs that hold every term: first those with more of them in their heading, then the newest. */
  holding(terms: string[]): Promise<string[]>;
  /** Newest first. */
  embeddings(): Promise<{ songId: string; embedding: string }[]>;
}

export function openSearchEntries(database: Database): SearchEntries {
  const ids = async (sql: string, values?: string[]): Promise<string[]> =>
    (await database.select<{ id: string }>(sql, values)).map(({ id }) => id);
  return {
    missing: () =>
      ids('SELECT id FROM songs EXCEPT SELECT songId FROM searchEntries'),
    async enter(songId, describe) {
      const [song] = await database.select<
        Omit<Unentered, 'score'> & { score: string }
      >(
        'SELECT id, title, styleId, score FROM songs JOIN scores ON songId = id WHERE id = ?',
        [songId],
      );
      if (song) {
        const { heading, lyrics, embedding } = await describe({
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
    holding: terms =>
      ids(
        `SELECT id FROM searchEntries JOIN songs ON id = songId
        WHERE ${terms.map(() => 'instr(heading || lyrics, ?)').join(' AND ')}
        ORDER BY ${terms.map(() => '(instr(heading, ?) > 0)').join(' + ')} DESC, createdAt DESC`,
        [...terms, ...terms],
      ),
    embeddings: () =>
      database.select(
        'SELECT songId, embedding FROM searchEntries JOIN songs ON id = songId ORDER BY createdAt DESC',
      ),
  };
}
