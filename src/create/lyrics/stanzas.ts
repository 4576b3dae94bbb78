/** The draft's lyrics in each of the three modes, and the edits that are made to them. */
import { splitPoem } from '../../music/lyrics/passages';
import { MAX_LYRICS_LENGTH } from '../../music/score/limits';
import type { Passage, Proposal } from '../../music/score/proposal';
import { sentenceAsLyrics } from '../../writing/fromLyrics';
import { briefOf, isPoem } from '../draft';
import type { Draft, LyricsMode, Stanza } from '../draft';

export function toStanzas(passages: Passage[]): Stanza[] {
  return passages.map(({ kind, lines }) => ({ kind, text: lines.join('\n') }));
}

export function toPassages(stanzas: Stanza[]): Passage[] {
  return stanzas
    .map(({ kind, text }) => ({
      kind,
      lines: (text.match(/.+/g) ?? []).filter(line => line.trim()),
    }))
    .filter(({ lines }) => lines.length > 0);
}

export function modesOf(draft: Draft, hasModel: boolean): LyricsMode[] {
  return hasModel || draft.proposed
    ? ['propose', 'paste', 'steps']
    : ['paste', 'steps'];
}

export function modeOf(draft: Draft, hasModel: boolean): LyricsMode {
  if (draft.mode && modesOf(draft, hasModel).includes(draft.mode)) {
    return draft.mode;
  }
  if (isPoem(draft.text)) {
    return 'paste';
  }
  return hasModel ? 'propose' : 'steps';
}

export function poemOf({ text, poem }: Draft): string {
  return isPoem(text) ? text : poem;
}

/** Until something is written step by step, that page holds the user's sentence. */
export function stanzasOf(draft: Draft, mode: LyricsMode): Stanza[] {
  return (
    draft.stanzas[mode] ??
    (mode === 'steps'
      ? [{ kind: 'verse', text: sentenceAsLyrics(briefOf(draft)) }]
      : [])
  );
}

/** Finds the poem's sections again. A kind that the user chose stays with its words. */
function resplit(draft: Draft): Draft {
  const poem = poemOf(draft);
  const before = draft.stanzas.paste ?? [];
  const chosen = new Map(
    before
      .filter(stanza => stanza.kindChosen)
      .map(stanza => [stanza.text, stanza]),
  );
  const found: Stanza[] =
    poem.length > MAX_LYRICS_LENGTH
      ? [{ kind: 'verse', text: poem }]
      : toStanzas(splitPoem(poem));
  const paste = found.map((stanza, index) => {
    const earlier =
      found.length === before.length ? before[index] : chosen.get(stanza.text);
    return earlier?.kindChosen ? { ...earlier, text: stanza.text } : stanza;
  });
  return { ...draft, stanzas: { ...draft.stanzas, paste } };
}

export function withText(draft: Draft, text: string): Draft {
  if (isPoem(text)) {
    return resplit({ ...draft, text, mode: 'paste' });
  }
  return isPoem(draft.text)
    ? resplit({ ...draft, text, mode: undefined })
    : { ...draft, text };
}

export function withPoem(draft: Draft, poem: string): Draft {
  const inSource = isPoem(poem) ? { text: poem } : { text: '', poem };
  return resplit({
    ...draft,
    ...(isPoem(draft.text) ? inSource : { poem }),
    mode: 'paste',
  });
}

export function withStanzas(
  draft: Draft,
  mode: LyricsMode,
  stanzas: Stanza[],
): Draft {
  const { proposed } = draft;
  return {
    ...(mode === 'paste'
      ? withPoem(draft, stanzas.map(({ text }) => text).join('\n\n'))
      : draft),
    mode,
    stanzas: { ...draft.stanzas, [mode]: stanzas },
    proposed: proposed && {
      ...proposed,
      edited: proposed.edited || mode === 'propose',
    },
  };
}

/** The parts of the brief that the model's words depend on. */
function basisOf(draft: Draft): string {
  const { sentence, subject, format, answer, mood, language } = briefOf(draft);
  return JSON.stringify([sentence, subject, format, answer, mood, language]);
}

export function withProposal(
  draft: Draft,
  { title, passages }: Proposal,
  seed: number,
): Draft {
  return {
    ...draft,
    seed,
    mode: 'propose',
    stanzas: { ...draft.stanzas, propose: toStanzas(passages) },
    proposed: { title, basis: basisOf(draft), edited: false },
  };
}

/** True when the model has not written for this brief, and writing now would replace nothing of the user's. */
export function awaitsProposal(draft: Draft): boolean {
  return (
    !draft.proposed ||
    (!draft.proposed.edited && draft.proposed.basis !== basisOf(draft))
  );
}
