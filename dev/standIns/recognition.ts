/** Recognition that answers at once, and the same for every photo, for trying the screens without a model. */
import type { Mood } from '../../src/music/score/proposal';
import type { Size } from '../../src/platform/images';
import type { Recognition, TextBox } from '../../src/platform/recognition';

/** As shares of the picture's shorter side. */
const MARGIN = 0.1;
const LINE_PITCH = 0.06;
const LETTER_HEIGHT = 0.04;
const LETTER_WIDTH = 0.02;

type FixedRecord = { subject?: string; mood?: Mood; ocrText?: string };

/** Adapters report no mood; this subject and these words each lead to the one given. */
export const FIXED_RECORD = {
  subject: 'a dog on a beach',
  mood: 'happy',
  ocrText: [
    'Sand on your nose and salt in the air',
    'Sun on the water and wind in your hair',
    '',
    'Run to the waves and run back to me',
    'All of the summer is ours by the sea',
  ].join('\n'),
} satisfies FixedRecord;

const RECORDS = {
  fixed: FIXED_RECORD,
  scene: { ...FIXED_RECORD, ocrText: '' },
  writing: { ocrText: FIXED_RECORD.ocrText },
  nothing: {},
};

export const FINDINGS = [
  'fixed',
  'scene',
  'writing',
  'nothing',
  'failing',
] as const;

export function fixedRecognition(
  finding: (typeof FINDINGS)[number] = 'fixed',
): Recognition {
  function record(): FixedRecord {
    if (finding === 'failing') {
      throw new Error('The stand-in for recognition is set to fail');
    }
    return RECORDS[finding];
  }

  return {
    findText: async picture => typeset(record().ocrText ?? '', picture),
    async findScene() {
      const { subject } = record();
      return {
        descriptions: subject ? [subject] : [],
        labels: [],
      };
    },
  };
}

function typeset(verse: string, { width, height }: Size): TextBox[] {
  const side = Math.min(width, height);
  return verse
    .split('\n')
    .map((text, row): TextBox => {
      const [left, top] = [MARGIN * side, (MARGIN + row * LINE_PITCH) * side];
      const [right, bottom] = [
        left + text.length * LETTER_WIDTH * side,
        top + LETTER_HEIGHT * side,
      ];
      return {
        text,
        confidence: 1,
        corners: [
          { x: left, y: top },
          { x: right, y: top },
          { x: right, y: bottom },
          { x: left, y: bottom },
        ],
      };
    })
    .filter(box => box.text);
}
