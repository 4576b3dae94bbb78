import fc from 'fast-check';
import { scriptedLanguageModel } from '../../../dev/standIns/languageModel';
import { tuneOf, TWINKLE } from '../../../test/scores';
import { tunes } from '../../../test/wholeSong';
import { checkProposal } from '../../music/composer/check';
import { english } from '../../music/lyrics/english/english';
import { guessBrief } from '../brief';
import { proposalFromLyrics } from '../fromLyrics';
import { wordsForTune } from '../onTune';
import { propose } from '../propose';

const FULL = { format: 'full' };

test('a sentence is broken at the tune’s phrases', () => {
  expect(
    wordsForTune(
      'My cat is sleeping again on the “warm” laundry basket!',
      TWINKLE,
      FULL,
      english,
    ),
  ).toEqual(['My cat is sleeping again', 'on the “warm” laundry basket!']);
});

test('with no words, each note is a “la”', () => {
  expect(wordsForTune(' ', TWINKLE, FULL, english)).toEqual(
    Array(2).fill('La la la la la la la'),
  );
});

test('any sentence fits any tune, with no word changed', async () => {
  const words = fc.array(
    fc.constantFrom(
      ...'the my cat, 1999 unbelievable 🎉 “home” again.'.split(' '),
    ),
    { maxLength: 30, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(tunes, words, async (tune, typed) => {
      const sentence = ['Oh', ...typed].join(' ');
      const brief = guessBrief(sentence, { ...FULL, tune });
      const lines = wordsForTune(sentence, tune, brief, english);
      expect(lines.join(' ')).toBe(sentence);
      const proposal = await proposalFromLyrics(
        brief,
        [{ kind: 'verse', lines }],
        1,
      );
      expect(checkProposal(proposal, english)).toEqual([]);
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('the key and the tempo come from the tune', async () => {
  const tune = tuneOf('A3 C4 D4 E4- D4 C4 B3 A3-', 208, 'Am');
  const brief = guessBrief('', { tune, styleId: 'pop' });
  expect(await proposalFromLyrics(brief, [], 1)).toMatchObject({
    key: 'A minor',
    tempo: 104,
    mood: 'nostalgic',
    tune,
  });
});

test('lines are asked for at the phrases’ lengths, and again when they overrun', async () => {
  const answers = [
    'Open up and let in day\nAll of our worries are blowing away\nSing it soft and sing it clear\nAll is well when you are here',
    'All our cares will blow away',
  ];
  const model = {
    availability: async () => 'available',
    ask: jest.fn(async () => ({ kind: 'text', text: answers.shift() ?? '' })),
  };
  const brief = guessBrief('spring', { tune: TWINKLE, durationSec: 25 });
  const { passages } = await propose(model, brief, { seed: 1 });
  expect(model.ask.mock.calls[0][0].prompt).toContain(
    'At most 7, 7, 7, 7 syllables',
  );
  expect(passages[0].lines[1]).toBe('All our cares will blow away');
});

test('a tune alone gets a proposal that fits it', async () => {
  const choices = fc.constantFrom(
    {},
    { format: 'forSomeone', answer: 'Wanjiru' },
    {
      format: 'striking',
      answer:
        'Everybody in the neighbourhood is coming over to the river tonight',
    },
  );
  await fc.assert(
    fc.asyncProperty(tunes, choices, fc.nat(), async (tune, chosen, seed) => {
      const proposal = await propose(
        scriptedLanguageModel('good'),
        guessBrief('', { ...chosen, tune }),
        { seed },
      );
      expect(proposal.tune).toBe(tune);
      expect(checkProposal(proposal, english)).toEqual([]);
    }),
    { seed: 4, numRuns: 15 },
  );
});
