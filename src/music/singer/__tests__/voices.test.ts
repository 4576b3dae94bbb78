import { LANGUAGES } from '../../score/proposal';
import { STYLES } from '../../styles/catalogue';
import { defaultVoice, VOICES, voicesFor } from '../voices';

test('no two singers share a name', () => {
  expect(new Set(VOICES.map(({ id }) => id)).size).toBe(VOICES.length);
});

test.each(LANGUAGES)(
  'the styles use every singer of %s, each in its register',
  language => {
    const chosen = STYLES.map(({ vocal }) =>
      defaultVoice(language, vocal.register, vocal.breathiness),
    );
    expect(new Set(chosen)).toEqual(new Set(voicesFor(language)));
    expect(chosen.map(({ register }) => register)).toEqual(
      STYLES.map(({ vocal }) => vocal.register),
    );
  },
);
