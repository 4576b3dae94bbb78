/** A scripted language model for tests and the preview. */
import type {
  Answer,
  LanguageModel,
  Question,
} from '../../src/platform/languageModel';

export const BEHAVIOURS = [
  'good',
  'malformed',
  'refusing',
  'busy',
  'silent',
  'absent',
] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

const STANZAS = [
  'Open the window and let in the day\nAll of our worries are blowing away\nSing it out softly and sing it out clear\nEverything’s better whenever you’re here',
  'The kettle is warm and the toast is done\nThe kitchen floor is full of sun\nWe leave our shoes beside the door\nAnd dance a little, then some more',
  'We took the long road into town\nAnd watched the yellow leaves come down\nYou told a joke I knew by heart\nI still was laughing from the start',
  'And if the night is cold and long\nI’ll wrap you up inside this song\nI’ll leave a lamp on in the hall\nAnd I will answer when you call',
  'Paper boats go down the stream\nEach one carries half a dream\nWave them off and let them go\nWhere they land we’ll never know',
  'Count the rooftops, count the stars\nCount the lights of passing cars\nEvery one is shining through\nEvery one leads back to you',
  'Apples falling in the lane\nBicycles left in the rain\nNothing much and nothing new\nStill I’m glad I came with you',
];
const SPARE_LINES = [
  'And that is all I have to say',
  'We’ll sing it all again next year',
];
/** Of many lengths, so that one fits any usual line's notes. */
const IDEAS = [
  'Stay a while',
  'Sing it once again',
  'The stars are coming out',
  'Leave a little light for me',
  'And every road will bring you home',
  'We follow the river to the sea',
  'I saved a place for you beside the fire',
  'The morning is waiting just over the hill',
  'And all along the shore the little boats are coming in',
];
const TITLES = ['Let In the Day', 'Paper Boats', 'The Long Road Into Town'];

/** Each question is met with the next behaviour in the script, and the last one goes on. */
export function scriptedLanguageModel(
  ...script: [Behaviour, ...Behaviour[]]
): LanguageModel {
  let asked = 0;
  let stanzasWritten = 0;

  function writeWell({
    maxLines,
    answerSoFar,
    seed,
    prompt,
  }: Question): string {
    if (/^Write \d+ lines of \d+ words each/m.test(prompt)) {
      return IDEAS.join('\n');
    }
    if (maxLines !== 1) {
      return STANZAS[stanzasWritten++ % STANZAS.length];
    }
    const choices = answerSoFar === undefined ? TITLES : SPARE_LINES;
    return choices[seed % choices.length];
  }

  return {
    availability: async () =>
      script[0] === 'absent' ? 'unsupportedDevice' : 'available',
    async ask(question, signal): Promise<Answer> {
      switch (script[Math.min(asked++, script.length - 1)]) {
        case 'good':
          return { kind: 'text', text: writeWell(question) };
        case 'malformed':
          return {
            kind: 'text',
            text: 'Sure! Here is your song:\n```json\n{"lines": [',
          };
        case 'refusing':
          return { kind: 'refused' };
        case 'busy':
          return { kind: 'busy' };
        case 'silent':
          return new Promise((_, reject) =>
            signal.addEventListener('abort', () => reject(signal.reason)),
          );
        case 'absent':
          throw new Error('An absent model was asked a question');
      }
    },
  };
}
