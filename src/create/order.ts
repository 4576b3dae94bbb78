/** From a draft to the order that a job makes, and back again when the job is cancelled. */
import { describeError } from '../i18n';
import { checkProposal } from '../music/composer/check';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import type { Proposal } from '../music/score/proposal';
import { broughtWith, offerOf } from '../photo/songPhoto';
import type { SongPhoto } from '../photo/songPhoto';
import type { SongOrder } from '../storage/records';
import { proposalFromLyrics } from '../writing/fromLyrics';
import { emptyDraft, kindOf, readTempo, TYPED_FIELDS } from './draft';
import type { Draft, Errors, LyricsMode } from './draft';
import {
  briefIn,
  stanzasOf,
  toPassages,
  toStanzas,
  withStanzas,
  withText,
} from './lyrics/stanzas';

function offeredTitle(
  { proposed, photo }: Draft,
  mode: LyricsMode,
): string | undefined {
  if (mode === 'photo') {
    return photo && offerOf(photo).title;
  }
  return mode === 'propose' ? proposed?.title : undefined;
}

/** A field that was left empty, or emptied, takes the value that suits the song. */
export async function proposalOf(
  draft: Draft,
  mode: LyricsMode,
): Promise<Proposal> {
  const { typed, seed } = draft;
  const title = typed.title?.trim() || offeredTitle(draft, mode);
  const brief = { ...briefIn(draft, mode), title };
  return proposalFromLyrics(
    brief,
    toPassages(stanzasOf(draft, mode, await loadPronouncer(brief.language))),
    seed,
    {
      key: typed.key?.trim() || undefined,
      tempo: readTempo(typed.tempo),
    },
  );
}

/** A fault in something that the Proposal step has no field for is shown over the lyrics. */
export async function findErrors(proposal: Proposal): Promise<Errors> {
  const faults = checkProposal(
    proposal,
    await loadPronouncer(proposal.language),
  );
  return Object.fromEntries(
    faults.map(({ field, problem }) => [
      TYPED_FIELDS.find(typed => typed === field) ?? 'passages',
      describeError(problem),
    ]),
  );
}

export async function orderOf(
  draft: Draft,
  mode: LyricsMode,
): Promise<SongOrder> {
  const { quality, seed, text, photo, hum } = draft;
  const { source, coverSquare } = broughtWith(text, photo);
  return {
    proposal: await proposalOf(draft, mode),
    quality,
    seed,
    // The cover is cut from the source's file, so a photo outranks a recording.
    source:
      hum && !photo
        ? { ...source, kind: kindOf(hum), mediaPath: hum.path ?? null }
        : source,
    coverSquare,
    photo,
    original: hum?.original,
  };
}

/** Only what differs from our own suggestions counts as typed, so a fitted length goes on fitting. */
export async function draftFromOrder(
  { proposal, quality, seed, source }: SongOrder,
  photo?: SongPhoto,
  hum?: Draft['hum'],
): Promise<Draft> {
  const { format, styleId, mood, language, voiceId, answer, passages } =
    proposal;
  const brought = withText(
    { ...emptyDraft(seed), photo, hum },
    source.text ?? '',
  );
  const asPhotographed =
    JSON.stringify(toPassages(stanzasOf(brought, 'photo'))) ===
    JSON.stringify(passages);
  const mode = asPhotographed ? 'photo' : 'steps';
  let draft: Draft = {
    ...(asPhotographed
      ? brought
      : withStanzas(brought, mode, toStanzas(passages))),
    mode,
    step: 'proposal',
    chosen: { format, styleId, mood, language, voiceId },
    answers: { [format]: answer },
    quality,
  };
  for (const field of TYPED_FIELDS) {
    if ((await proposalOf(draft, mode))[field] !== proposal[field]) {
      draft = {
        ...draft,
        typed: { ...draft.typed, [field]: String(proposal[field]) },
      };
    }
  }
  return draft;
}
