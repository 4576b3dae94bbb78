/** Cuts an arrangement into the clips that the engine renders one at a time. */
import { deriveSeed } from '../random';
import type { Placed } from '../score/placed';
import type { Arrangement } from './arrangement';
import type { BandClip, PlayedNote } from './bandClip';

/** A clip is the whole number of bars nearest to this, so the cuts depend on the tempo alone. */
const CLIP_SEC = 16;
/** A clip opens this long before its bar line, to take in the notes played ahead of the beat. */
const LEAD_IN_SEC = 0.04;

/** Finer than the ear, and coarse enough that equal music gives equal clips. */
const rounded = (value: number): number => Math.round(value * 1e4) / 1e4;

/** Bars in which no note starts have no clip. */
export function cutIntoClips({
  seed,
  barSec,
  beatSec,
  roomSec,
  pack,
  parts,
}: Arrangement): Placed<BandClip>[] {
  const clipSec = Math.round(CLIP_SEC / barSec) * barSec;
  const clips: Placed<BandClip>[] = [];

  function open(index: number): Placed<BandClip> {
    const firstBeatSec = index === 0 ? 0 : LEAD_IN_SEC;
    return {
      startSec: rounded(index * clipSec - firstBeatSec),
      clip: {
        seed: deriveSeed(seed, 'clip', index),
        beatSec,
        firstBeatSec,
        roomSec,
        pack,
        parts: [],
      },
    };
  }

  for (const { instrument, channel, notes } of parts) {
    const shares: PlayedNote[][] = [];
    for (const note of notes) {
      const index = Math.floor((note.startSec + LEAD_IN_SEC) / clipSec);
      const { startSec, clip } = (clips[index] ??= open(index));
      if (!shares[index]) {
        shares[index] = [];
        clip.parts.push({ instrument, channel, notes: shares[index] });
      }
      shares[index].push({
        startSec: Math.max(0, rounded(note.startSec - startSec)),
        durSec: rounded(note.durSec),
        pitchMidi: note.pitchMidi,
        velocity: rounded(note.velocity),
      });
    }
  }
  return clips.filter(Boolean);
}
