import { french } from '../french/french';

test.each(['vi-llage', 'bri-ller', 'tra-vai-ller', 'cuei-llir'])(
  'divides the letters of %s after the vowel',
  expected => {
    const [{ syllables }] = french.words(expected.replaceAll('-', ''));

    expect(syllables.map(({ text }) => text).join('-')).toBe(expected);
  },
);
