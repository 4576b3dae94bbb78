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
  /** What the chorus does; each follows `chorus` in a sentence. */
  angles: readonly string[];
};

export const VERSE_LINES = 4;
export const RAP_SYLLABLES = 11;
export const BRIDGE = { part: 'a quiet confession', lineCount: 2 };

/** What a song is about when the user brought only a tune. */
export const OPEN_SUBJECTS = [
  'a tune that stays in my head all day',
  'walking home in the evening',
  'an old friend I have not seen for years',
  'the first warm morning of the year',
  'rain on the window',
  'leaving town on the early train',
  'dancing in the kitchen',
];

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
  'about how it feels',
  'about never forgetting it',
  'about its best moment',
  'that makes a promise',
  'that opens with a question',
  'about what it looks and sounds like',
];

export const PLANS: Record<Format, Plan> = {
  jingle15: {
    song: 'advertising jingle',
    answerIs: 'Brand and slogan',
    chorus: 'a couplet',
    verses: [],
    chorusLines: 2,
    syllables: 7,
    forms: [form('C')],
    usualForm: form('C'),
    angles: [
      'that invites people in',
      'that opens with a question',
      'about how good it feels',
      'about what they offer',
      'about coming back every day',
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
      'about what is happening',
      'that cheers it on',
      'that tells everyone to look',
      'sung by the star of the video',
      'that opens with a question',
    ],
  },
  striking: {
    song: 'anthem',
    answerIs: 'Its hook',
    chorus: 'a rousing chorus',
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
      'that says thank you',
      'that celebrates them',
      'that makes a wish for them',
      'that teases them fondly',
      'that makes them a promise',
      'about why nobody is like them',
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
      'about the moon keeping watch',
      'about sleepy animals',
      'about a little boat to dreamland',
      'about the house growing quiet',
      'about being safe and loved',
      'about the stars coming out',
    ],
  },
};
