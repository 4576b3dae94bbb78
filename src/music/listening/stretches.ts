/** The parts of a whole song that could become a tune, and the one that is sung most like a first verse. */
import { cheapest, mean, sum } from '../../arithmetic';
import { MAX_TUNE_SEC } from '../score/tune';
import type { Work } from '../work';
import type { MelodyTrack } from './melodyTrack';
import { framesIn, type Frames } from './pitchTrack';

/** In a stretch that is `sung`, what instruments play between the lines is no part of the tune. */
export type Stretch = Frames & { sung: boolean };

export type Survey = {
  /** Who has the melody in each `SLOT` of frames. */
  leads: Lead[];
  /** In order of their starts. None, if there is no melody at all. */
  stretches: Stretch[];
  best?: Stretch;
};

export type Lead = 'voice' | 'instrument' | 'none';

export const SLOT = framesIn(0.2);
const slotsIn = (seconds: number): number =>
  Math.round(framesIn(seconds) / SLOT);

/** A line is sung if it is `sure` for `sureSec`, and then as far to each side as it is `likely`. */
const SINGING = { sure: 0.7, sureSec: 0.6, likely: 0.45 };
/** A consonant, or a note that the band covers, doesn't end a line. */
const LONGEST_LAPSE = slotsIn(0.4);
/** A stretch may start about this often, and may stop this much early to end on a breath. */
const STEP = slotsIn(8);
const SLACK = slotsIn(15);
/** The earliest stretch is selected whose active slot count reaches this ratio of the maximum, in total and in `OPENING`. */
const SUFFICIENT_DENSITY_RATIO = 0.5;
const OPENING = slotsIn(12);
/** With less of its melody sung than this, a song is an instrumental. */
const LEAST_SUNG_SHARE = 0.15;

function* findLeads({ pitches, singing }: MelodyTrack): Work<Lead[]> {
  const leads: Lead[] = [];
  let line = { from: 0, to: -Infinity, sure: 0 };
  for (let slot = 0; slot * SLOT < pitches.length; slot++) {
    const within = (values: number[]): number[] =>
      values.slice(slot * SLOT, (slot + 1) * SLOT);
    leads.push(within(pitches).some(Boolean) ? 'instrument' : 'none');
    const sureness = mean(within(singing));
    if (sureness >= SINGING.likely) {
      line =
        slot - line.to > LONGEST_LAPSE
          ? { ...line, from: slot, sure: 0 }
          : line;
      line.to = slot + 1;
      line.sure += Number(sureness >= SINGING.sure);
      if (line.sure >= slotsIn(SINGING.sureSec)) {
        leads.fill('voice', line.from);
      }
    }
    yield;
  }
  return leads;
}

/** For each slot that is `on`, how many before it are not. */
function gapsBefore(on: boolean[]): number[] {
  let last = -Infinity;
  return on.map((isOn, slot) => {
    const gap = isOn ? slot - last - 1 : -1;
    last = isOn ? slot : last;
    return gap;
  });
}

const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from }, (_, index) => from + index);

/** From the clearest entry in each step, to the clearest breath near the limit. A step with no melody has none. */
function stretchesOver(on: boolean[]): (Frames | undefined)[] {
  const before = gapsBefore(on);
  const after = gapsBefore([...on].reverse()).reverse();
  return range(0, Math.ceil(on.length / STEP)).map(step => {
    const first = cheapest(
      range(step * STEP, Math.min(on.length, (step + 1) * STEP)),
      slot => -before[slot],
    );
    if (!on[first]) {
      return undefined;
    }
    // A slot to each side takes in the ends of the outer notes.
    const from = Math.max(0, first - 1);
    const latest = on.lastIndexOf(true, from + slotsIn(MAX_TUNE_SEC) - 2);
    const last = cheapest(
      range(Math.max(first, latest - SLACK), latest + 1).reverse(),
      slot => -after[slot],
    );
    return { from, to: last + 2 };
  });
}

function selectBestStretch(
  stretches: Stretch[],
  activeSlots: boolean[],
): Stretch | undefined {
  const countActive = (startSlot: number, endSlot: number): number =>
    sum(activeSlots.slice(startSlot, endSlot).map(Number));
  const totalCounts = stretches.map(({ from, to }) =>
    countActive(from / SLOT, Math.ceil(to / SLOT)),
  );
  const openingCounts = stretches.map(({ from }) =>
    countActive(from / SLOT, from / SLOT + OPENING),
  );
  const maxTotalCount = Math.max(...totalCounts);
  const maxOpeningCount = Math.max(...openingCounts);
  return cheapest(
    stretches,
    (_, index) =>
      -Math.min(
        SUFFICIENT_DENSITY_RATIO,
        totalCounts[index] / maxTotalCount,
        openingCounts[index] / maxOpeningCount,
      ),
  );
}

export function* surveySong(track: MelodyTrack): Work<Survey> {
  const leads = yield* findLeads(track);
  const sounding = leads.map(lead => lead !== 'none');
  const voiced = leads.map(lead => lead === 'voice');
  const isSung =
    mean(voiced.map(Number)) > LEAST_SUNG_SHARE * mean(sounding.map(Number));
  const sung = isSung ? stretchesOver(voiced) : [];
  yield;
  const stretches = stretchesOver(sounding).flatMap((played, step) => {
    const slots = sung[step] ?? played;
    return slots
      ? {
          from: slots.from * SLOT,
          to: Math.min(track.pitches.length, slots.to * SLOT),
          sung: slots !== played,
        }
      : [];
  });
  yield;
  const best = selectBestStretch(
    stretches.filter(stretch => stretch.sung === isSung),
    isSung ? voiced : sounding,
  );
  return { leads, stretches, best };
}

export function nearestFirst(stretches: Stretch[], frame: number): Stretch[] {
  const away = ({ from }: Stretch): number => Math.abs(from - frame);
  return [...stretches].sort((a, b) => away(a) - away(b));
}
