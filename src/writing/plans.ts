/** How each format's lyrics are laid out, and the angles from which they can be written. */
import type { Format, SectionKind } from '../music/score/proposal';

export type Plan = {
  /** What the model is told that it is writing. */
  song: string;
  /** What the model is told that the format's answer is. */
  answerIs: string;
  chorusLines: number;
  /** The length of line to aim for. */
  syllables: number;
  /** Shortest first. */
  forms: readonly SectionKind[][];
  /** The form when no length is set. */
  usualForm: SectionKind[];
  angles: readonly string[];
};

const KINDS: Record<string, SectionKind> = {
  V: 'verse',
  C: 'chorus',
  B: 'bridge',
};
const form = (letters: string): SectionKind[] =>
  [...letters].map(letter => KINDS[letter]);

const VERSE_FIRST = ['C', 'VC', 'VCVC', 'VCVCBC', 'VCVCBVC'].map(form);
const HOOK_FIRST = ['C', 'CV', 'CVC', 'CVCVC', 'CVCVCBC'].map(form);

const STORY_ANGLES = [
  'tell it as it happens, right now',
  'look back on it years later',
  'sing it straight to "you"',
  'build it around one small detail',
  'tell it through sounds and smells',
  'tell it as "we"',
  'make it a promise',
  'follow it from morning to night',
];

export const PLANS: Record<Format, Plan> = {
  jingle15: {
    song: 'advertising jingle',
    answerIs: 'Brand and slogan',
    chorusLines: 2,
    syllables: 7,
    forms: [form('C')],
    usualForm: form('C'),
    angles: [
      'invite the listener in',
      'open with a question',
      'say how good it feels',
      'name a small problem and solve it',
      'make it part of every day',
    ],
  },
  shortVideo: {
    song: 'song for a short video',
    answerIs: 'On screen',
    chorusLines: 4,
    syllables: 8,
    forms: HOOK_FIRST,
    usualForm: form('CV'),
    angles: [
      'tell it as it happens, right now',
      'cheer it on',
      'tell everyone to look',
      'sing as the star of the video',
      'open with a question',
    ],
  },
  striking: {
    song: 'anthem',
    answerIs: 'Its hook',
    chorusLines: 4,
    syllables: 8,
    forms: HOOK_FIRST,
    usualForm: form('CVCVC'),
    angles: STORY_ANGLES,
  },
  full: {
    song: 'song',
    answerIs: 'The story',
    chorusLines: 4,
    syllables: 8,
    forms: VERSE_FIRST,
    usualForm: form('VCVCBC'),
    angles: STORY_ANGLES,
  },
  forSomeone: {
    song: 'song to someone, calling them "you"',
    answerIs: 'Their name',
    chorusLines: 4,
    syllables: 8,
    forms: VERSE_FIRST,
    usualForm: form('VCVC'),
    angles: [
      'say thank you',
      'raise a toast',
      'make wishes for them',
      'notice the little things they do',
      'make them a promise',
      'say why nobody is like them',
    ],
  },
  lullaby: {
    song: 'lullaby',
    answerIs: 'The child’s name',
    chorusLines: 4,
    syllables: 8,
    forms: VERSE_FIRST,
    usualForm: form('VCVC'),
    angles: [
      'the moon keeps watch',
      'the animals fall asleep one by one',
      'a little boat sails to dreamland',
      'the house grows quiet',
      'tomorrow’s games can wait',
      'the garden closes its flowers',
    ],
  },
};
