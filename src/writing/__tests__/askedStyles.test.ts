import { STYLES } from '../../music/styles/catalogue';
import { guessBrief } from '../brief';

const styleOf = sentence =>
  guessBrief(sentence, { mood: 'happy', format: 'full' }).styleId;

test('every style can be asked for by its name and by its first keyword', () => {
  const missed = STYLES.flatMap(({ id, name, keywords }) =>
    [name, keywords[0]].filter(
      words => styleOf(`a ${words} song about tea`) !== id,
    ),
  );
  expect(missed).toEqual([]);
});

test.each([
  ['a punk rock song about homework', 'punk'],
  ['some upbeat jazz for my dad', 'swing'],
  ['a jazz love song', 'swing'],
  ['an upbeat rock song', 'rock'],
  ['rock ’n’ roll about my bike', 'rock-and-roll'],
  ['a slow R&B track', 'rnb'],
  ['lo-fi hip hop for a rainy day', 'lo-fi'],
])('“%s” is %s', (sentence, id) => expect(styleOf(sentence)).toBe(id));

test.each([
  'my soul mate was born in March',
  'the swing by our house in the country',
  'the Monday blues put me in a funk',
  'the best salsa at our Mexican stall',
  'dad and his new drill in the metal garage',
  'my kids met an Indian elephant in the jungle',
  'grandma is in her eighties and still walks to church',
])('“%s” asks for no style', sentence => expect(styleOf(sentence)).toBe('pop'));
