/** Lays a line's dots out on staves: as few as hold its syllables, evenly filled, and broken between words. */
import { sum } from '../arithmetic';
import type { Dot } from './melodyLines';
import type { Page } from './spread';

/** Letter widths in Spectral, in ems. Text is estimated, so that no layout waits for a measurement. */
const NARROW = { letters: /[fijlrtI.,;:!'’‘ ]/, ems: 0.33 };
const BROAD = { letters: /[mwA-Z—]/, ems: 0.8 };
const SQUARE = { letters: /[\u2e80-\uffff]/, ems: 1 };
const USUAL_EMS = 0.52;
const GAP_EMS = 0.5;
const LEAST_SYLLABLE_EMS = 0.6;
const TALLEST_SEMITONE = 6;
const BALANCING_STEPS = 8;

export type Setting = { pages: Page[]; fontSize: number; pitchHeight: number };

/** `x` is the middle of the dot and of its syllable; `rise` is its height over the middle of the stave. */
export type PlacedDot = Dot & { x: number; rise: number; textWidth: number };

/** Staves side by side, on the two pages, are in one `system`. */
export type Stave = Page & { system: number; dots: PlacedDot[] };

export function textWidthOf(text: string, fontSize: number): number {
  const ems = [...text].map(
    letter =>
      [NARROW, BROAD, SQUARE].find(({ letters }) => letters.test(letter))
        ?.ems ?? USUAL_EMS,
  );
  return sum(ems) * fontSize;
}

function leastWidth(dots: readonly Dot[], fontSize: number): number {
  const ems = dots.map(
    ({ syllable }) =>
      GAP_EMS + Math.max(LEAST_SYLLABLE_EMS, textWidthOf(syllable, 1)),
  );
  return sum(ems) * fontSize;
}

/** Whole words, but for a word that is wider than a page. */
function unbreakables(dots: readonly Dot[], setting: Setting): Dot[][] {
  const narrowest = Math.min(...setting.pages.map(page => page.width));
  const starts = dots.flatMap((dot, at) => (dot.opensWord ? [at] : []));
  return starts.flatMap((start, nth) => {
    const word = dots.slice(start, starts[nth + 1]);
    return leastWidth(word, setting.fontSize) > narrowest
      ? word.map(dot => [dot])
      : [word];
  });
}

function breakIntoStaves(dots: readonly Dot[], setting: Setting): Dot[][] {
  const { pages, fontSize } = setting;
  const units = unbreakables(dots, setting);
  const widths = units.map(unit => leastWidth(unit, fontSize));
  const filledTo = (share: number): Dot[][] => {
    const staves: Dot[][] = [];
    let room = 0;
    units.forEach((unit, at) => {
      if (widths[at] > room) {
        room = share * pages[staves.length % pages.length].width;
        staves.push([]);
      }
      staves[staves.length - 1].push(...unit);
      room -= widths[at];
    });
    return staves;
  };

  const wanted = pages.length * Math.ceil(filledTo(1).length / pages.length);
  let share = 1;
  for (let step = 1; step <= BALANCING_STEPS; step++) {
    if (filledTo(share - 2 ** -step).length <= wanted) {
      share -= 2 ** -step;
    }
  }
  return filledTo(share);
}

/** Each syllable has the room that it needs, and the rest is shared out by how long each note lasts. */
export function engrave(dots: readonly Dot[], setting: Setting): Stave[] {
  const { pages, fontSize, pitchHeight } = setting;
  const pitches = dots.map(dot => dot.pitchMidi);
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const semitone = Math.min(TALLEST_SEMITONE, pitchHeight / (high - low));

  return breakIntoStaves(dots, setting).map((stave, nth) => {
    const page = pages[nth % pages.length];
    const lengths = stave.map(({ startSec, durSec }, at) =>
      stave[at + 1] ? stave[at + 1].startSec - startSec : durSec,
    );
    const spare = Math.max(0, page.width - leastWidth(stave, fontSize));
    let left = page.left;
    const placed = stave.map((dot, at) => {
      const width = Math.min(page.width, leastWidth([dot], fontSize));
      const x = left + width / 2;
      left += width + (spare * lengths[at]) / sum(lengths);
      return {
        ...dot,
        x,
        rise: (dot.pitchMidi - (low + high) / 2) * semitone,
        textWidth: Math.min(width, textWidthOf(dot.syllable, fontSize)),
      };
    });
    return { ...page, system: Math.floor(nth / pages.length), dots: placed };
  });
}
