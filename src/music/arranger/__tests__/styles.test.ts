import fc from 'fast-check';
import { notesOf, partsIn, play, within } from '../../../../test/arrangements';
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

test('any two styles differ in instruments and in rhythm, whatever their tempi', async () => {
  const slotsPerBeat = 12;
  const prints = [];
  for (const style of STYLES) {
    const tempo = style.tempo.min;
    const score = sketchScore(style, { tempo, form: ['verse', 'chorus'] });
    const band = await play(score, 'light');
    const strokes = ['drums', 'bass', 'keys', 'guitar'].flatMap(role =>
      notesOf({ parts: partsIn(score, band, role) }).map(
        ({ pitchMidi, startSec }) =>
          `${role === 'drums' ? pitchMidi : role === 'bass'}/${Math.round((slotsPerBeat * startSec * tempo) / 60)}`,
      ),
    );
    prints.push({
      id: style.id,
      instruments: new Set(
        style.band.core.map(({ sound }) => JSON.stringify(sound.instrument)),
      ),
      rhythm: new Set(strokes),
    });
  }
  const likeness = (a, b) => {
    const shared = [...a].filter(item => b.has(item)).length;
    return shared / (a.size + b.size - shared);
  };
  const twins = prints.flatMap((one, index) =>
    prints
      .slice(index + 1)
      .filter(
        other =>
          likeness(one.instruments, other.instruments) > 0.7 ||
          likeness(one.rhythm, other.rhythm) > 0.7,
      )
      .map(other => `${one.id} and ${other.id}`),
  );
  expect(twins).toEqual([]);
});
