/** The pieces that a form is built from: sections with their words laid out, but no notes yet. */
import type { SectionKind } from '../score/proposal';
import { sum } from './arithmetic';
import type { Brief, Lyric, Stanza } from './brief';
import { choosePhraseBeats, layOut, type Layout, type Pacing } from './layout';

/** Which of the song's tunes and progressions a section uses. */
export type Role = 'verse' | 'chorus' | 'bridge';

export type SungPart = Layout & {
  kind: SectionKind;
  role: Role;
  lyrics: Lyric[];
};

/** An instrument plays the song's hook, or a solo of its own. */
export type PlayedPart = {
  kind: SectionKind;
  plays: 'hook' | 'solo';
  bars: number;
};

export type Part = SungPart | PlayedPart;

export type PartMaker = (stanza: Stanza, opensSong?: boolean) => SungPart;

export const isSung = (part: Part): part is SungPart => 'lyrics' in part;

export const countBars = (parts: readonly Part[]): number =>
  sum(parts.map(({ bars }) => bars));

const roleOf = (kind: SectionKind): Role =>
  kind === 'intro' || kind === 'outro' ? 'chorus' : kind;

export function holdsName({ format }: Brief, kind: SectionKind): boolean {
  return kind === 'chorus' && (format === 'forSomeone' || format === 'lullaby');
}

/** Sections of one role get phrases of one length, so that they can share a tune. */
export function createPartMaker(brief: Brief, pacing: Pacing): PartMaker {
  const phraseBeats: Partial<Record<Role, number>> = {};
  return ({ kind, lyrics }, opensSong = false) => {
    const role = roleOf(kind);
    const alike = brief.stanzas.filter(stanza => stanza.kind === role);
    phraseBeats[role] ??= choosePhraseBeats(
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
    return { kind, role, lyrics, ...layout };
  };
}
