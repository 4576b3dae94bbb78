/**
 * Renders the songs that the melody network learns from, in every style. Each has its band, its
 * singers, the same tune on an instrument, and the true pitches of both.
 *
 *     npx tsx models/covers/lessons.ts FOLDER
 */
import fs from 'node:fs';
import path from 'node:path';
import { openEngine } from '../../desktop/engine';
import { ROOT } from '../../desktop/folders';
import { writeScore } from '../../src/generation/makeSong';
import { arrange } from '../../src/music/arranger/arrange';
import { cutIntoClips } from '../../src/music/arranger/clips';
import { createRandom, type Random } from '../../src/music/random';
import type { Placed } from '../../src/music/score/placed';
import { MOODS } from '../../src/music/score/proposal';
import type { Score } from '../../src/music/score/score';
import { createVocalClips } from '../../src/music/singer/perform';
import { VOICES } from '../../src/music/singer/voices';
import { STYLES } from '../../src/music/styles/catalogue';
import { runInSlices } from '../../src/music/work';
import { proposalFromLyrics } from '../../src/writing/fromLyrics';
import { anotherSinger, soloOf } from './performers';

const SONGS = 150;
const SONG_SEC = 24;
const LINES = 4;

async function composeLesson(seed: number, random: Random): Promise<Score> {
  const { id: voiceId, language } = random.pick(VOICES);
  const file = language === 'en' ? 'speed.txt' : `${language}/tuning.txt`;
  const verse = fs
    .readFileSync(path.join(ROOT, 'bench/lyrics', file), 'utf8')
    .match(/\S.*/g)!;
  const lines = Array.from({ length: LINES }, () => random.pick(verse));
  const proposal = await proposalFromLyrics(
    {
      sentence: '',
      format: 'shortVideo',
      answer: '',
      styleId: STYLES[seed % STYLES.length].id,
      mood: random.pick(MOODS),
      language,
      voiceId,
      durationSec: SONG_SEC,
    },
    [{ kind: random.pick(['verse', 'chorus'] as const), lines }],
    seed,
  );
  return writeScore({
    proposal,
    seed,
    quality: 'standard',
    source: { kind: 'text', text: null, mediaPath: null, ocrText: null },
  });
}

async function renderLesson(seed: number, folder: string): Promise<void> {
  const random = createRandom(seed, 'lesson');
  const score = await composeLesson(seed, random);
  const quality = random.pick(['light', 'standard', 'standard'] as const);
  const engine = openEngine(folder);
  fs.mkdirSync(path.join(folder, 'clips'), { recursive: true });

  let count = 0;
  async function record<Clip>(
    clips: Placed<Clip>[],
    write: (clip: Clip, file: string) => Promise<void>,
  ): Promise<Placed<string>[]> {
    const files = [];
    for (const { startSec, clip } of clips) {
      files.push({ startSec, clip: `clips/${count}` });
      await write(clip, `clips/${count++}`);
    }
    return files;
  }

  const restyle = anotherSinger(random);
  // A band that took the tune would play a melody that no label names.
  const sections = score.sections.map(section => ({ ...section, tune: [] }));
  const whole = { durationSec: SONG_SEC, tags: {} };
  await engine.mix(
    {
      ...whole,
      vocals: await record(
        await runInSlices(createVocalClips(score, quality)),
        (clip, file) => engine.sing(restyle(clip), file),
      ),
      band: await record(
        cutIntoClips(
          await runInSlices(arrange({ ...score, sections }, quality)),
        ),
        engine.play,
      ),
      stems: { vocals: 'vocals.flac', band: 'band.flac', lead: 'lead.flac' },
    },
    'clips/song.flac',
  );
  const solo = soloOf(score, random);
  await engine.mix(
    {
      ...whole,
      vocals: [],
      band: await record([{ startSec: 0, clip: solo }], engine.play),
    },
    'solo.flac',
  );
  const { pitches } = await engine.trackFile('lead.flac', SONG_SEC);
  fs.rmSync(path.join(folder, 'clips'), { recursive: true });
  fs.writeFileSync(
    path.join(folder, 'labels.json'),
    JSON.stringify({ sung: pitches, played: solo.parts[0].notes }),
  );
}

async function main(folder: string): Promise<void> {
  for (let seed = 0; seed < SONGS; seed++) {
    const lesson = path.join(folder, String(seed));
    if (!fs.existsSync(path.join(lesson, 'labels.json'))) {
      await renderLesson(seed, lesson);
    }
  }
}

main(process.argv[2]);
