import { Chord, Progression } from 'tonal';
import { readSteps } from '../../arranger/steps';
import { TEMPO } from '../../score/limits';
import { FAMILIES, findStyle, STYLES } from '../catalogue';
import { MOOD_MANNERS } from '../moods';

const SYMBOLS = {
  drums: /^[Xxo?]$/,
  bass: /^[Xxo?235-8ac]$/,
  keys: /^[Xxo?1-9]$/,
  guitar: /^[Xxo?UumBbP1-6]$/,
};

const playersOf = ({ band }) => [...band.core, ...band.extras];

const patternsOf = player =>
  Object.values(player.plays ?? {})
    .flat()
    .flatMap(pattern =>
      typeof pattern === 'string' ? pattern : Object.values(pattern),
    );

test('styles are found by their own id and by no other', () => {
  STYLES.forEach(style => expect(findStyle(style.id)).toBe(style));
  expect(findStyle('constructor')).toBeUndefined();
});

test('every style that a mood suggests exists', () => {
  const suggested = Object.values(MOOD_MANNERS).flatMap(mood => mood.styles);
  expect(suggested.filter(id => !findStyle(id))).toEqual([]);
});

test('there are at least 48 styles, and a choice in every family', () => {
  expect(STYLES.length).toBeGreaterThanOrEqual(48);
  Object.values(FAMILIES).forEach(styles =>
    expect(styles.length).toBeGreaterThan(1),
  );
});

test('no name or keyword stands for two styles', () => {
  const words = STYLES.flatMap(({ name, keywords }) => [
    name.toLowerCase(),
    ...keywords,
  ]);
  expect(words).toEqual([...new Set(words)]);
});

test.each(['pace', 'lift', 'density'])('every mood has its own %s', trait => {
  const values = Object.values(MOOD_MANNERS).map(mood => mood[trait]);
  expect(values).toEqual([...new Set(values)]);
});

describe.each(STYLES)('$id', style => {
  test('its tempi are ones that a song may have', () => {
    expect(style.tempo.min).toBeGreaterThanOrEqual(TEMPO.min);
    expect(style.tempo.max).toBeGreaterThan(style.tempo.min);
    expect(style.tempo.max).toBeLessThanOrEqual(TEMPO.max);
  });

  test.each(['major', 'minor'])(
    'its %s harmony is readable and closes on the tonic',
    mode => {
      const { cadence, ...sections } = style.harmony[mode];
      const numerals = [...Object.values(sections).flat(2), ...cadence].flatMap(
        bar => bar.split(' '),
      );
      const chords = Progression.fromRomanNumerals('C', numerals).map(symbol =>
        Chord.get(symbol),
      );
      expect(numerals.filter((_, index) => chords[index].empty)).toEqual([]);
      expect(chords.at(-1).notes.slice(0, 2)).toEqual([
        'C',
        mode === 'major' ? 'E' : 'Eb',
      ]);
    },
  );

  test('its patterns are whole bars of symbols that their player knows', () => {
    for (const player of playersOf(style)) {
      for (const pattern of patternsOf(player)) {
        const { beats, steps } = readSteps(pattern);
        const wrongBars = pattern
          .split(' | ')
          .filter(
            bar => beats > 1 && bar.split(' ').length !== style.beatsPerBar,
          );
        expect(wrongBars).toEqual([]);
        steps.forEach(({ symbol }) =>
          expect(symbol).toMatch(SYMBOLS[player.role]),
        );
      }
    }
  });

  test('its players have different names, and the small band can open the song and carry a tune', () => {
    const names = playersOf(style).map(
      player => player.name ?? player.sound.name,
    );
    expect(names).toEqual([...new Set(names)]);
    expect(style.band.core.map(player => player.role)).toEqual(
      expect.arrayContaining(['tune', 'bass', ...(style.band.openers ?? [])]),
    );
  });
});
