/** New music for the same words in the same bars. The words are the Score's own, so every edit and spelling lasts. */
import { sum } from '../../arithmetic';
import type { Stanza } from '../composer/brief';
import { barsWithin, contrastVerses, fits, type Form } from '../composer/form';
import { PACINGS, phraseLengths } from '../composer/layout';
import {
  createPartMaker,
  isSung,
  roleOf,
  type Part,
  type PartMaker,
  type SungPart,
} from '../composer/parts';
import { setSungParts } from '../composer/sungSections';
import type { Song } from '../composer/theme';
import { writeSections } from '../composer/writeSections';
import type { Score } from '../score/score';
import { endOf } from '../score/time';
import type { Work } from '../work';
import { blocksOf, composeBandBlock, withBlocks } from './blocks';
import { reharmonise } from './reharmonise';
import { hasLines, playedPartOf, songOf, stanzasOf } from './songOf';
import { varyMelody } from './variation';

/** A layout that leaves more of its sections' bars unsung than this is not used. */
const MOST_IDLE_SHARE = 0.25;

type Slot = { index: number; stanza: Stanza; bars: number };

/** From the most natural to the tightest. */
function partMakers(song: Song): PartMaker[] {
  const regular = PACINGS.filter(({ packing }) => packing === 'regular');
  const packed = PACINGS.filter(pacing => !regular.includes(pacing));
  return [
    ...[undefined, ...phraseLengths(song.metre).reverse()].flatMap(beats =>
      regular.map(pacing => createPartMaker(song, pacing, beats)),
    ),
    ...packed.map(pacing => createPartMaker(song, pacing)),
  ];
}

/** Lays out the sections that share a tune, in the way that best fills their bars. */
function* fill(song: Song, slots: Slot[]): Work<SungPart[] | undefined> {
  let best: SungPart[] | undefined;
  let mostIdle = MOST_IDLE_SHARE * sum(slots.map(({ bars }) => bars));
  for (const makePart of partMakers(song)) {
    const parts = slots.map(({ stanza, index }) =>
      makePart(stanza, index === 0),
    );
    const idle = parts.map(({ bars }, at) => slots[at].bars - bars);
    if (Math.min(...idle) >= 0 && sum(idle) <= mostIdle) {
      best = parts.map((part, at) => ({ ...part, bars: slots[at].bars }));
      mostIdle = sum(idle) - 1;
    }
    if (mostIdle < 0) {
      break;
    }
    yield;
  }
  return best;
}

/** There is none for words that edits or a quicker tempo have packed closer than the composer would. */
function* formOf(song: Song, score: Score): Work<Form | undefined> {
  const { sections, beatsPerBar, durationSec } = score;
  const closingBar = barsWithin(score, durationSec);
  const parts: Part[] = sections.map(section => playedPartOf(score, section));
  const last = sections.at(-1)!;
  parts.at(-1)!.bars =
    closingBar + Number(hasLines(last)) - last.beat / beatsPerBar;
  const slots = stanzasOf(score)
    .map((stanza, index) => ({ index, stanza, bars: parts[index].bars }))
    .filter(({ stanza }) => stanza.lyrics.length > 0);

  for (const role of new Set(slots.map(({ stanza }) => roleOf(stanza.kind)))) {
    const alike = slots.filter(({ stanza }) => roleOf(stanza.kind) === role);
    const filled = yield* fill(song, alike);
    if (!filled) {
      return undefined;
    }
    alike.forEach(({ index }, at) => (parts[index] = filled[at]));
  }
  return fits(score, parts, durationSec)
    ? { parts: contrastVerses(parts), closingBar }
    : undefined;
}

/** New chords and solos around the singer's melody. */
function* rearrange(score: Score, seed: number): Work<Score> {
  const song = songOf(score, seed);
  const blocks = blocksOf(yield* reharmonise(score, seed));
  for (const [index, block] of blocks.entries()) {
    const part = playedPartOf(score, block);
    if (!hasLines(block) && part.plays === 'solo') {
      blocks[index] = yield* composeBandBlock(song, blocks, part, index);
    }
  }
  return withBlocks(score, blocks);
}

/** As much as can change without a new rhythm, which is all that a hummed tune allows. */
export function* rework(score: Score, seed: number): Work<Score> {
  return yield* varyMelody(yield* rearrange(score, seed), seed);
}

/** A hummed tune stays, note for note. */
export function* recompose(score: Score, seed: number): Work<Score> {
  if (score.tune) {
    return yield* rearrange(score, seed);
  }
  const song = songOf(score, seed);
  const form = yield* formOf(song, score);
  if (!form) {
    return yield* rework(score, seed);
  }
  const sung = yield* setSungParts(song, form.parts.filter(isSung));
  const endBeat = endOf(score.sections.at(-1)!);
  return { ...score, ...(yield* writeSections(song, form, sung, endBeat)) };
}
