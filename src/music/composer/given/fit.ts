/** How lyrics lie on a given tune, for the writer and for the check before generating. */
import type { Tune } from '../../score/tune';
import type { Brief } from '../brief';
import { excessInLine } from '../excess';
import { allot, type Share } from './allot';
import { planCourses, type Outline } from './course';
import { cutTune } from './cut';
import { FITTINGS, outlinesOf } from './parts';

/** For each stanza: its lines' shares, and the notes that one more line would have. */
export function fitStanzas(
  tune: Tune,
  stanzas: readonly Outline[],
): { shares: Share[]; next: number }[] {
  const phrases = cutTune(tune);
  const courseOf = planCourses(phrases, stanzas, FITTINGS[0]);
  return stanzas.map(stanza => {
    const { start, shares } = courseOf(stanza);
    const longer = allot(phrases, start, [...stanza.counts, undefined]);
    return {
      shares: shares.slice(0, stanza.counts.length),
      next: longer.shares.at(-1)!.notes,
    };
  });
}

/** Throws a Problem that names the first line with too many words. */
export function checkLinesFit(
  tune: Tune,
  brief: Pick<Brief, 'format' | 'stanzas'>,
): void {
  const shares = fitStanzas(tune, outlinesOf(brief)).flatMap(fit => fit.shares);
  brief.stanzas
    .flatMap(({ lyrics }) => lyrics)
    .forEach((lyric, index) => {
      const excess = excessInLine(lyric, shares[index].room, index);
      if (excess) {
        throw excess;
      }
    });
}
