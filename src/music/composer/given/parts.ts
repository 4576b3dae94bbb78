/** Lays stanzas out on a given tune, as parts that the form can be built from. */
import { roundUp } from '../../../arithmetic';
import type { Note } from '../../score/score';
import type { Tune } from '../../score/tune';
import type { Brief } from '../brief';
import { refrainOf } from '../hook';
import { beatsNear, gridFor } from '../metre';
import { roleOf, type PartMaker } from '../parts';
import { findDownbeats, layPhrases, pickupOf } from './bars';
import {
  getStanzaOutline,
  planCourses,
  type Outline,
  type Repeats,
} from './course';
import { cutTune } from './cut';

/** A part's stretch of the tune, at the pitch of the recording. */
export type Stretch = {
  notes: Note[];
  /** How many of them each line has. */
  lengths: number[];
  lastPhraseLength: number;
  /** How many of them, from the first, are the tune's first statement. */
  stated: number;
};

export type Fitting = Repeats & { doubleTime: boolean };

/** From the most comfortable to the tightest. */
export const FITTINGS: readonly Fitting[] = [
  { finishTune: true, fillSections: true, doubleTime: false },
  { finishTune: true, fillSections: false, doubleTime: false },
  { finishTune: false, fillSections: false, doubleTime: false },
  { finishTune: true, fillSections: false, doubleTime: true },
  { finishTune: false, fillSections: false, doubleTime: true },
];

const SHORTEST_HURRIED_NOTE_SEC = 0.17;

/** The written stanzas, and the chorus that the form makes where there is none. */
export function outlinesOf(
  brief: Pick<Brief, 'format' | 'stanzas'>,
): Outline[] {
  const { stanzas } = brief;
  const outlines = stanzas.map(getStanzaOutline);
  return brief.format === 'jingle15' ||
    stanzas.some(({ kind }) => kind === 'chorus')
    ? outlines
    : [
        ...outlines,
        getStanzaOutline({ kind: 'chorus', lyrics: refrainOf(brief) }),
      ];
}

export function createTunePartMaker(
  brief: Brief,
  tune: Tune,
  fitting: Fitting,
): PartMaker {
  const { metre } = brief;
  const grid = gridFor(metre, SHORTEST_HURRIED_NOTE_SEC);
  const asSung = beatsNear(metre, 60 / tune.tempo);
  const hurries = fitting.doubleTime && asSung > grid.step;
  const phrases = cutTune(tune);
  const barred = findDownbeats(metre, hurries ? asSung / 2 : asSung, phrases);
  const outlines = outlinesOf(brief);
  const courseOf = planCourses(phrases, outlines, fitting);
  const pickup = Math.max(
    ...outlines.map(outline =>
      pickupOf(metre, barred[courseOf(outline).start]),
    ),
  );

  return stanza => {
    const { start, order, shares, lines, states } = courseOf(
      getStanzaOutline(stanza),
    );
    const { notes, bars } = layPhrases(metre, barred, order, pickup);
    return {
      kind: stanza.kind,
      role: roleOf(stanza.kind),
      lyrics: lines.map(index => stanza.lyrics[index]),
      bars: fitting.fillSections ? roundUp(bars, 2) : bars,
      grid,
      phrases: [],
      stretch: {
        notes,
        lengths: shares.map(share => share.notes),
        lastPhraseLength: phrases[order.at(-1)!].length,
        stated: states ? phrases.slice(start).flat().length : 0,
      },
    };
  };
}
