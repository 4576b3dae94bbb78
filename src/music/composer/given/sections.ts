/** Sets the sung parts to a given tune: first as it was hummed, and then answered, higher in the chorus. */
import { createRandom } from '../../random';
import type { Note } from '../../score/score';
import type { Tune } from '../../score/tune';
import { underlay } from '../../versions/underlay';
import type { Work } from '../../work';
import type { Role, SungPart } from '../parts';
import { hookOf } from '../playedSections';
import type { Tessitura } from '../scale';
import type { Sung, SungParts } from '../sungSections';
import { varied, type Song } from '../theme';
import { bentHome, chooseSteps, ledHome, shifted } from './answer';
import { harmoniseMelody, vocabularyOf } from './harmonise';
import { transpositionFor, withinReach } from './register';

/** The last phrase of an answer may come back down to the tune itself. */
function closed(
  tessitura: Tessitura,
  notes: readonly Note[],
  steps: number,
  lastPhraseLength: number,
): Note[] {
  const ending = notes.slice(-lastPhraseLength);
  const body = shifted(tessitura, notes.slice(0, -lastPhraseLength), steps);
  const ways = [
    shifted(tessitura, ending, steps),
    ...(body.length > 2 * ending.length ? [ending] : []),
  ];
  return [...body, ...bentHome(tessitura, ways, body.at(-1))];
}

export function* setPartsToTune(
  song: Song,
  tune: Tune,
  parts: readonly SungPart[],
): Work<SungParts> {
  const { metre, key, seed } = song;
  const { semitones } = transpositionFor(tune, key, song.tessitura);
  const inVoice = (notes: readonly Note[]): Note[] =>
    notes.map(note => ({
      ...note,
      pitchMidi: withinReach(note.pitchMidi + semitones, song.tessitura),
    }));
  const pitches = inVoice(tune.notes).map(({ pitchMidi }) => pitchMidi);
  const tessitura = {
    ...song.tessitura,
    low: Math.min(song.tessitura.low, ...pitches),
    high: Math.max(song.tessitura.high, ...pitches),
  };
  const vocabulary = vocabularyOf(song);
  const answers: Partial<Record<Role, number>> = {};

  function* set(part: SungPart, isLast: boolean): Work<Sung> {
    const { kind, role, lyrics, variation } = part;
    const { lengths, lastPhraseLength, stated } = part.stretch!;
    const beats = part.bars * metre.beatsPerBar;
    const plain = inVoice(part.stretch!.notes);
    if (kind !== 'intro') {
      answers[role] ??= stated
        ? 0
        : chooseSteps(tessitura, plain, role, createRandom(seed, role));
    }
    const steps = stated ? 0 : (answers[role] ?? 0);
    const bends =
      stated < plain.length &&
      (isLast || (role === 'chorus' && kind !== 'intro'));
    const answered = bends
      ? closed(tessitura, plain, steps, lastPhraseLength)
      : shifted(tessitura, plain, steps);
    const notes = isLast ? ledHome(tessitura, answered, beats) : answered;

    const lines: Sung['lines'] = [];
    let from = 0;
    for (const [index, lyric] of lyrics.entries()) {
      const { text, words } = lyric;
      const end = from + lengths[index];
      const to = end === plain.length ? notes.length : end;
      lines.push({
        text,
        words,
        notes: to > from ? underlay(metre, notes.slice(from, to), lyric) : [],
      });
      from = to;
      yield;
    }
    const chords = yield* harmoniseMelody(
      varied(song, role, variation),
      vocabulary,
      {
        role,
        notes,
        beats,
        opens: !variation && steps === 0 && role === parts[0].role,
        closes: bends || isLast,
      },
    );
    return { lines, chords };
  }

  const sung: Sung[] = [];
  for (const [index, part] of parts.entries()) {
    const isLast = index === parts.length - 1;
    const known = isLast ? undefined : sung[parts.indexOf(part)];
    sung.push(known ?? (yield* set(part, isLast)));
  }
  const hookBeats = parts[0].bars * metre.beatsPerBar;
  return { sung, hook: hookOf(song, { ...sung[0], beats: hookBeats }) };
}
