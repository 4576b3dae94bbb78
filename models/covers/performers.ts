/** Singers and soloists who range far wider than the app's own, so that real ones are no surprise to the network. */
import { clamp, mean } from '../../src/arithmetic';
import type {
  BandClip,
  Instrument,
  PlayedNote,
} from '../../src/music/arranger/bandClip';
import type { Random } from '../../src/music/random';
import type { Score } from '../../src/music/score/score';
import { spanOf } from '../../src/music/score/time';
import type { VocalClip, VocalPart } from '../../src/music/singer/vocalClip';
import { SAMPLED } from '../instruments/programs';

const LOWEST_SOLO_KEY = 52;
const SOLOISTS = SAMPLED.filter(
  ({ middleKey = 0 }) => middleKey >= LOWEST_SOLO_KEY,
);
/** Brass, reeds and pipes, which take the tune more often than the rest. */
const WINDS = SOLOISTS.filter(({ program }) => program >= 56 && program < 80);

export function anotherSinger(random: Random): (clip: VocalClip) => VocalClip {
  const shift = random.pick([0, 0, 0, 12]);
  const formants = random.between(0.88, 1.12);
  const vibrato = random.pick([0, 0.3, 0.6, 1.2]);
  const vibratoHz = random.between(4.5, 7);
  const restyle = (part: VocalPart): VocalPart => ({
    ...part,
    vibratoHz,
    formantScale: part.formantScale * formants,
    notes: part.notes.map(note => ({
      ...note,
      pitchMidi: note.pitchMidi + shift,
      vibratoSemitones: vibrato * random.next(),
      scoopSemitones: random.chance(0.2)
        ? random.between(0, 4)
        : note.scoopSemitones,
      forceDb: clamp(note.forceDb + random.between(-5, 5), -20, 20),
    })),
  });
  return clip => ({
    ...clip,
    lead: restyle(clip.lead),
    backing: clip.backing.map(restyle),
  });
}

function synthLead(random: Random): Instrument {
  const wave = random.pick(['triangle', 'saw', 'square'] as const);
  return {
    kind: 'synth',
    patch: {
      oscillators: [{ wave, level: 1 }],
      amp: { attackSec: 0.01, decaySec: 0.3, sustain: 0.7, releaseSec: 0.08 },
    },
  };
}

/** The sung tune on one instrument, with some of its notes broken into runs. */
export function soloOf(score: Score, random: Random): BandClip {
  const { program, middleKey = 0 } = random.pick(
    random.pick([SOLOISTS, SOLOISTS, WINDS]),
  );
  const sung = score.sections.flatMap(({ lines }) =>
    lines.flatMap(({ notes }) => notes),
  );
  const middle = mean(sung.map(({ pitchMidi }) => pitchMidi));
  const shift =
    12 * Math.round((middleKey + random.between(0, 10) - middle) / 12);
  const busy = random.next();
  const notes = sung.flatMap((note): PlayedNote[] => {
    const { startSec, durSec } = spanOf(score, note);
    const steps = random.chance(busy)
      ? Math.ceil(durSec / random.between(0.15, 0.4))
      : 1;
    const stride = random.pick([-3, -2, -1, 1, 2, 3]);
    return Array.from({ length: steps }, (_, step) => ({
      startSec: startSec + (step * durSec) / steps,
      durSec: (durSec / steps) * random.pick([0.8, 1, 1]),
      pitchMidi: note.pitchMidi + shift + stride * (step % 4),
      velocity: random.between(0.55, 0.95),
    }));
  });
  const instrument: Instrument = random.chance(0.08)
    ? synthLead(random)
    : { kind: 'sampled', program };
  return {
    seed: score.seed,
    beatSec: 60 / score.tempo,
    firstBeatSec: 0,
    roomSec: 1,
    parts: [{ instrument, channel: { gainDb: 0 }, notes }],
  };
}
