import fc from 'fast-check';
import { STYLES } from '../../music/styles/catalogue';
import { guessBrief } from '../../writing/brief';
import { suggestStyles } from '../music/findStyles';
import { searchStyles } from '../music/searchStyles';

const ids = styles => styles.map(style => style.id);

test('a style comes first in a search for its own name', () => {
  expect(ids(STYLES.map(({ name }) => searchStyles(name)[0]))).toEqual(
    ids(STYLES),
  );
});

test.each([
  [' BossaNova', ['bossa-nova']],
  ['hiphop', ['trap', 'boom-bap', 'lo-fi', 'drill']],
  ['motown', ['soul']],
  ['xylo', ['playground']],
  ['zzz', []],
  ['.*(', []],
])('a search for “%s” finds %j', (query, found) => {
  expect(ids(searchStyles(query))).toEqual(found);
});

test.each(
  Object.entries({
    'r&b': 'rnb',
    'R & B': 'rnb',
    'r’n’b': 'rnb',
    'rhythm & blues': 'rnb',
    'd&b': 'drum-and-bass',
    'lo fi': 'lo-fi',
    'low fi': 'lo-fi',
    regae: 'reggae',
    regeton: 'reggaeton',
    'bosa nóva': 'bossa-nova',
    rokc: 'rock',
    contry: 'country',
    tekno: 'trance',
    lulaby: 'music-box',
    ｋｐｏｐ: 'k-pop',
    'some reggae music': 'reggae',
  }),
)('“%s” means %s', (query, id) => {
  expect(ids(searchStyles(query))[0]).toBe(id);
});

test('a style is still found with a letter dropped, added, changed or swapped', () => {
  const names = STYLES.map(({ id, name }) => [id, name.replace(/\W/g, '')]);
  fc.assert(
    fc.property(
      fc.constantFrom(...names.filter(([, name]) => name.length > 5)),
      fc.nat(),
      fc.constantFrom('$1$3', '$1q$2$3', '$1q$3', '$1$3$2'),
      ([id, name], place, slip) => {
        const letters = new RegExp(`^(.{${place % (name.length - 1)}})(.)(.)`);
        expect(ids(searchStyles(name.replace(letters, slip)))).toContain(id);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test('the user’s own styles come first, except before a style’s very name', () => {
  const usual = ['ska', 'k-pop', 'polka'];
  expect(ids(searchStyles('po', usual))[0]).toBe('k-pop');
  expect(ids(searchStyles('pop', usual)).slice(0, 2)).toEqual(['pop', 'k-pop']);
  expect(ids(suggestStyles(guessBrief('a sad tango'), usual))).toEqual([
    'ska',
    'k-pop',
    'tango',
    'piano-ballad',
  ]);
});

test('suggestions open with the style that was asked for, and hold still when another is chosen', () => {
  const brief = guessBrief('a sad tango');
  const suggested = ids(suggestStyles(brief));
  expect(suggested.slice(0, 2)).toEqual(['tango', 'piano-ballad']);
  expect(ids(suggestStyles({ ...brief, styleId: 'ska' }))).toEqual([
    ...suggested,
    'ska',
  ]);
});
