/** New chords under a melody that stays as it is, from those of the Score's style. */
import { modulo } from '../../arithmetic';
import { harmoniseMelody, vocabularyOf } from '../composer/given/harmonise';
import { chordAt, cutAt } from '../composer/harmony';
import { roleOf } from '../composer/parts';
import { moved } from '../composer/writeSections';
import { createRandom } from '../random';
import type { Chord, Note, Score, Section } from '../score/score';
import { endOf } from '../score/time';
import type { Work } from '../work';
import { cutFrom } from './blocks';
import { songOf } from './songOf';

/** A seed's liking for some chords over others. It is too slight to put a wrong one under the melody. */
const TASTE = 0.3;

function melodyOf({ lines, tune }: Section): Note[] {
  return [...lines.flatMap(line => (line.spoken ? [] : line.notes)), ...tune];
}

export function* reharmonise(score: Score, seed: number): Work<Score> {
  const song = songOf(score, seed);
  const { tonic } = song.changes;
  const random = createRandom(seed, 'taste');
  const plain = vocabularyOf(song);
  const vocabulary = {
    ...plain,
    dissonances: plain.dissonances.map(costs => {
      const dislike = random.between(0, TASTE);
      return costs.map(cost => cost + dislike);
    }),
  };
  const closing = score.chords.at(-1)!;
  const isHome = ({ symbol }: Chord): boolean => symbol === closing.symbol;

  const chords: Chord[] = [];
  for (const [index, section] of score.sections.entries()) {
    const { beat, kind } = section;
    const end = Math.min(endOf(section), closing.beat);
    const old = cutFrom(cutAt(score.chords, end), beat);
    if (old.every(isHome)) {
      chords.push(...old.map(chord => ({ ...chord, symbol: tonic })));
      continue;
    }
    // A last note may be held over from the section before.
    const notes = cutFrom(
      score.sections.slice(Math.max(0, index - 1), index + 1).flatMap(melodyOf),
      beat,
    );
    const last = notes.at(-1);
    const fresh = yield* harmoniseMelody(song, vocabulary, {
      role: roleOf(kind),
      notes: moved(notes, -beat),
      beats: end - beat,
      opens: isHome(old[0]),
      closes:
        last !== undefined &&
        last.beat > beat &&
        modulo(last.pitchMidi - song.tessitura.home, 12) === 0 &&
        isHome(chordAt(score.chords, last.beat + last.beats / 2)),
    });
    chords.push(...cutAt(moved(fresh, beat), end));
  }
  return { ...score, chords: [...chords, { ...closing, symbol: tonic }] };
}
