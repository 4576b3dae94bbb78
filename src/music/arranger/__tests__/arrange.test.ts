import fc from 'fast-check';
import { Chord, Note } from 'tonal';
import {
  LOOSE_SEC,
  notesOf,
  partsIn,
  play,
  within,
} from '../../../../test/arrangements';
import { sketchScore } from '../../../../test/sketches';
import { TEMPO } from '../../score/limits';
import { MOODS, SECTION_KINDS } from '../../score/proposal';
import { secondsAt, spanOf } from '../../score/time';
import { findStyle, STYLES } from '../../styles/catalogue';
import { cutIntoClips } from '../clips';

/** Each property has a seed of its own, so between them they meet nearly every style. */
let properties = 0;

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
    { seed: ++properties, numRuns: 25 },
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
