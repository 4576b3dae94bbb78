import fc from 'fast-check';
import { describeError } from '../../../i18n';
import { Problem } from '../../../problem';
import { lookUp } from '../english/dictionary';
import { english } from '../english/english';
import { loadPronouncer } from '../pronouncer';
import { countSyllables, rhymes } from '../rhyme';

const syllablesOf = line => english.words(line).flatMap(word => word.syllables);
const sounds = line =>
  syllablesOf(line)
    .map(({ onset, vowel, coda }) => onset + vowel + coda)
    .join(' ');

test('loads English', async () => {
  expect(await loadPronouncer('en')).toBe(english);
});

test('the packed dictionary agrees with its source, from the first word to the last', async () => {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const words = Object.keys(dictionary)
    .filter(word => /^[a-z]+$/.test(word))
    .sort();
  const sample = [
    ...words.filter((_, index) => index % 101 === 0),
    words.at(-1),
  ];
  expect(sample.map(word => lookUp(word).join(' '))).toEqual(
    sample.map(word => dictionary[word].replace(/ #.*/, '')),
  );
  expect(['', 'zzzzzz', 'mmq'].map(lookUp)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  ['every', 'ɛv ɹi'],
  ['fire, hour, higher', 'fIɹ Wɹ hI ɜɹ'],
  ['around', 'ə ɹWnd'],
  ['the wind, the end', 'ðə wɪnd ði ɛnd'],
  ['singin’', 'sɪŋ ɪn'],
  ['ooooh mmm sooo', 'u mʌm sO'],
  ['moonbeams', 'mun bimz'],
  ['Kenzo’s', 'kɛn zOz'],
  ['Siobhan', 'ʃɪ vɔn'],
  ['blorfing', 'blɔɹ fɪŋ'],
])('sings %s', (line, expected) => {
  expect(sounds(line)).toBe(expected);
});

test.each([
  ['42', 'forty-two'],
  ['1999', 'nineteen ninety-nine'],
  ['2005', 'two thousand five'],
  ['1,500', 'one thousand five hundred'],
  ['21st', 'twenty-first'],
  ['the ’80s', 'the eighties'],
  ['$5.50', 'five dollars fifty'],
  ['1€', 'one euro'],
  ['3.14', 'three point one four'],
  ['7:05', 'seven oh five'],
  ['9 am', 'nine a.m.'],
  ['#1, 100%', 'number one, one hundred percent'],
  ['you & me', 'you and me'],
  ['BFG', 'B.F.G.'],
  ['“DON’T” — Zoe\u0308!', "don't Zoë"],
  ['favourite colours', 'favorite colors'],
  ['kiss’d', 'kissed'],
  ['sun\u00adshine ﬁne', 'sunshine fine'],
  ['party 🎉 1️⃣ time <3 :D', 'party time'],
])('sings %s as %s', (typed, plain) => {
  expect(sounds(typed)).toBe(sounds(plain));
});

test('stresses what a speaker would, and divides the letters', () => {
  const marked = syllablesOf('remember the little table in my lonely room').map(
    ({ text, stressed }) => (stressed ? text.toUpperCase() : text),
  );
  expect(marked.join(' ')).toBe(
    're MEM ber the LIT tle TA ble in my LONE ly ROOM',
  );
});

test('names a word in a script that it can’t sing', () => {
  expect.assertions(1);
  try {
    english.words('hello Москва');
  } catch (error) {
    expect(describeError(error)).toContain('“Москва”');
  }
});

test('any text gives whole words with singable syllables, or a Problem', () => {
  const typed = fc.string({
    unit: fc.constantFrom(..."aeiouybcdghklmnqrstwxz0179 '.,:$%&#é-"),
    maxLength: 30,
  });
  fc.assert(
    fc.property(
      fc.oneof(typed, fc.string(), fc.string({ unit: 'grapheme' })),
      line => {
        let words;
        try {
          words = english.words(line);
        } catch (error) {
          return error instanceof Problem && /[^ -~é]/.test(line);
        }
        return words.every(
          ({ text, from, to, syllables }) =>
            text === line.slice(from, to) &&
            text === syllables.map(syllable => syllable.text).join('') &&
            syllables.every(
              ({ onset, vowel, coda }) =>
                /^([ɑæʌəɔWIɛAɪiOYʊu]|ɜɹ)$/.test(vowel) &&
                /^[bʧdðfɡhʤklmnŋpɹsʃtθvwjzʒ]*$/.test(onset + coda),
            ),
        );
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
});

test('counts syllables and hears rhymes', () => {
  const rhyming = pair => rhymes(...english.words(pair));
  expect(countSyllables(english.words('Every beautiful morning'))).toBe(7);
  expect(
    ['tonight light', 'star cars', 'me sea', 'river shiver'].filter(
      pair => !rhyming(pair),
    ),
  ).toEqual([]);
  expect(['night day', 'morning singing', 'love move'].filter(rhyming)).toEqual(
    [],
  );
});

test('texted spellings sound like the words that they stand for', () => {
  const soundsIn = line =>
    english
      .words(line)
      .flatMap(word =>
        word.syllables.map(({ onset, vowel, coda }) => onset + vowel + coda),
      );
  expect(soundsIn('im sorry pls dont go')).toEqual(
    soundsIn("I'm sorry please don't go"),
  );
});
