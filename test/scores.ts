/** Real Scores for tests, from the real composer. */
import { Note } from 'tonal';
import { compose } from '../src/music/composer/compose';
import { naturalLength } from '../src/music/composer/length';
import { runAtOnce } from '../src/music/composer/runAtOnce';
import { english } from '../src/music/lyrics/english/english';
import { parseKey } from '../src/music/score/key';
import type { Passage, Proposal } from '../src/music/score/proposal';
import type { Score } from '../src/music/score/score';
import type { Tune } from '../src/music/score/tune';

export const CHORUS: Passage = {
  kind: 'chorus',
  lines: [
    'Leave the lantern by the door',
    'I am coming home tonight',
    'I don’t wander anymore',
    'I can see your window light',
  ],
};

export const PASSAGES: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'The morning train is running late',
      'I count the houses on the hill',
      'A yellow dog beside the gate',
      'Is waiting for the postman still',
    ],
  },
  CHORUS,
  {
    kind: 'verse',
    lines: [
      'My coffee cools in a paper cup',
      'The river turns to gold',
      'And every field is waking up',
      'With stories that we never told',
    ],
  },
  CHORUS,
  {
    kind: 'bridge',
    lines: [
      'All the miles are falling away',
      'Nothing left that I need to say',
    ],
  },
  CHORUS,
];

/** Each note name lasts a beat, and one more for each dash after it. A dot is a beat's rest. */
export function tuneOf(written: string, tempo = 120, key = 'C'): Tune {
  let end = 0;
  const notes = written.split(' ').flatMap(mark => {
    const [name, ...held] = mark.split('-');
    const note = { beat: end, beats: 1 + held.length };
    end += note.beats;
    return name === '.' ? [] : [{ ...note, pitchMidi: Note.midi(name)! }];
  });
  return { tempo, key: parseKey(key)!, notes };
}

export const TWINKLE = tuneOf('C4 C4 G4 G4 A4 A4 G4- F4 F4 E4 E4 D4 D4 C4-');

/** A pop song of its natural length, unless `changes` says otherwise. */
export function proposalWith(changes: Partial<Proposal> = {}): Proposal {
  const proposal: Omit<Proposal, 'durationSec'> = {
    title: 'Lantern',
    format: 'full',
    answer: '',
    styleId: 'pop',
    voiceId: 'wren',
    mood: 'warm',
    language: 'en',
    key: 'D major',
    tempo: 108,
    passages: PASSAGES,
    ...changes,
  };
  return {
    ...proposal,
    durationSec: changes.durationSec ?? naturalLength(proposal, english),
  };
}

export function composeScore(changes: Partial<Proposal> = {}, seed = 1): Score {
  return runAtOnce(compose(proposalWith(changes), english, seed));
}
