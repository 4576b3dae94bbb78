/** The draft's lyrics in each mode, and the edits that are made to them. */
import { splitPoem } from '../../music/lyrics/passages';
import type { Pronouncer } from '../../music/lyrics/pronouncer';
import { MAX_LYRICS_LENGTH } from '../../music/score/limits';
import type { Passage, Proposal } from '../../music/score/proposal';
import { briefAsLyrics, offerOf } from '../../photo/songPhoto';
import type { SongPhoto } from '../../photo/songPhoto';
import type { Brief } from '../../writing/brief';
import { detectLyricsLanguage } from '../../writing/language';
import { wordsForTune } from '../../writing/onTune';
import { deriveBrief, hasWords, isPoem } from '../draft';
import type { Draft, LyricsMode, Stanza } from '../draft';

export function toStanzas(passages: Passage[]): Stanza[] {
  return passages.map(({ kind, lines }) => ({ kind, text: lines.join('\n') }));
}

export function linesIn(text: string): string[] {
  return (text.match(/.+/g) ?? []).filter(line => line.trim());
}

export function toPassages(stanzas: Stanza[]): Passage[] {
  return stanzas
    .map(({ kind, text }) => ({
      kind,
      lines: linesIn(text),
    }))
    .filter(({ lines }) => lines.length > 0);
}

function findStanzas(poem: string): Stanza[] {
  return poem.length > MAX_LYRICS_LENGTH
    ? [{ kind: 'verse', text: poem }]
    : toStanzas(splitPoem(poem));
}

function photoLyrics({ photo }: Draft): string {
  return photo ? offerOf(photo).lyrics : '';
}

export function modesOf(draft: Draft, hasModel: boolean): LyricsMode[] {
  const modes: LyricsMode[] =
    hasModel || draft.proposed
      ? ['propose', 'paste', 'steps']
      : ['paste', 'steps'];
  return photoLyrics(draft) ? ['photo', ...modes] : modes;
}

export function modeOf(draft: Draft, hasModel: boolean): LyricsMode {
  if (draft.mode && modesOf(draft, hasModel).includes(draft.mode)) {
    return draft.mode;
  }
  if (isPoem(draft.text)) {
    return 'paste';
  }
  if (photoLyrics(draft)) {
    return 'photo';
  }
  return hasModel && (hasWords(draft) || draft.hum) ? 'propose' : 'steps';
}

export function poemOf({ text, poem }: Draft): string {
  return isPoem(text) ? text : poem;
}

/** Words written by hand need not be in the language that the sentence has, or asks for. */
export function briefIn(draft: Draft, mode: LyricsMode): Brief {
  const brief = deriveBrief(draft);
  if (mode === 'propose' || mode === 'photo') {
    return brief;
  }
  const words =
    draft.stanzas[mode]?.map(({ text }) => text).join('\n') ?? draft.text;
  return {
    ...brief,
    language: detectLyricsLanguage(words, draft.chosen, brief.language),
  };
}

function unwrittenLyrics(draft: Draft, pronouncer?: Pronouncer): string {
  const brief = briefIn(draft, 'steps');
  const text = briefAsLyrics(brief);
  return brief.tune
    ? wordsForTune(text, brief.tune, brief, pronouncer).join('\n')
    : text;
}

/** Until something is written step by step, that page holds the user's sentence and the photo's subject, which a `pronouncer` fits to the tune. */
export function stanzasOf(
  draft: Draft,
  mode: LyricsMode,
  pronouncer?: Pronouncer,
): Stanza[] {
  if (mode === 'photo') {
    return draft.stanzas.photo ?? findStanzas(photoLyrics(draft));
  }
  return (
    draft.stanzas[mode] ??
    (mode === 'steps'
      ? [{ kind: 'verse', text: unwrittenLyrics(draft, pronouncer) }]
      : [])
  );
}

/** Finds the poem's sections again. A kind that the user chose stays with its words. */
function resplit(draft: Draft): Draft {
  const before = draft.stanzas.paste ?? [];
  const chosen = new Map(
    before
      .filter(stanza => stanza.kindChosen)
      .map(stanza => [stanza.text, stanza]),
  );
  const found = findStanzas(poemOf(draft));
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

/** A photo's words become the lyrics when they first appear, unless the user brought a poem as well. */
export function withPhoto(draft: Draft, photo: SongPhoto | undefined): Draft {
  const same = photo?.picture.path === draft.photo?.picture.path;
  const stanzas = same ? draft.stanzas : { ...draft.stanzas, photo: undefined };
  const next = { ...draft, photo, stanzas };
  return photoLyrics(next) && !photoLyrics(draft) && !isPoem(draft.text)
    ? { ...next, mode: 'photo' }
    : next;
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
  const { sentence, subject, format, answer, mood, language, tune } =
    deriveBrief(draft);
  return JSON.stringify([
    sentence,
    subject,
    format,
    answer,
    mood,
    language,
    ...(tune?.notes ?? []),
  ]);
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
