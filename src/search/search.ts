/** Finds songs by the words of their title, style and lyrics, and by what they mean. */
import pLimit from 'p-limit';
import { styleName } from '../library/styleName';
import { runInSlices } from '../music/work';
import type { Engine } from '../platform/engine';
import type {
  SearchEntries,
  SearchEntry,
  Unentered,
} from '../storage/searchEntries';
import { typedWords } from '../writing/words';
import { fold } from './fold';
import { nearest, packEmbedding } from './meaning';

export const MAX_QUERY_LENGTH = 200;

/** Song ids, best first. No song is in both lists. */
export type Found = { byWords: string[]; byMeaning: string[] };

export interface Search {
  find(query: string): Promise<Found>;
  /** Enters the songs that are new or renamed. `find` does this too, so it only saves time. */
  catchUp(): Promise<void>;
}

/** "Hip-hop" and "don't" are also found as "hiphop" and "dont". */
function findable(text: string): string {
  const joined = text.match(/[a-zà-ÿ]+(?:[-'’&][a-zà-ÿ]+)+/gi) ?? [];
  return [fold(text), ...joined.map(word => fold(word).replace(/ /g, ''))]
    .map(words => ` ${words}`)
    .join('');
}

/** A term matches from the start of a word, so a half-typed one is found too. */
function termsOf(query: string): string[] {
  return typedWords(query)
    .map(fold)
    .filter(Boolean)
    .map(term => ` ${term}`);
}

export function openSearch(entries: SearchEntries, engine: Engine): Search {
  const inTurn = pLimit(1);

  async function describe({
    title,
    styleId,
    score,
  }: Unentered): Promise<SearchEntry> {
    const lines = score.sections.flatMap(section => section.lines);
    const lyrics = [...new Set(lines.map(({ text }) => text))].join('\n');
    return {
      heading: findable(`${title} ${styleName(styleId)}`),
      lyrics: findable(lyrics),
      embedding: packEmbedding(await engine.embed(fold(`${title} ${lyrics}`))),
    };
  }

  const catchUp = (): Promise<void> =>
    inTurn(async () => {
      for (const songId of await entries.missing()) {
        await entries.enter(songId, describe);
      }
    });

  return {
    catchUp,
    async find(typed) {
      const query = typed.slice(0, MAX_QUERY_LENGTH);
      const terms = termsOf(query);
      if (terms.length === 0) {
        return { byWords: [], byMeaning: [] };
      }
      await catchUp();
      const [byWords, meaning, songs] = await Promise.all([
        entries.holding(terms),
        engine.embed(fold(query)),
        entries.embeddings(),
      ]);
      const found = new Set(byWords);
      const others = songs.filter(({ songId }) => !found.has(songId));
      return {
        byWords,
        byMeaning: await runInSlices(nearest(meaning, others)),
      };
    },
  };
}
