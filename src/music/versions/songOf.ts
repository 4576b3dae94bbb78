/** A finished Score, read back as the composer saw it, so that the composer can work on it again. */
import { briefFor, nameFinder, type Stanza } from '../composer/brief';
import { barsNear, type Metre } from '../composer/metre';
import type { PlayedPart } from '../composer/parts';
import { songFor } from '../composer/song';
import type { Song } from '../composer/theme';
import type { Line, Score, Section } from '../score/score';
import { linesOf } from './lineEdit';

/** A shorter passage for the band only turns the song around. */
const SHORTEST_SOLO_SEC = 7.5;

export const hasNotes = ({ notes }: Line): boolean => notes.length > 0;

export const hasLines = ({ lines }: Pick<Section, 'lines'>): boolean =>
  lines.length > 0;

/** One for each section, with no lyrics where the band plays alone. */
export function stanzasOf(score: Score): Stanza[] {
  const findName = nameFinder(
    score,
    linesOf(score).map(({ text }) => text),
  );
  return score.sections.map(({ kind, lines }) => ({
    kind,
    lyrics: lines.map(({ text, words }) => ({
      text,
      words,
      featured: findName(words),
    })),
  }));
}

/** The sung sections without their repeats. An intro that only quotes a later line is one. */
export function writtenSections({ sections }: Score): Section[] {
  const inBody = new Set(
    sections
      .filter(({ kind }) => kind !== 'intro')
      .flatMap(({ lines }) => lines.map(({ text }) => text)),
  );
  const seen = new Set<string>();
  return sections
    .map(section => {
      const sung = section.lines.filter(hasNotes);
      let count = 0;
      sung.forEach(({ text }, index) => {
        const quotes = section.kind === 'intro' && inBody.has(text);
        if (!quotes && !seen.has(text)) {
          seen.add(text);
          count = index + 1;
        }
      });
      return { ...section, lines: sung.slice(0, count) };
    })
    .filter(hasLines);
}

export function songOf(score: Score, seed: number): Song {
  const stanzas = stanzasOf({ ...score, sections: writtenSections(score) });
  return songFor(briefFor(score, stanzas), score, seed);
}

export function playedPartOf(
  metre: Metre,
  { kind, beats }: Pick<Section, 'kind' | 'beats'>,
): PlayedPart {
  const bars = beats / metre.beatsPerBar;
  const isSolo =
    kind === 'bridge' && bars >= barsNear(metre, SHORTEST_SOLO_SEC);
  return { kind, bars, plays: isSolo ? 'solo' : 'hook' };
}
