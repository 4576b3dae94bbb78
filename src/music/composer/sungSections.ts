/** Sets the sung parts: one theme for each role, which the role's other sections follow. The same words get the same notes. */
import { createRandom } from '../random';
import type { Chord, Line } from '../score/score';
import type { Work } from '../work';
import type { Phrase } from './layout';
import { drawGraces, embellish } from './melisma';
import type { Motif } from './motif';
import { giveNameLongestNote } from './ornaments';
import { holdsName, type Role, type SungPart } from './parts';
import { speak } from './rap';
import {
  followTheme,
  inventTheme,
  varied,
  type Hook,
  type Song,
  type Strain,
  type Theme,
} from './theme';

/** Beats count from the section's start. */
export type Sung = { lines: Line[]; chords: Chord[] };

export type SungParts = { sung: Sung[]; hook: Hook };

/** How many notes each search may try. */
const EFFORT: Record<Role, number> = {
  chorus: 3600,
  verse: 2400,
  bridge: 1200,
};

const soundOf = ({ cues }: Phrase): string =>
  cues
    .map(({ word, syllableIndex }) => {
      const { onset, vowel, coda } = word.syllables[syllableIndex];
      return onset + vowel + coda;
    })
    .join(' ');

function strainOf(
  song: Song,
  { kind, role, phrases, bars, grid, spoken }: SungPart,
  closes: boolean,
): Strain {
  return {
    role,
    grid,
    closes,
    spoken,
    beats: bars * song.metre.beatsPerBar,
    phrases: phrases.map(({ beat, beats, cues }, index) => ({
      beat,
      beats,
      accents: cues,
      lastWord: cues.at(-1)!.word,
      restsEarly:
        (closes && index === phrases.length - 1) ||
        (holdsName(song, kind) && cues.at(-1)!.featured),
    })),
  };
}

/** Phrases take the theme's motifs in order, and the last takes its last. An outro is the theme's end. */
function motifsFor({ kind, phrases }: SungPart, { motifs }: Theme): Motif[] {
  return phrases.map((_, index) => {
    const fromEnd = phrases.length - index;
    const endsAlike =
      kind === 'outro' || (kind !== 'intro' && fromEnd === 1 && index > 0);
    return endsAlike && fromEnd <= motifs.length
      ? motifs[motifs.length - fromEnd]
      : motifs[index % motifs.length];
  });
}

/** The setting of each part, in order, and the theme that the song is known by. */
export function* setSungParts(
  song: Song,
  parts: readonly SungPart[],
): Work<SungParts> {
  const themes: Partial<Record<Role, Theme>> = {};
  const known = new Map<string, Theme>();
  const settings: Theme[] = [];
  // An intro quotes the chorus, so the chorus is written first.
  const entries = [...parts.entries()];
  const isIntro = ([, { kind }]: [number, SungPart]): boolean =>
    kind === 'intro';
  for (const [index, part] of [
    ...entries.filter(entry => !isIntro(entry)),
    ...entries.filter(isIntro),
  ]) {
    const { kind, role, phrases, variation = 0 } = part;
    const closes =
      index === parts.length - 1 || (role === 'chorus' && kind !== 'intro');
    const key = [
      role,
      variation,
      closes,
      ...phrases.map(phrase => phrase.beat + soundOf(phrase)),
    ].join('/');
    let setting = known.get(key);
    if (!setting) {
      const strain = strainOf(song, part, closes);
      const departs = role === 'bridge' && variation > 0;
      const theme = departs ? undefined : themes[role];
      const here = varied(song, role, variation);
      setting = yield* theme
        ? followTheme(here, strain, motifsFor(part, theme), theme.feel)
        : inventTheme(
            here,
            strain,
            EFFORT[role],
            createRandom(song.seed, 'theme', departs ? variation : role),
          );
      themes[role] ??= setting;
      known.set(key, setting);
    }
    settings[index] = setting;
  }
  return {
    sung: settings.map((setting, index) => ({
      lines: linesOf(song, parts[index], setting),
      chords: setting.chords,
    })),
    hook: themes.chorus ?? settings[0],
  };
}

function linesOf(song: Song, part: SungPart, setting: Theme): Line[] {
  const { kind, role, lyrics, phrases, grid, spoken } = part;
  const lines = lyrics.map(({ text, words }): Line => ({
    text,
    words,
    notes: [],
    ...(spoken && { spoken }),
  }));
  const random = createRandom(song.seed, 'melisma', role);
  // Phrases that answer each other are graced alike, and the second of a pair more often.
  const graces = [song.melisma ** 2, song.melisma].map(amount =>
    drawGraces(amount, random),
  );
  const peak = Math.max(
    ...setting.phrases.flat().map(({ pitchMidi }) => pitchMidi),
  );
  phrases.forEach(({ lineIndex, cues }, index) => {
    const notes = cues.map(({ wordIndex, syllableIndex }, at) => {
      const { beat, beats, pitchMidi } = setting.phrases[index][at];
      return { beat, beats, pitchMidi, wordIndex, syllableIndex };
    });
    lines[lineIndex].notes.push(
      ...(spoken
        ? speak(song.tessitura, cues, notes)
        : embellish(
            { song, chords: setting.chords, peak },
            cues,
            notes,
            graces[index % graces.length],
          )),
    );
  });
  return holdsName(song, kind)
    ? giveNameLongestNote(
        lines,
        lyrics.map(({ featured }) => featured),
        grid.step,
      )
    : lines;
}
