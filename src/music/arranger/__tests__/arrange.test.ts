import fc from 'fast-check';
import { Chord, Note } from 'tonal';
import { sketchScore } from '../../../../test/sketches';
import { TEMPO } from '../../score/limits';
import { MOODS, SECTION_KINDS } from '../../score/proposal';
import { secondsAt, spanOf } from '../../score/time';
import { DRUM_KEYS } from '../../styles/band';
import { findStyle, STYLES } from '../../styles/catalogue';
import { runInSlices } from '../../work';
import { arrange } from '../arrange';
import { cutIntoClips } from '../clips';

/** More than any player strays from the beat. */
const LOOSE_SEC = 0.03;

const play = (score, quality = 'standard') =>
  runInSlices(arrange(score, quality));
const notesOf = ({ parts }) => parts.flatMap(part => part.notes);
const within = (notes, { startSec, durSec }) =>
  notes.filter(
    note =>
      note.startSec + LOOSE_SEC >= startSec &&
      note.startSec + LOOSE_SEC < startSec + durSec,
  );

function partsIn(score, { parts }, ...roles) {
  const { core, extras } = findStyle(score.styleId).band;
  const names = [...core, ...extras]
    .filter(({ role }) => roles.includes(role))
    .map(player => player.name ?? player.sound.name);
  return parts.filter(({ name }) => names.includes(name));
}

function forAnyScore(check) {
  const choices = fc.record({
    form: fc.array(fc.constantFrom(...SECTION_KINDS), {
      minLength: 1,
      maxLength: 5,
    }),
    key: fc.record({
      tonic: fc.constantFrom(...'C C# D Eb E F F# Gb G Ab A Bb B'.split(' ')),
      mode: fc.constantFrom('major', 'minor'),
    }),
    mood: fc.constantFrom(...MOODS),
    seed: fc.nat(),
    tempo: fc.integer(TEMPO),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...STYLES.map(style => style.id)),
      choices,
      async (id, chosen) => {
        const score = sketchScore(findStyle(id), chosen);
        await check(score, await play(score));
      },
    ),
    { seed: 1, numRuns: 40 },
  );
}

test('every note is playable, and over before the song is', () =>
  forAnyScore((score, { parts }) => {
    const { core, extras } = findStyle(score.styleId).band;
    for (const { instrument, notes } of parts) {
      const [low, high] = [...core, ...extras].find(
        ({ sound }) => sound.instrument === instrument,
      ).sound.range;
      const isPlayable = ({ startSec, durSec, pitchMidi, velocity }) =>
        startSec >= 0 &&
        durSec > 0 &&
        startSec + durSec < score.durationSec - 1 &&
        Number.isInteger(pitchMidi) &&
        pitchMidi >= low &&
        pitchMidi <= high &&
        velocity > 0 &&
        velocity <= 1;
      expect(notes.filter(note => !isPlayable(note))).toEqual([]);
    }
  }));

test('a key is released before it is struck again', () =>
  forAnyScore((_, { parts }) => {
    for (const { notes } of parts) {
      const ends = {};
      const early = notes.filter(({ startSec, durSec, pitchMidi }) => {
        const isEarly = startSec < ends[pitchMidi] - 1e-9;
        ends[pitchMidi] = startSec + durSec;
        return isEarly;
      });
      expect(early).toEqual([]);
    }
  }));

test('keys and guitars hold only tones of the chord that is sounding', () =>
  forAnyScore((score, arrangement) => {
    const chords = score.chords.map(chord => ({
      ...spanOf(score, chord),
      tones: Chord.get(chord.symbol).notes.map(Note.chroma),
    }));
    const strangers = partsIn(score, arrangement, 'keys', 'guitar')
      .flatMap(part => part.notes)
      .filter(
        ({ startSec, durSec, pitchMidi }) =>
          !chords
            .findLast(chord => chord.startSec < startSec + durSec - 0.001)
            .tones.includes(pitchMidi % 12),
      );
    expect(strangers).toEqual([]);
  }));

test('the song ends on one stroke, with the tonic in the bass', () =>
  forAnyScore((score, arrangement) => {
    const ending = spanOf(score, score.chords.at(-1));
    const [bass] = partsIn(score, arrangement, 'bass');
    expect(within(bass.notes, ending).map(note => note.pitchMidi % 12)).toEqual(
      [Note.chroma(score.key.tonic)],
    );
    expect(
      notesOf(arrangement).filter(
        note => note.startSec > ending.startSec + 0.2,
      ),
    ).toEqual([]);
  }));

test('the lead instruments play every note of the tunes', () =>
  forAnyScore((score, arrangement) => {
    const played = partsIn(score, arrangement, 'tune')
      .flatMap(part => part.notes)
      .sort((a, b) => a.startSec - b.startSec);
    expect(played.map(note => note.pitchMidi % 12)).toEqual(
      score.sections.flatMap(({ tune }) =>
        tune.map(note => note.pitchMidi % 12),
      ),
    );
  }));

test('changing a line changes nothing before it or 1.5 s after it', () =>
  forAnyScore(async (score, before) => {
    const lines = score.sections.flatMap(section => section.lines);
    fc.pre(lines.length > 0);
    const line = lines[score.seed % lines.length];
    const [note] = line.notes;
    const { startSec, durSec } = spanOf(score, note);
    line.notes = [
      {
        ...note,
        beat: note.beat + 1,
        beats: note.beats - 2,
        pitchMidi: note.pitchMidi + 2,
      },
    ];
    const outside = arrangement =>
      notesOf(arrangement).filter(
        played =>
          played.startSec < startSec - LOOSE_SEC ||
          played.startSec + played.durSec > startSec + durSec + 1.5,
      );
    expect(JSON.stringify(outside(await play(score)))).toBe(
      JSON.stringify(outside(before)),
    );
  }));

test('clips start on bar lines and add up to the arrangement', () =>
  forAnyScore((score, arrangement) => {
    const clips = cutIntoClips(arrangement);
    for (const { startSec, clip } of clips) {
      const bars =
        (startSec + clip.firstBeatSec) / secondsAt(score, score.beatsPerBar);
      expect(bars).toBeCloseTo(Math.round(bars), 3);
      expect(
        notesOf(clip).filter(note => note.startSec < 0 || note.startSec > 20),
      ).toEqual([]);
    }
    const ascending = (a, b) => a - b;
    const placed = clips
      .flatMap(({ startSec, clip }) =>
        notesOf(clip).map(note => startSec + note.startSec),
      )
      .sort(ascending);
    const whole = notesOf(arrangement)
      .map(note => note.startSec)
      .sort(ascending);
    expect(placed).toHaveLength(whole.length);
    expect(
      placed.filter((sec, index) => Math.abs(sec - whole[index]) > 1e-3),
    ).toEqual([]);
  }));

describe.each(STYLES)('$id', style => {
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
    expect(await paceAt(TEMPO.min)).toBeGreaterThan(usual / 2);
    expect(await paceAt(TEMPO.max)).toBeLessThan(usual * 2.5);
  });
});

test('the drummer fills into a chorus and lands on a crash', async () => {
  const score = sketchScore(findStyle('rock'));
  const [{ notes }] = partsIn(score, await play(score), 'drums');
  const { beat } = score.sections.find(({ kind }) => kind === 'chorus');
  const keysIn = (from, beats) =>
    within(notes, spanOf(score, { beat: from, beats })).map(
      note => note.pitchMidi,
    );
  expect(keysIn(beat - 8, 4)).not.toContain(DRUM_KEYS.floorTom);
  expect(keysIn(beat - 4, 4)).toContain(DRUM_KEYS.floorTom);
  expect(keysIn(beat, 0.25)).toContain(DRUM_KEYS.crash);
});

test('any two styles differ in instruments and in rhythm at one tempo', async () => {
  const prints = [];
  for (const style of STYLES) {
    const { parts } = await play(sketchScore(style, { tempo: 100 }), 'light');
    const slots = parts.flatMap(({ isDrums, notes }) =>
      notes.map(
        note =>
          `${isDrums && note.pitchMidi}/${Math.round(note.startSec / 0.15)}`,
      ),
    );
    prints.push([
      new Set(parts.map(part => JSON.stringify(part.instrument))),
      new Set(slots),
    ]);
  }
  const likeness = (a, b) =>
    [...a].filter(item => b.has(item)).length / new Set([...a, ...b]).size;
  prints.forEach(([instruments, rhythm], index) =>
    prints.slice(index + 1).forEach(other => {
      expect(likeness(instruments, other[0])).toBeLessThanOrEqual(0.5);
      expect(likeness(rhythm, other[1])).toBeLessThan(0.6);
    }),
  );
});

test('a seed repeats its performance, and another seed does not', async () => {
  const [first, again, other] = await Promise.all(
    [1, 1, 2].map(seed => play({ ...sketchScore(STYLES[0]), seed }, 'light')),
  );
  expect(again).toEqual(first);
  expect(other.parts).not.toEqual(first.parts);
});

test('an unknown style is named', () =>
  expect(
    play({ ...sketchScore(STYLES[0]), styleId: 'polka' }),
  ).rejects.toMatchObject({
    key: 'music.unknownStyle',
    values: { id: 'polka' },
  }));
