/** The pieces that a form is built from: sections with their words laid out, but no notes yet. */
import { sum } from '../../arithmetic';
import type { SectionKind } from '../score/proposal';
import type { Brief, Lyric, Stanza } from './brief';
import type { Stretch } from './given/parts';
import {
  choosePhraseBeats,
  isHurried,
  layOut,
  type Layout,
  type Pacing,
} from './layout';
import { rapPacing } from './rap';

/** Which of the song's tunes and progressions a section uses. */
export type Role = 'verse' | 'chorus' | 'bridge';

export type SungPart = Layout & {
  kind: SectionKind;
  role: Role;
  lyrics: Lyric[];
  spoken?: boolean;
  /** Words that return late in a long song get other chords, and a bridge a new tune too. */
  variation?: number;
  /** On a given tune, this takes the place of `phrases`. */
  stretch?: Stretch;
};

/** An instrument plays the song's hook, or a solo of its own. */
export type PlayedPart = {
  kind: SectionKind;
  plays: 'hook' | 'solo';
  bars: number;
};

export type Part = SungPart | PlayedPart;

export type PartMaker = (stanza: Stanza, opensSong?: boolean) => SungPart;

const LULLABY_PACING = { rate: 3.4, shortestNoteSec: 0.29 };
const CHORUS_PACING = { hurry: 0.9 };

export const isSung = (part: Part): part is SungPart => 'lyrics' in part;

export const countBars = (parts: readonly Part[]): number =>
  sum(parts.map(({ bars }) => bars));

export const roleOf = (kind: SectionKind): Role =>
  kind === 'intro' || kind === 'outro' ? 'chorus' : kind;

export function holdsName({ format }: Brief, kind: SectionKind): boolean {
  return kind === 'chorus' && (format === 'forSomeone' || format === 'lullaby');
}

/** With time to spare, a lullaby has no quick notes, and a chorus is broader than its verse. */
function sungPacing({ format }: Brief, role: Role, pacing: Pacing): Pacing {
  if (isHurried(pacing)) {
    return pacing;
  }
  if (format === 'lullaby') {
    return { ...pacing, ...LULLABY_PACING };
  }
  return role === 'chorus' ? { ...pacing, ...CHORUS_PACING } : pacing;
}

/** Sections of one role get phrases of one length, so that they can share a tune. */
export function createPartMaker(
  brief: Brief,
  usual: Pacing,
  givenPhraseBeats?: number,
): PartMaker {
  const phraseBeats: Partial<Record<Role, number>> = {};
  return ({ kind, lyrics }, opensSong = false) => {
    const role = roleOf(kind);
    const spoken = role === 'verse' && brief.manner.rap;
    const pacing = spoken ? rapPacing(usual) : sungPacing(brief, role, usual);
    const alike = brief.stanzas.filter(stanza => stanza.kind === role);
    phraseBeats[role] ??=
      givenPhraseBeats ??
      choosePhraseBeats(
        brief,
        pacing,
        (alike.length ? alike : brief.stanzas).flatMap(stanza => stanza.lyrics),
      );
    const layout = layOut(brief, pacing, lyrics, {
      phraseBeats: phraseBeats[role],
      opensSong,
      holdsName: holdsName(brief, kind),
      closes: role === 'chorus' && kind !== 'intro',
    });
    return { kind, role, lyrics, spoken, ...layout };
  };
}
