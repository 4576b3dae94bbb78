/** Words for a tune that the user brought, with no language model: their own sentence broken to fit, or "la". */
import { allot, LONG_LINE } from '../music/composer/given/allot';
import { cutTune } from '../music/composer/given/cut';
import { breathCost, cuesOf } from '../music/composer/phrases';
import type { Pronouncer } from '../music/lyrics/pronouncer';
import { countSyllables } from '../music/lyrics/rhyme';
import { LENGTHS } from '../music/score/limits';
import type { Tune } from '../music/score/tune';
import type { Brief } from './brief';
import { sungWords } from './lines';

const COSTS = { perSquaredSpareNote: 0.12, secondPhrase: 4, atLineEnd: -1.5 };
/** The intro and the ending take the rest of a song. */
const SUNG_SHARE = 0.6;

/** "La" on each note, a line to a phrase, for as much of the tune as the song has time for. */
function vocalise(
  tune: Tune,
  { format, durationSec }: Pick<Brief, 'format' | 'durationSec'>,
): string[] {
  const seconds = SUNG_SHARE * (durationSec || LENGTHS[format].max);
  return cutTune(tune)
    .filter(
      (notes, index) =>
        index === 0 || (notes.at(-1)!.beat * 60) / tune.tempo <= seconds,
    )
    .map(notes => `La${' la'.repeat(notes.length - 1)}`);
}

/** Breaks a short text again, into lines that fill the tune's phrases in order. No word changes. */
function breakToTune(
  written: string,
  tune: Tune,
  pronouncer: Pronouncer,
): string[] {
  const text = written.replace(/\n/g, ' ');
  const words = sungWords({ pronouncer }, text);
  const cues = cuesOf({ text, words, featured: -1 });
  const { shares } = allot(
    cutTune(tune),
    0,
    cues.map(() => undefined),
  );
  /** Punctuation stays with the word before it, unless a space comes first. */
  const startOf = (cue: number): number => {
    if (cue === 0 || cue === cues.length) {
      return cue && text.length;
    }
    const { from } = cues[cue].word;
    const space = text.lastIndexOf(' ', from);
    return space >= cues[cue - 1].word.to ? space : from;
  };
  const costOfBreak = (cue: number): number =>
    cue === cues.length
      ? 0
      : breathCost(cues[cue - 1], cues[cue]) +
        (written[startOf(cue)] === '\n' ? COSTS.atLineEnd : 0);

  // best[n] is the cheapest way to set the first n syllables: its lines, and the phrases that they take.
  const best = [{ cost: 0, lines: [] as string[], taken: 0 }];
  cues.forEach(({ endsWord, word }, index) => {
    const to = index + 1;
    const longest = Math.max(LONG_LINE.notes, word.syllables.length);
    for (let from = to - 1; endsWord && from >= to - longest; from--) {
      if (!best[from]) {
        continue;
      }
      let { taken } = best[from];
      let spare = from - to;
      while (spare < 0) {
        spare += shares[taken++].notes;
      }
      const cost =
        best[from].cost +
        COSTS.perSquaredSpareNote * spare ** 2 +
        COSTS.secondPhrase * (taken - best[from].taken - 1) +
        costOfBreak(to);
      if (cost < (best[to]?.cost ?? Infinity)) {
        const line = text.slice(startOf(from), startOf(to)).trim();
        best[to] = { cost, lines: [...best[from].lines, line], taken };
      }
    }
  });
  return cues.length > 0 ? best[cues.length].lines : written.split('\n');
}

/** A line that would be too long somewhere in the tune, as several. */
export function withinTune(
  line: string,
  tune: Tune,
  pronouncer: Pronouncer,
): string[] {
  return countSyllables(sungWords({ pronouncer }, line)) > LONG_LINE.notes
    ? breakToTune(line, tune, pronouncer)
    : [line];
}

/** What is sung when nobody writes lyrics. Until the pronouncer has loaded, a text keeps its lines. */
export function wordsForTune(
  text: string,
  tune: Tune,
  brief: Pick<Brief, 'format' | 'durationSec'>,
  pronouncer: Pronouncer | undefined,
): string[] {
  if (!text.trim()) {
    return vocalise(tune, brief);
  }
  return pronouncer ? breakToTune(text, tune, pronouncer) : text.split('\n');
}
