/** The plain line, or the plain beat, on which all instruments are made equally loud. */
import path from 'node:path';
import { openEngine } from '../../desktop/engine';
import { measureLoudness } from '../../test/loudness';
import type {
  BandClip,
  Instrument,
  PlayedNote,
} from '../../src/music/arranger/bandClip';

/** The synthesisers hold the same two figures, in engine/band/instrument.h. */
export const REFERENCE_LUFS = -23;
const VELOCITY = 0.75;

/** Long enough for the clip and the mix's closing fade. */
const REFERENCE_SEC = 9;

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

export function referenceClip(
  instrument: Instrument,
  middleKey = 60,
): BandClip {
  const drums = instrument.kind === 'kit' || instrument.kind === 'drumMachine';
  return {
    seed: 1,
    beatSec: BEAT_SEC,
    firstBeatSec: 0,
    roomSec: 1,
    parts: [
      {
        instrument,
        channel: { gainDb: 0 },
        notes: drums ? backbeat() : line(middleKey),
      },
    ],
  };
}

/** In LUFS, played by the engine into the folder `scratch`. */
export async function referenceLoudness(
  scratch: string,
  instrument: Instrument,
  middleKey?: number,
): Promise<number> {
  const engine = openEngine(scratch);
  await engine.play(referenceClip(instrument, middleKey), 'reference.clip');
  await engine.mix(
    {
      durationSec: REFERENCE_SEC,
      vocals: [],
      band: [{ startSec: 0, clip: 'reference.clip' }],
      tags: {},
      gains: { vocalsDb: 0, bandDb: 0 },
    },
    'reference.flac',
  );
  return measureLoudness(path.join(scratch, 'reference.flac')).lufs;
}
