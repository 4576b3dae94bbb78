/** How long a song should be when nobody says. */
import { clamp } from '../../arithmetic';
import { Problem } from '../../problem';
import type { Pronouncer } from '../lyrics/pronouncer';
import { LENGTHS, TEMPO } from '../score/limits';
import type { Proposal } from '../score/proposal';
import { findStyle } from '../styles/catalogue';
import { briefFor, type Brief } from './brief';
import { isWithin, readLyrics } from './check';
import { barsWithin, develop, fitDraft, secondsFor } from './form';
import { countBars } from './parts';
import { runAtOnce } from './runAtOnce';

/** Repeats take a song towards its format's usual length, up to this many times its words' own. */
const MOST_STRETCH = 2.2;

function lengthFor(brief: Brief): number {
  const { metre, format } = brief;
  const { min, max, usual } = LENGTHS[format];
  const draft = runAtOnce(fitDraft(brief, max));
  if (!draft) {
    return max;
  }
  const written = secondsFor(metre, draft.parts);
  const aim = Math.min(usual, written * MOST_STRETCH);
  const shapeSec =
    format === 'shortVideo' ? clamp(written + usual / 4, usual, max) : max;
  const parts = develop(draft, aim, shapeSec);
  const seconds = secondsFor(metre, parts);
  const canRingLonger = barsWithin(metre, seconds + 1) === countBars(parts);
  return clamp(seconds + Number(canRingLonger), min, max);
}

/** Whole seconds within the format's limits. A proposal that `checkProposal` would refuse gets the format's usual length. */
export function naturalLength(
  proposal: Omit<Proposal, 'durationSec'>,
  pronouncer: Pronouncer,
): number {
  const { usual } = LENGTHS[proposal.format];
  if (!findStyle(proposal.styleId) || !isWithin(proposal.tempo, TEMPO)) {
    return usual;
  }
  try {
    return lengthFor(
      briefFor(proposal, runAtOnce(readLyrics(proposal, pronouncer))),
    );
  } catch (error) {
    if (error instanceof Problem) {
      return usual;
    }
    throw error;
  }
}
