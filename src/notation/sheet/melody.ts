/** The one line of notes that a sheet shows: the singer's, with their syllables, and an instrument's in the gaps. */
import type { Line, Note, Score } from '../../music/score/score';
import type { Work } from '../../music/work';
import { melodyLines, type Dot } from '../../notebook/melodyLines';
import { oneLine } from '../oneLine';
import type { Lyric, Manner } from './sheet';
import { SHORTEST } from './values';

/** Chinese, Japanese and Korean put no hyphens between syllables. */
const UNHYPHENATED = /[\u3040-\u9fff\uac00-\ud7a3]/;

export type MelodyNote = Note & {
  manner: Manner;
  lyric?: Lyric;
  slur?: number;
};

const endOf = ({ beat, beats }: Note): number => beat + beats;
const onGrid = (beat: number): number => Math.round(beat / SHORTEST) * SHORTEST;

/** A syllable with no letters of its own, as in "1999", carries on the Lyric before it. */
function sing({ notes, words, spoken }: Line, dots: Dot[]): MelodyNote[] {
  const texts = dots.map(({ syllable }) => oneLine(syllable));
  let lyric: Lyric | undefined;
  let slur = 0;
  return notes.map(({ beat, beats, pitchMidi, wordIndex }, at) => {
    const { opensWord, slurred } = dots[at];
    const word = words[wordIndex].text;
    lyric = opensWord ? undefined : lyric;
    slur = slurred ? slur : beat;
    if (texts[at]) {
      const next = texts.findIndex((text, later) => later > at && text);
      const hyphen =
        notes[next]?.wordIndex === wordIndex && !UNHYPHENATED.test(word);
      lyric = {
        text: hyphen ? texts[at].replace(/(.)-$/, '$1') : texts[at],
        beat: onGrid(beat),
        lastBeat: onGrid(beat),
        hyphen,
        word: lyric ? undefined : word,
      };
    }
    return {
      beat,
      beats,
      pitchMidi,
      manner: spoken ? 'spoken' : 'pitched',
      lyric,
      slur: slurred || dots[at + 1]?.slurred ? slur : undefined,
    };
  });
}

/** In order, with no overlaps. With no voice at all, the instrument's tune is the melody. */
export function* melodyOf(score: Score, withCues: boolean): Work<MelodyNote[]> {
  const sung: MelodyNote[] = [];
  for (const section of score.sections) {
    for (const { index, dots } of melodyLines({
      ...score,
      sections: [section],
    })) {
      sung.push(...sing(section.lines[index], dots));
    }
    yield;
  }
  const manner: Manner = sung.length > 0 ? 'cue' : 'pitched';
  const played = score.sections
    .flatMap(({ tune }) => (withCues || manner !== 'cue' ? tune : []))
    .map(note => ({ ...note, manner }));

  let sungUntil = 0;
  return [...sung, ...played]
    .sort((a, b) => a.beat - b.beat)
    .filter(note => {
      sungUntil = note.manner === 'cue' ? sungUntil : endOf(note);
      return note.manner !== 'cue' || note.beat >= sungUntil;
    })
    .map((note, at, notes) => {
      const end = Math.min(endOf(note), notes[at + 1]?.beat ?? Infinity);
      const beat = onGrid(note.beat);
      return { ...note, beat, beats: onGrid(end) - beat };
    })
    .filter(({ beats }) => beats > 0);
}
