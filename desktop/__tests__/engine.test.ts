import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { SAMPLED } from '../../models/instruments/programs';
import {
  REFERENCE_LUFS,
  referenceLoudness,
} from '../../models/instruments/reference';
import { filesUnder, newFolder } from '../../test/folders';
import { decode, measureLoudness, RATE_HZ, rms } from '../../test/sound';
import { openEngine } from '../engine';

const PIANO = { kind: 'sampled', program: 0 };
const FLUTE = { kind: 'sampled', program: 73 };
const KIT = { kind: 'kit', program: 0 };
const MACHINE = { kind: 'drumMachine', model: 'deep' };
const amp = { attackSec: 0.01, decaySec: 0.3, sustain: 0.7, releaseSec: 0.1 };
const SINE = {
  kind: 'synth',
  patch: { oscillators: [{ wave: 'sine', level: 0.2 }], amp },
};
const SAWS = {
  kind: 'synth',
  patch: {
    oscillators: [
      { wave: 'saw', level: 1, semitones: 0, unison: 3, detuneCents: 20 },
    ],
    amp,
    filter: { cutoffHz: 900, resonance: 0.4, sweepOctaves: 2, sweepSec: 0.2 },
    bend: { semitones: -1, sec: 0.05 },
  },
};
const EVERY_EFFECT = {
  gainDb: -3,
  pan: 0.3,
  highPassHz: 60,
  lowPassHz: 9000,
  drive: 0.2,
  chorus: 0.4,
  reverb: 0.3,
  echo: 0.2,
  pump: 0.6,
};
const STEMS = { vocals: 'vocals.flac', band: 'band.flac', lead: 'lead.flac' };

const part = (instrument, pitches, channel = { gainDb: 0 }) => ({
  instrument,
  channel,
  notes: pitches.map((pitchMidi, beat) => ({
    startSec: beat / 2,
    durSec: 0.43,
    pitchMidi,
    velocity: 0.8,
  })),
});
const clipOf = (...parts) => ({
  seed: 1,
  beatSec: 0.5,
  firstBeatSec: 0,
  roomSec: 1.2,
  parts,
});
const BAND = clipOf(
  part(PIANO, [48, 55, 60, 64, 53, 57, 60, 65]),
  part(SAWS, [72, 67, 64, 67, 72, 69, 65, 69], EVERY_EFFECT),
  part(KIT, [36, 38, 36, 38, 36, 38, 46, 42]),
);
const placed = (clip, starts) => starts.map(startSec => ({ startSec, clip }));
const mixOf = changes => ({
  durationSec: 13.37,
  vocals: [],
  band: placed('band.clip', [0, 4, 8, 12]),
  tags: {},
  ...changes,
});

let home;
let engine;
const file = name => path.join(home, name);
const same = (one, other) =>
  fs.readFileSync(file(one)).equals(fs.readFileSync(file(other)));
const peak = samples =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const failureOf = promise =>
  promise.then(
    () => 'none',
    error => error.message,
  );

beforeEach(() => {
  home = newFolder();
  engine = openEngine(home);
});

describe('a mix', () => {
  async function mixWithMelody(changes) {
    await engine.play(BAND, 'band.clip');
    await engine.play(
      clipOf(part(FLUTE, [72, 74, 76, 79, 76], { gainDb: -17 })),
      'melody.clip',
    );
    const mix = mixOf({ vocals: placed('melody.clip', [2, 6, 9]), ...changes });
    return { mix, master: await engine.mix(mix, 'song.flac') };
  }

  it('is a valid FLAC of the exact length, with its tags and waveform', async () => {
    const tags = { TITLE: 'Été = 夏 "x"', LYRICS: 'one\ntwo' };
    const { master } = await mixWithMelody({ tags });
    execFileSync('flac', [
      '--test',
      '--silent',
      '--warnings-as-errors',
      file('song.flac'),
    ]);
    const probe = JSON.parse(
      execFileSync('ffprobe', [
        '-v',
        'error',
        '-of',
        'json',
        '-show_format',
        '-show_streams',
        file('song.flac'),
      ]),
    );
    expect(probe.format.tags).toEqual(tags);
    expect(probe.streams).toMatchObject([
      { channels: 2, sample_rate: '44100', bits_per_raw_sample: '16' },
    ]);
    expect(decode(file('song.flac')).length).toBe(Math.round(13.37 * RATE_HZ));
    expect(master.waveform).toHaveLength(400);
    expect(Math.max(...master.waveform)).toBe(1);
    expect(master.waveform.at(-1)).toBeLessThan(0.05);
  });

  it('is mastered and balanced, and its stems add up to it', async () => {
    await mixWithMelody({ stems: STEMS });
    const names = ['song.flac', STEMS.vocals, STEMS.band].map(file);
    const [song, vocals, band] = names.map(name => measureLoudness(name));
    expect(song.lufs).toBeCloseTo(-14, 0);
    expect(song.peakDb).toBeLessThanOrEqual(-1);
    expect(vocals.lufs - band.lufs).toBeCloseTo(3, 0);
    const [whole, top, bottom] = names.map(name => decode(name));
    expect(
      peak(whole.map((sample, at) => sample - top[at] - bottom[at])),
    ).toBeLessThan(1e-4);
    expect(decode(file(STEMS.lead)).length).toBe(whole.length);
  });

  it.each([
    ['bare drums', part(KIT, [36, 38, 42, 38, 36, 38, 37, 39])],
    ['a very quiet piano', part(PIANO, [60, 64, 67, 72], { gainDb: -30 })],
    ['very loud saws', part(SAWS, [40, 52, 88, 100], { gainDb: 30 })],
  ])('brings %s to the same loudness', async (_, only) => {
    await engine.play(clipOf(only), 'band.clip');
    await engine.mix(mixOf(), 'song.flac');
    const { lufs, peakDb } = measureLoudness(file('song.flac'));
    expect(Math.abs(lufs + 14)).toBeLessThanOrEqual(1);
    expect(peakDb).toBeLessThanOrEqual(-1);
  });

  it('comes out the same from the gains that it reported', async () => {
    const { mix, master } = await mixWithMelody();
    await engine.mix({ ...mix, gains: master.gains }, 'again.flac');
    expect(same('song.flac', 'again.flac')).toBe(true);
  });

  it('has no click where notes, effects, clips or the song start and stop', async () => {
    await engine.play(
      clipOf(part(SINE, [45, 52, 57, 50, 45, 52, 57, 50], EVERY_EFFECT)),
      'band.clip',
    );
    await engine.mix(mixOf(), 'song.flac');
    expect(rms(decode(file('song.flac')))).toBeGreaterThan(0.1);
    expect(
      peak(decode(file('song.flac'), 'highpass=5000,highpass=5000')),
    ).toBeLessThan(5e-4);
  });

  it('of nothing is silence', async () => {
    await engine.play(clipOf(), 'band.clip');
    const { waveform } = await engine.mix(mixOf(), 'song.flac');
    expect(peak(waveform)).toBe(0);
    expect(peak(decode(file('song.flac')))).toBe(0);
  });
});

describe('the band', () => {
  it('plays the same on any thread, and differently for another seed', async () => {
    await Promise.all(['a', 'b', 'c'].map(name => engine.play(BAND, name)));
    await engine.play(BAND, 'later');
    await engine.play({ ...BAND, seed: 2 }, 'other');
    expect(['b', 'c', 'later', 'other'].map(name => same('a', name))).toEqual([
      true,
      true,
      true,
      false,
    ]);
  });

  it('has every instrument that the bank lists', async () => {
    for (const instrument of SAMPLED) {
      await engine.play(
        clipOf(part(instrument, [instrument.middleKey ?? 38])),
        'a',
      );
      expect(fs.statSync(file('a')).size).toBeGreaterThan(10_000);
    }
  });

  it.each([PIANO, KIT, MACHINE, { ...MACHINE, model: 'punchy' }, SINE, SAWS])(
    'plays instrument %# at the common loudness',
    async instrument => {
      const lufs = await referenceLoudness(home, instrument, 62);
      expect(Math.abs(lufs - REFERENCE_LUFS)).toBeLessThan(1.5);
    },
  );
});

describe('a bad request', () => {
  it.each([
    [part({ kind: 'theremin' }, [60]), /"kind" must be one of/],
    [
      part({ kind: 'sampled', program: 127 }, [60]),
      /no instrument .*\/instruments\/sampled-127\.json$/,
    ],
    [part(KIT, [5]), /no key 5/],
    [part(MACHINE, [100]), /no key 100/],
    [part(PIANO, [200]), /"pitchMidi" must be a number from 0 to 127, not 200/],
    [part(PIANO, [NaN]), /"pitchMidi"/],
  ])('is refused by its cause (%#)', async (bad, message) => {
    expect(await failureOf(engine.play(clipOf(bad), 'a'))).toMatch(message);
    expect(filesUnder(home)).toEqual([]);
  });

  it('cannot reach outside the home folder', async () => {
    await engine.play(clipOf(), 'band.clip');
    const inner = openEngine(file('inner'));
    for (const attempt of [
      () => inner.play(BAND, '../a'),
      () => inner.play(BAND, file('a')),
      () => inner.mix(mixOf({ band: placed('../band.clip', [0]) }), 'a'),
      () =>
        inner.mix(mixOf({ band: [], stems: { ...STEMS, lead: '../a' } }), 'a'),
    ]) {
      expect(await failureOf(attempt())).toMatch(
        /not a file inside the home folder/,
      );
    }
    expect(filesUnder(home)).toEqual(['band.clip']);
  });

  it('with a missing or damaged clip names it and leaves no song', async () => {
    const mix = mixOf({ stems: STEMS, gains: { vocalsDb: 0, bandDb: 0 } });
    expect(await failureOf(engine.mix(mix, 'song.flac'))).toMatch(
      /Cannot read .*band\.clip/,
    );
    await engine.play(BAND, 'band.clip');
    fs.writeFileSync(
      file('band.clip'),
      fs.readFileSync(file('band.clip')).fill(0, 600_000, 604_096),
    );
    expect(await failureOf(engine.mix(mix, 'song.flac'))).toMatch(
      /Damaged file: .*band\.clip/,
    );
    expect(filesUnder(home)).toEqual(['band.clip']);
  });

  it('with any value in any field is played or refused, and nothing worse', async () => {
    const clip = clipOf(
      part(SAWS, [60], EVERY_EFFECT),
      part(FLUTE, [72]),
      part(MACHINE, [46]),
    );
    const odd = fc.constantFrom(
      null,
      'x',
      [],
      {},
      true,
      -1e300,
      -48,
      -1,
      0,
      1e-300,
      0.5,
      1,
      9,
      20,
      127,
      22_050,
      1e300,
    );
    await fc.assert(
      fc.asyncProperty(fc.nat(75), odd, async (target, replacement) => {
        let field = 0;
        const changed = JSON.parse(JSON.stringify(clip), (_, value) =>
          field++ === target ? replacement : value,
        );
        expect(await failureOf(engine.play(changed, 'a'))).toMatch(
          /^(none|Bad request: .*)$/,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
