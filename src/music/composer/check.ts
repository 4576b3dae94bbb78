/** The rules that a proposal must meet, held once for the form and the command line. Whatever passes can be composed. */
import { sum } from '../../arithmetic';
import { Problem } from '../../problem';
import type { Pronouncer } from '../lyrics/pronouncer';
import { parseKey } from '../score/key';
import {
  LENGTHS,
  MAX_LYRICS_LENGTH,
  MAX_TITLE_LENGTH,
  TEMPO,
} from '../score/limits';
import { FORMATS, MOODS, type Proposal } from '../score/proposal';
import { findVoice } from '../singer/voices';
import { findStyle } from '../styles/catalogue';
import type { Work } from '../work';
import { briefFor, readStanzas, type Brief, type Stanza } from './brief';
import { fitDraft, secondsNeeded, type Draft } from './form';
import { checkLinesFit } from './given/fit';
import { runAtOnce } from './runAtOnce';

export type Fault = { field: keyof Proposal; problem: Problem };

/** Whether the words fit can't be told while one of these is wrong. */
const TIMING_FIELDS: readonly Fault['field'][] = [
  'format',
  'styleId',
  'tempo',
  'durationSec',
];

export function isWithin(
  value: number,
  { min, max }: { min: number; max: number },
): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Everything but the lyrics. */
export function checkSettings(proposal: Proposal): Fault[] {
  const { title, format, mood, styleId, voiceId, key, tempo, durationSec } =
    proposal;
  const faults: Fault[] = [];
  const demand = (
    met: unknown,
    field: Fault['field'],
    ...problem: ConstructorParameters<typeof Problem>
  ): void => {
    if (!met) {
      faults.push({ field, problem: new Problem(...problem) });
    }
  };
  demand(title.trim(), 'title', 'music.emptyTitle');
  demand([...title].length <= MAX_TITLE_LENGTH, 'title', 'music.titleTooLong', {
    max: MAX_TITLE_LENGTH,
  });
  demand(FORMATS.includes(format), 'format', 'music.unknownFormat', {
    id: format,
  });
  demand(MOODS.includes(mood), 'mood', 'music.unknownMood', { id: mood });
  demand(findStyle(styleId), 'styleId', 'music.unknownStyle', { id: styleId });
  demand(findVoice(voiceId), 'voiceId', 'music.unknownVoice', { id: voiceId });
  demand(parseKey(key), 'key', 'music.badKey', { written: key });
  demand(isWithin(tempo, TEMPO), 'tempo', 'music.badTempo', TEMPO);
  if (FORMATS.includes(format)) {
    const { min, max } = LENGTHS[format];
    const wording = min === max ? 'music.fixedLength' : 'music.badLength';
    demand(isWithin(durationSec, { min, max }), 'durationSec', wording, {
      min,
      max,
    });
  }
  return faults;
}

/** Throws a Problem for lyrics that are too long, are empty, can't be sung or overrun their tune. */
export function* readLyrics(
  proposal: Omit<Proposal, 'durationSec'>,
  pronouncer: Pronouncer,
): Work<Stanza[]> {
  const length = sum(
    proposal.passages.flatMap(({ lines }) => lines.map(line => line.length)),
  );
  if (length > MAX_LYRICS_LENGTH) {
    throw new Problem('music.lyricsTooLong', { max: MAX_LYRICS_LENGTH });
  }
  const stanzas = yield* readStanzas(proposal, pronouncer);
  if (stanzas.length === 0) {
    throw new Problem('music.emptyLyrics');
  }
  if (proposal.tune) {
    checkLinesFit(proposal.tune, { format: proposal.format, stanzas });
  }
  return stanzas;
}

/** Throws a Problem that says how long the words need, if the length can't hold them. */
export function* fitLyrics(brief: Brief, seconds: number): Work<Draft> {
  const draft = yield* fitDraft(brief, seconds);
  if (draft) {
    return draft;
  }
  const needed = secondsNeeded(brief);
  const { max } = LENGTHS[brief.format];
  throw needed > max
    ? new Problem('music.tooManyWords', { needed, max })
    : new Problem('music.needsMoreTime', { needed, seconds });
}

export function checkProposal(
  proposal: Proposal,
  pronouncer: Pronouncer,
): Fault[] {
  const faults = checkSettings(proposal);
  try {
    const stanzas = runAtOnce(readLyrics(proposal, pronouncer));
    if (!faults.some(({ field }) => TIMING_FIELDS.includes(field))) {
      runAtOnce(fitLyrics(briefFor(proposal, stanzas), proposal.durationSec));
    }
  } catch (problem) {
    if (!(problem instanceof Problem)) {
      throw problem;
    }
    // The lyrics come first: a title made from empty lyrics is empty too.
    faults.unshift({
      field: problem.key === 'music.needsMoreTime' ? 'durationSec' : 'passages',
      problem,
    });
  }
  return faults;
}
