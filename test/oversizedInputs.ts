/** Inputs past each stated limit of `linnet make`, for the test of the refusals and for their benchmark. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import sharp from 'sharp';

export type OversizedInput = {
  name: string;
  option: string;
  expectedMessage: RegExp;
  writeFile(file: string): unknown;
};

const LINE = 'The kettle sings at seven\n';
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

function writeSparseFile(file: string, sizeBytes: number): void {
  fs.writeFileSync(file, '');
  fs.truncateSync(file, sizeBytes);
}

function writeTone(file: string, format: string, durationSec: number): void {
  const source = `sine=duration=${durationSec}`;
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-f', 'lavfi', '-i', source],
    ...['-f', format, file],
  ]);
}

/** Only the header states the large size, since only the header may be read. */
async function writeJpegHeader(file: string, sidePx: number): Promise<void> {
  const jpeg = await sharp({
    create: { width: 16, height: 16, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  const heightOffset = jpeg.indexOf(JPEG_FRAME_MARKER) + 5;
  jpeg.writeUInt16BE(sidePx, heightOffset);
  jpeg.writeUInt16BE(sidePx, heightOffset + 2);
  fs.writeFileSync(file, jpeg);
}

export const OVERSIZED_INPUTS: OversizedInput[] = [
  {
    name: 'lyrics of 20,025 characters',
    option: '--lyrics',
    expectedMessage: /20000 characters/,
    writeFile: file => fs.writeFileSync(file, LINE.repeat(801)),
  },
  {
    name: 'a lyrics file of 2 GB',
    option: '--lyrics',
    expectedMessage: /20000 characters/,
    writeFile: file => writeSparseFile(file, 2e9),
  },
  {
    name: 'more words than six minutes hold',
    option: '--lyrics',
    expectedMessage: /this format holds 360/,
    writeFile: file => fs.writeFileSync(file, LINE.repeat(760)),
  },
  {
    name: 'a hum of 62 seconds',
    option: '--hum',
    expectedMessage: /up to 60 seconds/,
    writeFile: file => writeTone(file, 'wav', 62),
  },
  {
    name: 'a song of 11 minutes',
    option: '--cover-of',
    expectedMessage: /up to 10 minutes/,
    writeFile: file => writeTone(file, 'flac', 660),
  },
  {
    name: 'a song file of 2 GB',
    option: '--cover-of',
    expectedMessage: /up to 10 minutes/,
    writeFile: file => writeSparseFile(file, 2e9),
  },
  {
    name: 'a photo of 101 MB',
    option: '--photo',
    expectedMessage: /at most 100 MB/,
    writeFile: file => writeSparseFile(file, 101e6),
  },
  {
    name: 'a photo of 225 megapixels',
    option: '--photo',
    expectedMessage: /at most 210/,
    writeFile: file => writeJpegHeader(file, 15_000),
  },
];
