import fc from 'fast-check';
import { notesOf, play, within } from '../../../../test/arrangements';
import { sketchScore } from '../../../../test/sketches';
import { TEMPO } from '../../score/limits';
import { spanOf } from '../../score/time';
import { STYLES } from '../../styles/catalogue';

const [SAMPLE] = fc.sample(
  fc.subarray([...STYLES], { minLength: 6, maxLength: 6 }),
  { seed: 1, numRuns: 1 },
);

describe.each(SAMPLE)('$id', style => {
  const sizesOf = async (score, kinds) => {
    const { parts } = await play(score);
    return score.sections
      .filter(({ kind }) => kinds.includes(kind))
      .map(section =>
        within(notesOf({ parts }), spanOf(score, section)).reduce(
          (sum, note) => sum + note.velocity ** 2,
          0,
        ),
      );
  };

  test.each([
    ['chorus', undefined],
    ['verse', ['intro', 'verse', 'verse', 'verse', 'outro']],
  ])(
    'the last %s is the biggest, and far bigger than the first verse',
    async (_, form) => {
      const sizes = await sizesOf(sketchScore(style, { form }), [
        'verse',
        'chorus',
      ]);
      expect(sizes.at(-1)).toBe(Math.max(...sizes));
      expect(sizes.at(-1)).toBeGreaterThan(1.5 * sizes[0]);
    },
  );

  test('Light is a smaller band, and a calm mood plays less', async () => {
    const full = await play(sketchScore(style, { mood: 'energetic' }));
    const light = await play(sketchScore(style), 'light');
    const calm = await play(sketchScore(style, { mood: 'calm' }));
    expect(light.parts.length).toBeLessThan(full.parts.length);
    expect(notesOf(calm).length).toBeLessThan(notesOf(full).length);
  });

  test('at the slowest and fastest tempi it keeps near its own pace', async () => {
    const paceAt = async tempo => {
      const score = sketchScore(style, { tempo });
      return notesOf(await play(score, 'light')).length / score.durationSec;
    };
    const usual = await paceAt(style.tempo.min);
    expect(await paceAt(TEMPO.min)).toBeGreaterThan(
      style.beatsPerBar === 4 && style.swing === 0.5 ? usual / 2 : usual / 4,
    );
    expect(await paceAt(TEMPO.max)).toBeLessThan(usual * 2.5);
  });
});
