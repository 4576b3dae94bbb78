import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { newFolder } from '../../../test/folders';
import { likenessDb, output, probe } from '../../../test/inspect';
import { desktopPlatform } from '../../../test/services';
import { encodeSong } from '../aac';

const SECONDS = 3;
const SWEEP = `aevalsrc=0.5*sin(2*PI*(110+200*t)*t):c=stereo:s=44100:d=${SECONDS}`;
const NO_EDIT_LIST = ['-use_editlist', '0'];
const home = newFolder();
const platform = desktopPlatform(home);
const at = file => path.join(home, file);
const label = { tags: { TITLE: 'Sweep' } };

beforeAll(() => {
  fs.mkdirSync(at('work'));
  output(
    'ffmpeg',
    '-f',
    'lavfi',
    '-i',
    SWEEP,
    '-sample_fmt',
    's16',
    at('song.flac'),
  );
});

/** FFmpeg, set to behave as another system's encoder does. */
const encoderWith =
  (...settings) =>
  async (wav, m4a) =>
    output(
      'ffmpeg',
      '-y',
      '-i',
      at(wav),
      '-aac_coder',
      'fast',
      '-b:a',
      '256k',
      ...settings,
      at(m4a),
    );

async function encodedBy(encode) {
  const codecs = {
    ...platform,
    transcoder: { ...platform.transcoder, encode },
  };
  const files = { flac: 'song.flac', scratch: 'work', m4a: 'song.m4a' };
  await encodeSong(codecs, { ...files, label, durationSec: SECONDS }, {});
  return at('song.m4a');
}

test('a delay that the encoder does not record is measured and edited out', async () => {
  const late = encoderWith(
    '-af',
    'adelay=1024S:all=1,apad=pad_len=4096',
    ...NO_EDIT_LIST,
  );
  await late('song.flac', 'late.m4a');
  expect(likenessDb(at('song.flac'), at('late.m4a'))).toBeLessThan(1);
  expect(likenessDb(at('song.flac'), await encodedBy(late))).toBeGreaterThan(
    20,
  );
});

test('a delay that the encoder records in a tag, as Apple’s does, outlives the new tags', async () => {
  const iTunSMPB = ' 00000000 00000400 00000334 00000000000204CC';
  const file = await encodedBy(async (wav, m4a) => {
    await encoderWith(...NO_EDIT_LIST)(wav, 'bare.m4a');
    await platform.engine.writeM4a(
      'bare.m4a',
      { tags: { iTunSMPB, GENRE: 'Old' } },
      m4a,
    );
  });
  expect(probe(file).tags).toMatchObject({
    title: 'Sweep',
    itunsmpb: iTunSMPB,
  });
  expect(probe(file).tags).not.toHaveProperty('genre');
  expect(likenessDb(at('song.flac'), file)).toBeGreaterThan(20);
});

test.each([
  ['a tenth of a second short', encoderWith('-t', `${SECONDS - 0.1}`)],
  ['half a second long', encoderWith('-af', 'apad=pad_dur=0.5')],
  ['silent', encoderWith('-af', 'volume=0')],
  ['no sound file', async (_, m4a) => fs.writeFileSync(at(m4a), 'nothing')],
])('a copy that is %s is refused', async (_, encode) => {
  await expect(encodedBy(encode)).rejects.toThrow('exporting.unfaithful');
});

test('however an M4A file is damaged, the engine copies it or says so', async () => {
  const whole = fs.readFileSync(await encodedBy(platform.transcoder.encode));
  const place = fc.nat(whole.indexOf('mdat') + 4);
  const byte = fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(place, byte)),
      fc.option(place, { freq: 2 }),
      async (changes, cut) => {
        const bytes = Buffer.from(whole);
        changes.forEach(([index, value]) => (bytes[index] = value));
        fs.writeFileSync(
          at('damaged.m4a'),
          bytes.subarray(0, cut ?? undefined),
        );
        const answer = await platform.engine
          .writeM4a('damaged.m4a', label, 'copy.m4a', {
            delayFrames: 1,
            frames: 1,
          })
          .then(
            () => 'Copied',
            error => error.message,
          );
        expect(answer).toMatch(
          cut === null ? /^(Copied|Damaged file)/ : /^Damaged file/,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
