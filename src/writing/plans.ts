/** How each format's lyrics are laid out, and the angles from which they can be written. */
import type { Format, SectionKind } from '../music/score/proposal';

export type Plan = {
  /** What the model is told that it is writing. */
  song: string;
  /** What the model is told that the format's answer is. */
  answerIs: string;
  chorus: string;
  chorusLines: number;
  /** What each verse is about. */
  verses: readonly string[];
  /** The length of line to aim for. */
  syllables: number;
  /** Shortest first. */
  forms: readonly SectionKind[][];
  /** The form when no length is set. */
  usualForm: SectionKind[];
  angles: readonly string[];
};

export const VERSE_LINES = 4;
export const BRIDGE = { part: 'a quiet confession', lineCount: 2 };

const KINDS: Record<string, SectionKind> = {
  V: 'verse',
  C: 'chorus',
  B: 'bridge',
};
const form = (letters: string): SectionKind[] =>
  [...letters].map(letter => KINDS[letter]);

const VERSE_FIRST = ['C', 'VC', 'VCVC', 'VCVCBC', 'VCVCBVC'].map(form);
const HOOK_FIRST = ['C', 'CV', 'CVC', 'CVCVC', 'CVCVCBC'].map(form);

const STORY_VERSES = [
  'how it began',
  'one thing that happened later',
  'how it ends',
];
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
    chorus: 'a cheerful couplet about what they sell',
    verses: [],
    chorusLines: 2,
    syllables: 7,
    forms: [form('C')],
    usualForm: form('C'),
    angles: [
      'invite the listener in',
      'open with a question',
      'say how good it feels',
      'name two things that they offer',
      'make it part of every day',
    ],
  },
  shortVideo: {
    song: 'song for a short video',
    answerIs: 'On screen',
    chorus: 'a catchy hook',
    verses: STORY_VERSES,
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
    chorus: 'a chorus to shout along to',
    verses: ['the hard times before', 'the day it changed'],
    chorusLines: 4,
    syllables: 8,
    forms: HOOK_FIRST,
    usualForm: form('CVCVC'),
    angles: STORY_ANGLES,
  },
  full: {
    song: 'song',
    answerIs: 'The story',
    chorus: 'a catchy chorus',
    verses: STORY_VERSES,
    chorusLines: 4,
    syllables: 8,
    forms: VERSE_FIRST,
    usualForm: form('VCVCBC'),
    angles: STORY_ANGLES,
  },
  forSomeone: {
    song: 'song to someone, calling them "you"',
    answerIs: 'Their name',
    chorus: 'a catchy chorus',
    verses: ['your little habits', 'a day we shared', 'the years ahead'],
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
    chorus: 'a soothing chorus',
    verses: [
      'the evening outside',
      'what you will dream',
      'the morning to come',
    ],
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
