import fc from 'fast-check';
import { checkProposal } from '../../music/composer/check';
import { splitPoem } from '../../music/lyrics/passages';
import { loadPronouncer } from '../../music/lyrics/pronouncer';
import { guessBrief } from '../brief';
import { proposalFromLyrics, sentenceAsLyrics } from '../fromLyrics';

test('lyrics get a title from their chorus, and music from their mood', async () => {
  const passages = splitPoem(
    'The kettle hums at six\n\n[Chorus]\nthe lamp is lit,\nso come on home',
  );
  const proposal = await proposalFromLyrics(
    guessBrief('', { mood: 'sad' }),
    passages,
    1,
  );
  expect(proposal).toMatchObject({
    title: 'The lamp is lit',
    key: expect.stringContaining('minor'),
    passages,
  });
  expect(checkProposal(proposal, await loadPronouncer('en'))).toEqual([]);
});

test('a sentence breaks between its phrases', () => {
  expect(
    sentenceAsLyrics(
      guessBrief(
        'We missed the last train home, so we walked by the river and waited for the sun.',
      ),
    ),
  ).toBe(
    'We missed the last train home,\nso we walked by the river\nand waited for the sun.',
  );
});

test('a title stays with its name', () => {
  expect(
    sentenceAsLyrics(guessBrief('thanks Mrs. Bell for a great year')),
  ).toContain('Mrs. Bell');
});

test.each([
  ['lullaby', 'Mia', 'sleep well\nMia'],
  ['striking', 'Lights out', 'Lights out\nsleep well'],
  ['jingle15', 'Dozy, the softest bed', 'sleep well\nthe softest bed\nDozy'],
  ['full', 'a long day', 'sleep well'],
])(
  'a %s sings its answer if that is meant to be sung',
  (format, answer, lyrics) => {
    expect(sentenceAsLyrics(guessBrief('sleep well', { format, answer }))).toBe(
      lyrics,
    );
  },
);

test('a sentence keeps every word', () => {
  fc.assert(
    fc.property(fc.lorem({ mode: 'sentences', maxCount: 6 }), sentence => {
      const lines = sentenceAsLyrics(guessBrief(sentence)).split('\n');
      expect(lines.join(' ')).toBe(sentence);
      expect(lines.filter(line => line.split(' ').length > 8)).toEqual([]);
    }),
    { seed: 1 },
  );
});
