/** From a proposal to a Score: the form, then each section's rhythm, chords and pitches. */
import type { Pronouncer } from '../lyrics/pronouncer';
import { parseKey } from '../score/key';
import type { Proposal } from '../score/proposal';
import type { Score } from '../score/score';
import type { Work } from '../work';
import { briefFor } from './brief';
import { checkSettings, fitLyrics, readLyrics } from './check';
import { planForm } from './form';
import { setPartsToTune } from './given/sections';
import { toBeats } from './metre';
import { isSung } from './parts';
import { songFor } from './song';
import { setSungParts } from './sungSections';
import { writeSections } from './writeSections';

/** Throws a Problem for a proposal that `checkProposal` refuses. */
export function* compose(
  proposal: Proposal,
  pronouncer: Pronouncer,
  seed: number,
): Work<Score> {
  const { passages, ...settings } = proposal;
  const stanzas = yield* readLyrics({ ...settings, passages }, pronouncer);
  const [fault] = checkSettings(proposal);
  if (fault) {
    throw fault.problem;
  }
  const { durationSec } = settings;
  const brief = briefFor(proposal, stanzas);
  const { metre } = brief;
  const form = planForm(yield* fitLyrics(brief, durationSec), durationSec);
  yield;
  const key = parseKey(proposal.key)!;
  const song = songFor(brief, { ...settings, key }, seed);
  yield;
  const parts = form.parts.filter(isSung);
  const sung = yield* brief.tune
    ? setPartsToTune(song, brief.tune, parts)
    : setSungParts(song, parts);
  const music = yield* writeSections(
    song,
    form,
    sung,
    Math.floor(toBeats(metre, durationSec)),
  );
  return { ...settings, seed, key, ...metre, ...music };
}
