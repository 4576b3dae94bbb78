/** The few bars by which a style or a singer is tried out. They are composed like any song. */
import { compose } from '../music/composer/compose';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { LENGTHS } from '../music/score/limits';
import type { Quality } from '../music/score/proposal';
import type { Score } from '../music/score/score';
import type { Voice } from '../music/singer/voices';
import { findStyle } from '../music/styles/catalogue';
import { runInSlices } from '../music/work';
import type { Brief } from '../writing/brief';
import { proposalFromLyrics } from '../writing/fromLyrics';
import { COUPLETS } from './couplets';

const SEED = 1;
/** A short video opens on its hook, so nobody waits through an intro. A hook is never rapped. */
const SUNG = { format: 'shortVideo', kind: 'chorus' } as const;
const RAPPED = { format: 'full', kind: 'verse' } as const;

export type Excerpt = Pick<
  Brief,
  'styleId' | 'mood' | 'language' | 'voiceId'
> & { quality: Quality };

/** The style as this song would have it: in its mood and language, with its singer. */
export function styleExcerpt(
  styleId: string,
  { mood, language, voiceId }: Brief,
): Excerpt {
  return { styleId, mood, language, voiceId, quality: 'standard' };
}

/** Every singer gets the same small band and no harmonies, so that only the voice differs. */
export function singerExcerpt({ id, language }: Voice): Excerpt {
  return {
    styleId: 'folk',
    mood: 'warm',
    language,
    voiceId: id,
    quality: 'light',
  };
}

export async function composeExcerpt(excerpt: Excerpt): Promise<Score> {
  const { format, kind } = findStyle(excerpt.styleId)?.melody.rap
    ? RAPPED
    : SUNG;
  const proposal = await proposalFromLyrics(
    {
      ...excerpt,
      sentence: '',
      answer: '',
      format,
      durationSec: LENGTHS[format].min,
    },
    [{ kind, lines: COUPLETS[excerpt.language] }],
    SEED,
  );
  return runInSlices(
    compose(proposal, await loadPronouncer(proposal.language), SEED),
  );
}
