/** The plain line, or the plain beat, on which all instruments are made equally loud. */
import path from 'node:path';
import { openEngine } from '../../desktop/engine';
import { measureLoudness } from '../../test/sound';
import type { Instrument, PlayedNote } from '../../src/music/arranger/bandClip';
import type { SoundPack } from '../../src/music/soundPack';

/** The synthesisers hold the same two figures, in engine/band/instrument.h. */
export const REFERENCE_LUFS = -23;
const VELOCITY = 0.75;

/** Keeps the mix's closing fade clear of the last note. */
const TAIL_SEC = 2;

const BEAT_SEC = 0.5;
const LINE_STEPS = [-7, -5, -3, 0, 2, 4, 7, 5, 1, -2, -4, -1];
const LINE_BEATS = [1, 0.5, 0.5, 2, 1, 1, 2, 1, 1, 2, 1, 3];
const [KICK, SNARE, HI_HAT] = [36, 38, 42];

function note(beat: number, beats: number, pitchMidi: number): PlayedNote {
  return {
    startSec: beat * BEAT_SEC,
    durSec: beats * BEAT_SEC,
    pitchMidi,
    velocity: VELOCITY,
  };
}

function line(middleKey: number): PlayedNote[] {
  let end = 0;
  return LINE_BEATS.map((beats, index) => {
    end += beats;
    return note(end - beats, beats, middleKey + LINE_STEPS[index]);
  });
}

function backbeat(): PlayedNote[] {
  return Array.from({ length: 16 }, (_, beat) => [
    note(beat, 0.5, beat % 2 ? SNARE : KICK),
    note(beat, 0.5, HI_HAT),
    note(beat + 0.5, 0.5, HI_HAT),
  ]).flat();
}

/**
 * Plays notes with no effect and no change of level, and returns the FLAC file made in `scratch`.
 * A `pack` is looked for there too.
 */
export async function playAlone(
  scratch: string,
  instrument: Instrument,
  notes: PlayedNote[],
  pack?: SoundPack,
): Promise<string> {
  const engine = openEngine(scratch, scratch);
  const parts = [{ instrument, channel: { gainDb: 0 }, notes }];
  await engine.play(
    { seed: 1, beatSec: BEAT_SEC, firstBeatSec: 0, roomSec: 1, pack, parts },
    'alone.clip',
  );
  await engine.mix(
    {
      durationSec:
        TAIL_SEC +
        Math.max(...notes.map(({ startSec, durSec }) => startSec + durSec)),
      vocals: [],
      band: [{ startSec: 0, clip: 'alone.clip' }],
      tags: {},
      gains: { vocalsDb: 0, bandDb: 0 },
    },
    'alone.flac',
  );
  return path.join(scratch, 'alone.flac');
}

export async function referenceLoudness(
  scratch: string,
  instrument: Instrument,
  middleKey = 60,
  pack?: SoundPack,
): Promise<number> {
  const drums = instrument.kind === 'kit' || instrument.kind === 'drumMachine';
  const notes = drums ? backbeat() : line(middleKey);
  return measureLoudness(await playAlone(scratch, instrument, notes, pack))
    .lufs;
}
