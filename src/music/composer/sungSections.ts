/** Sets the sung parts: one theme for each role, which the role's other sections follow. The same words get the same notes. */
import { createRandom } from '../random';
import type { Line } from '../score/score';
import type { Work } from '../work';
import type { Phrase } from './layout';
import type { Motif } from './motif';
import { giveNameLongestNote, suspendEnding } from './ornaments';
import { holdsName, type Role, type SungPart } from './parts';
import {
  followTheme,
  inventTheme,
  type Song,
  type Strain,
  type Theme,
} from './theme';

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
  { kind, role, phrases, bars, grid }: SungPart,
  closes: boolean,
): Strain {
  return {
    role,
    grid,
    closes,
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
): Work<{ settings: Theme[]; hook: Theme }> {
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
    const { kind, role, phrases } = part;
    const closes =
      index === parts.length - 1 || (role === 'chorus' && kind !== 'intro');
    const key = [
      role,
      closes,
      ...phrases.map(phrase => phrase.beat + soundOf(phrase)),
    ].join('/');
    let setting = known.get(key);
    if (!setting) {
      const strain = strainOf(song, part, closes);
      const theme = themes[role];
      setting = yield* theme
        ? followTheme(song, strain, motifsFor(part, theme), theme.feel)
        : inventTheme(
            song,
            strain,
            EFFORT[role],
            createRandom(song.seed, 'theme', role),
          );
      themes[role] ??= setting;
      known.set(key, setting);
    }
    settings[index] = setting;
  }
  return { settings, hook: themes.chorus ?? settings[0] };
}

/** The part's lines with their notes, for a section that starts at `start`. */
export function linesOf(
  song: Song,
  part: SungPart,
  setting: Theme,
  start: number,
): Line[] {
  const { kind, role, lyrics, phrases, grid } = part;
  const lines = lyrics.map(({ text, words }): Line => ({
    text,
    words,
    notes: [],
  }));
  const random = createRandom(song.seed, 'melisma', role);
  const peak = Math.max(
    ...setting.phrases.flat().map(({ pitchMidi }) => pitchMidi),
  );
  phrases.forEach(({ lineIndex, cues }, index) => {
    const notes = cues.map(({ wordIndex, syllableIndex }, at) => {
      const { beat, beats, pitchMidi } = setting.phrases[index][at];
      return { beat: start + beat, beats, pitchMidi, wordIndex, syllableIndex };
    });
    const { stressed, featured } = cues.at(-1)!;
    const falls =
      random.chance(song.style.vocal.scoop) &&
      stressed &&
      !featured &&
      notes.at(-2)?.pitchMidi !== peak;
    lines[lineIndex].notes.push(
      ...(falls ? suspendEnding(song.metre, notes) : notes),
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
