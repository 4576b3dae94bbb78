/** Scores of any chosen form, laid out without the composer, for testing the band. */
import { Note, Progression } from 'tonal';
import { createRandom } from '../src/music/random';
import type { SectionKind } from '../src/music/score/proposal';
import type { Chord, Line, Score, Section } from '../src/music/score/score';
import type { Style } from '../src/music/styles/style';

const SUNG_BARS = 8;
const PLAYED_BARS = 4;
const LINE_BARS = 2;
const RING_OUT_SEC = 3;

export const FULL_FORM: readonly SectionKind[] = [
  'intro',
  'verse',
  'chorus',
  'verse',
  'chorus',
  'bridge',
  'chorus',
  'outro',
];

type Choices = Partial<Pick<Score, 'key' | 'mood' | 'seed' | 'tempo'>> & {
  form?: readonly SectionKind[];
};

export function sketchScore(style: Style, choices: Choices = {}): Score {
  const {
    form = FULL_FORM,
    key = { tonic: 'C', mode: 'major' },
    mood = 'happy',
    seed = 1,
    tempo = style.tempo.min,
  } = choices;
  const { beatsPerBar, swing } = style;
  const harmony = style.harmony[key.mode];
  const pitchMidi = 60 + Note.chroma(key.tonic);
  const chords: Chord[] = [];
  let beat = 0;

  function addBar(bar: string): void {
    const symbols = Progression.fromRomanNumerals(key.tonic, bar.split(' '));
    for (const symbol of symbols) {
      chords.push({ beat, beats: beatsPerBar / symbols.length, symbol });
      beat += beatsPerBar / symbols.length;
    }
  }

  function lineAt(start: number): Line {
    const beats = LINE_BARS * beatsPerBar - 2;
    return {
      text: '',
      words: [],
      notes: [
        { beat: start, beats, pitchMidi, wordIndex: 0, syllableIndex: 0 },
      ],
    };
  }

  const sections = form.map((kind): Section => {
    const start = beat;
    const isSung = kind !== 'intro' && kind !== 'outro';
    const bars = isSung ? SUNG_BARS : PLAYED_BARS;
    const progression = createRandom(seed, kind).pick(
      harmony[isSung ? kind : 'chorus'],
    );
    for (let bar = 0; bar < bars; bar++) {
      addBar(progression[bar % progression.length]);
    }
    const lines = Array.from({ length: bars / LINE_BARS }, (_, index) =>
      lineAt(start + index * LINE_BARS * beatsPerBar),
    );
    return {
      kind,
      beat: start,
      beats: beat - start,
      lines: isSung ? lines : [],
      tune: isSung ? [] : lines.flatMap(line => line.notes),
    };
  });
  const durationSec = (beat * 60) / tempo + RING_OUT_SEC;
  addBar(harmony.cadence[1]);
  sections[sections.length - 1].beats += beatsPerBar;

  return {
    title: 'Sketch',
    format: 'full',
    answer: '',
    styleId: style.id,
    voiceId: '',
    language: 'en',
    mood,
    seed,
    key,
    tempo,
    durationSec,
    beatsPerBar,
    swing,
    sections,
    chords,
  };
}
