/** Finds songs by the words of their title, style and lyrics, and by embedding similarity. */
import pLimit from 'p-limit';
import { styleName } from '../library/styleName';
import { runInSlices } from '../music/work';
import type { Engine } from '../platform/engine';
import type {
  IndexableSong,
  SearchEntries,
  SearchEntry,
} from '../storage/searchEntries';
import { typedWords } from '../writing/words';
import { fold } from './fold';
import { findNearestSongs, packEmbedding, unpackEmbedding } from './meaning';
import type { SongVector } from './meaning';

export const MAX_QUERY_LENGTH = 200;

/** Song ids, best match first. No song is in both lists. */
export type SearchResults = { byWords: string[]; byMeaning: string[] };

export interface Search {
  find(query: string): Promise<SearchResults>;
  /** Indexes new and renamed songs. `find` also does this, so calling it only shortens the next search. */
  updateIndex(): Promise<void>;
}

/** Folds `text` and appends each compound without its punctuation, so "hiphop" matches "Hip-hop". */
function buildIndexText(text: string): string {
  const compounds = text.match(/[a-zà-ÿ]+(?:[-'’&][a-zà-ÿ]+)+/gi) ?? [];
  return [fold(text), ...compounds.map(word => fold(word).replace(/ /g, ''))]
    .map(words => ` ${words}`)
    .join('');
}

/** The leading space makes each term a prefix match on a word. */
function parseTerms(query: string): string[] {
  return typedWords(query)
    .map(fold)
    .filter(Boolean)
    .map(term => ` ${term}`);
}

export function openSearch(entries: SearchEntries, engine: Engine): Search {
  const runSerially = pLimit(1);
  let cachedVectors: SongVector[] = [];

  async function buildEntry({
    title,
    styleId,
    score,
  }: IndexableSong): Promise<SearchEntry> {
    const lines = score.sections.flatMap(section => section.lines);
    const lyrics = [...new Set(lines.map(({ text }) => text))].join('\n');
    return {
      heading: buildIndexText(`${title} ${styleName(styleId)}`),
      lyrics: buildIndexText(lyrics),
      embedding: packEmbedding(await engine.embed(fold(`${title} ${lyrics}`))),
    };
  }

  const updateIndex = (): Promise<void> =>
    runSerially(async () => {
      // An insert or rename leaves a song without an entry; a deletion leaves the cache too long.
      const { songCount, entryCount } = await entries.countRows();
      if (entryCount === songCount && entryCount === cachedVectors.length) {
        return;
      }
      cachedVectors = [];
      for (const songId of await entries.listUnindexedIds()) {
        await entries.indexSong(songId, buildEntry);
      }
      cachedVectors = (await entries.listEmbeddings()).map(unpackEmbedding);
    });

  return {
    updateIndex,
    async find(input) {
      const query = input.slice(0, MAX_QUERY_LENGTH).trim();
      const terms = parseTerms(query);
      if (terms.length === 0) {
        // The index has no punctuation or emoji, but a title may consist of nothing else.
        const byWords = query ? await entries.findByTitle(query) : [];
        return { byWords, byMeaning: [] };
      }
      await updateIndex();
      const vectors = cachedVectors;
      const [byWords, queryVector] = await Promise.all([
        entries.findByTerms(terms),
        engine.embed(fold(query)),
      ]);
      const matchedIds = new Set(byWords);
      const candidates = vectors.filter(
        ({ songId }) => !matchedIds.has(songId),
      );
      return {
        byWords,
        byMeaning: await runInSlices(findNearestSongs(queryVector, candidates)),
      };
    },
  };
}
