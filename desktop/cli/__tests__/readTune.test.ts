import fs from 'node:fs';
import path from 'node:path';
import { newFolder } from '../../../test/folders';
import { ODE_TO_JOY, pitchesOf, writeHum } from '../../../test/hums';
import { linnet } from '../../../test/linnet';

const folder = newFolder();
const saved = (name, encoding = '') =>
  writeHum(
    path.join(folder, name),
    ODE_TO_JOY,
    {},
    encoding.split(' ').filter(Boolean),
  );

function expectRefusal(file, cause, env) {
  const { status, stdout, stderr } = linnet(['read-tune', file], env);
  expect([status, stdout]).toEqual([2, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
}

test.each([
  ['8-bit.wav', '-ar 8000 -c:a pcm_u8'],
  ['24-bit.wav', '-ar 96000 -ac 2 -c:a pcm_s24le'],
  ['float.wav', '-ar 44100 -c:a pcm_f32le'],
  ['right only.wav', '-af pan=stereo|c1=c0'],
  ['mélodie.flac', '-ar 22050'],
  ['hum.mp3', '-ar 48000 -ac 2'],
  ['misnamed.wav', '-f mp3'],
  ['voice memo.m4a', '-ar 44100'],
])('%s is read', (name, encoding) => {
  const { tempo, key, heard, sung } = JSON.parse(
    linnet(['read-tune', saved(name, encoding)]).stdout,
  );
  expect([tempo, key]).toEqual([140, 'C major']);
  for (const notes of [heard, sung]) {
    expect(notes.map(note => note.pitchMidi)).toEqual(pitchesOf(ODE_TO_JOY));
  }
});

test('a missing file and a folder are refused', () => {
  expectRefusal(path.join(folder, 'missing.wav'), 'ENOENT');
  expectRefusal(folder, 'isn’t audio');
});

test('an M4A is refused when FFmpeg is missing, or when it is cut short', () => {
  const file = saved('hum.m4a');
  expectRefusal(file, 'needs FFmpeg', { PATH: folder });
  fs.truncateSync(file, 500);
  expectRefusal(file, 'damaged');
});
