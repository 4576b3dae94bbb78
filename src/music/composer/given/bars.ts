/** Puts a given tune's phrases on the band's bars. Their rhythm stays; only the gaps between them give, so that each finds its downbeat. */
import { cheapest, modulo, roundUp, sum, traceBack } from '../../../arithmetic';
import type { Note } from '../../score/score';
import {
  beatsNear,
  strengthAt,
  toBeats,
  toSeconds,
  type Metre,
} from '../metre';
import { spacesOf } from './cut';

/** In the band's beats. */
export type Barred = {
  /** From the phrase's first note. */
  notes: Note[];
  /** Where in the bar it starts. */
  phase: number;
  /** How long after its start the tune's next phrase starts. */
  span: number;
};

/** A note accents its beat by its length in pulses, up to this. */
const HEAVIEST_PULSES = 3;
const COSTS = {
  startOnDownbeat: -2.5,
  movedAfterBreath: 2.5,
  movedInFullFlow: 9,
  perBeatMoved: 0.5,
};
const LONGEST_REST_SEC = 2;
/** The least room for a last note and its breath. */
const ENDING_SEC = 0.6;
const HOLD_SEC = 1;
const BREATH_SEC = { shortest: 0.2, usual: 0.33 };

function misfit(
  metre: Metre,
  pulse: number,
  notes: readonly Note[],
  phase: number,
): number {
  const accents = spacesOf(notes).map(
    (space, index) =>
      Math.min(HEAVIEST_PULSES, space / pulse) *
      strengthAt(metre, phase + notes[index].beat),
  );
  return (phase ? 0 : COSTS.startOnDownbeat) - sum(accents);
}

/** `pulse` is the tune's beat, in the band's. */
export function findDownbeats(
  metre: Metre,
  pulse: number,
  phrases: readonly Note[][],
): Barred[] {
  const bar = metre.beatsPerBar;
  const step = Math.min(1, pulse);
  const phases = Array.from({ length: bar / step }, (_, at) => at * step);
  const scaled = phrases.map(notes =>
    notes.map(({ beat, beats, pitchMidi }) => ({
      beat: (beat - notes[0].beat) * pulse,
      beats: beats * pulse,
      pitchMidi,
    })),
  );

  const join = (
    index: number,
    from: number,
    to: number,
  ): { span: number; cost: number } => {
    const last = scaled[index].at(-1)!;
    const sung = (phrases[index + 1][0].beat - phrases[index][0].beat) * pulse;
    const usual = Math.min(
      sung,
      last.beat + last.beats + roundUp(toBeats(metre, LONGEST_REST_SEC), 1),
    );
    const space = usual - last.beat;
    const later = modulo(to - from - usual, bar);
    const canHurry = later > bar / 2 && space + later - bar >= 2 * pulse;
    const moved = canHurry ? later - bar : later;
    const cost =
      COSTS[space > pulse ? 'movedAfterBreath' : 'movedInFullFlow'] +
      COSTS.perBeatMoved * Math.abs(moved);
    return { span: usual + moved, cost: moved ? cost : 0 };
  };

  let totals = phases.map(phase => misfit(metre, pulse, scaled[0], phase));
  const cameFrom = scaled.slice(1).map((notes, index) => {
    const ways = phases.map(to =>
      cheapest(
        phases.map((from, source) => ({
          source,
          total: totals[source] + join(index, from, to).cost,
        })),
        ({ total }) => total,
      ),
    );
    totals = ways.map(
      ({ total }, at) => total + misfit(metre, pulse, notes, phases[at]),
    );
    return ways.map(({ source }) => source);
  });
  const chosen = traceBack(totals, cameFrom).map(at => phases[at]);
  return chosen.map((phase, index) => ({
    notes: scaled[index],
    phase,
    span:
      index + 1 < chosen.length
        ? join(index, phase, chosen[index + 1]).span
        : 0,
  }));
}

/** How far before its section a phrase starts. */
export function pickupOf({ beatsPerBar }: Metre, { phase }: Barred): number {
  const early = beatsPerBar - phase;
  return early <= Math.floor(beatsPerBar / 2) ? early : 0;
}

/** A phrase's last note is held where there is room, and leaves a breath. */
function endBefore(metre: Metre, note: Note, next: number): Note {
  const room = next - note.beat;
  const breath =
    toSeconds(metre, room / 2) < BREATH_SEC.shortest
      ? 0
      : Math.min(room / 2, beatsNear(metre, BREATH_SEC.usual));
  const held = Math.max(note.beats, beatsNear(metre, HOLD_SEC));
  return { ...note, beats: Math.min(held, room - breath) };
}

/** A section that sings the phrases in `order`, and leaves `pickup` beats for whatever follows. */
export function layPhrases(
  metre: Metre,
  phrases: readonly Barred[],
  order: readonly number[],
  pickup: number,
): { notes: Note[]; bars: number } {
  const bar = metre.beatsPerBar;
  const ending = toBeats(metre, ENDING_SEC);
  const notes: Note[] = [];
  const first = phrases[order[0]];
  let start = pickupOf(metre, first) ? first.phase - bar : first.phase;
  for (const [at, index] of order.entries()) {
    const from = start;
    const laid = phrases[index].notes.map(note => ({
      ...note,
      beat: from + note.beat,
    }));
    const last = laid.pop()!;
    if (at === order.length - 1) {
      start = roundUp(last.beat + ending + pickup, bar) - pickup;
    } else if (order[at + 1] === index + 1) {
      start += phrases[index].span;
    } else {
      const { phase } = phrases[order[at + 1]];
      const free = last.beat + Math.max(ending, Math.min(last.beats, bar / 2));
      start = roundUp(free - phase, bar) + phase;
    }
    notes.push(...laid, endBefore(metre, last, start));
  }
  return { notes, bars: (start + pickup) / bar };
}
