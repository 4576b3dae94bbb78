/** Real Scores for tests, from the real composer. */
import { compose } from '../src/music/composer/compose';
import { naturalLength } from '../src/music/composer/length';
import { runAtOnce } from '../src/music/composer/runAtOnce';
import { english } from '../src/music/lyrics/english/english';
import type { Passage, Proposal } from '../src/music/score/proposal';
import type { Score } from '../src/music/score/score';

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
