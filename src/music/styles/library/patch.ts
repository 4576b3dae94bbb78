/** How the synthesisers' patches are written down. */
import type { Envelope, SynthPatch } from '../../arranger/bandClip';
import type { Sound } from '../band';

export function envelope(
  attackSec: number,
  decaySec: number,
  sustain: number,
  releaseSec: number,
): Envelope {
  return { attackSec, decaySec, sustain, releaseSec };
}

export function synth({
  name,
  program,
  range,
  channel,
  ...patch
}: Omit<Sound, 'instrument'> & SynthPatch): Sound {
  return {
    name,
    program,
    range,
    channel,
    instrument: { kind: 'synth', patch },
  };
}
