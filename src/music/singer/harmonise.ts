/** A second voice for a line: thirds where they fit, otherwise the nearest note of the chord. */
import { Chord as Chords, Note, Scale } from 'tonal';
import type { Score, SungNote } from '../score/score';

/** What each distance from the tune costs, in the same coin as the weights below. */
const INTERVALS = [
  { semitones: 3, cost: 0 },
  { semitones: 4, cost: 0 },
  { semitones: 5, cost: 1 },
  { semitones: 7, cost: 1.6 },
  { semitones: 8, cost: 1.2 },
  { semitones: 9, cost: 1.2 },
  { semitones: 0, cost: 5 },
];
const OFF_CHORD_COST_PER_BEAT = 3;
const OUT_OF_KEY_COST = 20;
const OUT_OF_RANGE_COST = 20;
const OWN_MOVE_COST_PER_SEMITONE = 0.15;

export type Side = 'above' | 'below';

function chromas(names: string[]): number[] {
  return names.map(name => Note.chroma(name));
}

/** What each pitch class would cost over the chords that sound during a note. */
function clashes(
  score: Score,
  scale: number[],
  note: SungNote,
): (chroma: number) => number {
  const end = note.beat + note.beats;
  const chords = score.chords
    .filter(({ beat, beats }) => beat < end && beat + beats > note.beat)
    .map(({ beat, beats, symbol }) => ({
      tones: chromas(Chords.get(symbol).notes),
      beats: Math.min(end, beat + beats) - Math.max(note.beat, beat),
    }));
  return chroma =>
    chords.reduce((cost, { tones, beats }) => {
      if (tones.includes(chroma)) {
        return cost;
      }
      // A chord's borrowed note displaces its neighbours from the scale.
      const displaced = tones.some(
        tone =>
          !scale.includes(tone) && [1, 11].includes(Math.abs(tone - chroma)),
      );
      const foreign = displaced || !scale.includes(chroma);
      return (
        cost +
        beats * OFF_CHORD_COST_PER_BEAT +
        (foreign ? (OUT_OF_KEY_COST * beats) / note.beats : 0)
      );
    }, 0);
}

export function harmonise<N extends SungNote>(
  score: Score,
  notes: N[],
  side: Side,
  range: { low: number; high: number },
): N[] {
  const scale = chromas(Scale.get([score.key.tonic, score.key.mode]).notes);
  const direction = side === 'above' ? 1 : -1;
  let lastInterval = INTERVALS[0].semitones;
  return notes.map(note => {
    const clash = clashes(score, scale, note);
    const best = INTERVALS.map(({ semitones, cost }) => {
      const pitchMidi = note.pitchMidi + direction * semitones;
      const singable = pitchMidi >= range.low && pitchMidi <= range.high;
      return {
        semitones,
        pitchMidi,
        cost:
          cost +
          clash(pitchMidi % 12) +
          (singable ? 0 : OUT_OF_RANGE_COST) +
          Math.abs(semitones - lastInterval) * OWN_MOVE_COST_PER_SEMITONE,
      };
    }).reduce((a, b) => (b.cost < a.cost ? b : a));
    lastInterval = best.semitones;
    return { ...note, pitchMidi: best.pitchMidi };
  });
}
