import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { findMissingApis } from '../hermes.mjs';

describe('findMissingApis', () => {
  test.each([
    ['Buffer.from("a")', 'Buffer'],
    ['new Intl.Segmenter()', 'Intl.Segmenter'],
    ['cache?.getOrInsert(key, 1); var cache, key', '.getOrInsert'],
  ])('reports %s', (code, expected) => {
    expect(findMissingApis('src/a.ts', code)).toEqual([expected]);
  });

  test.each([
    ['a built-in of Hermes', 'new TextEncoder()'],
    ['a global of React Native', 'setTimeout(() => {})'],
    ['a local variable', 'function read(document) { return document; }'],
    ['a property name', '({ location: 1 }).location'],
    ['a guarded global', 'typeof Buffer === "function" && Buffer.from("a")'],
  ])('accepts %s', (_, code) => {
    expect(findMissingApis('src/a.ts', code)).toEqual([]);
  });

  test('accepts an exempt use', () => {
    expect(findMissingApis('node_modules/uuid/rng.js', 'crypto')).toEqual([]);
  });

  test('applies an exemption only to its own package', () => {
    expect(findMissingApis('node_modules/other/a.js', 'crypto')).toEqual([
      'crypto',
    ]);
  });
});

describe('the exemptions for i18next', () => {
  test.each([
    [0, 'No songs fit yet.'],
    [1, '1 song fits now.'],
    [2, '2 songs fit now.'],
  ])(
    'a count of %i is pluralised without Intl.PluralRules',
    (count, expected) => {
      jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
        throw new TypeError('Intl.PluralRules is not a constructor');
      });
      expect(i18n.t('playlists.editor.holds', { count })).toBe(expected);
    },
  );

  test('no message uses the list or relative-time format', () => {
    expect(JSON.stringify(en)).not.toMatch(/{{\w+, *(list|relativetime)/i);
  });
});
