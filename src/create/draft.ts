/**
 * The song that is being asked for. It holds only what the user has typed or chosen; all else is
 * guessed from that when it is read, so going back a step never overwrites a choice.
 */
import type { Original } from '../covers/original';
import { LENGTHS, MAX_SENTENCE_LENGTH } from '../music/score/limits';
import type { Format, Quality, SectionKind } from '../music/score/proposal';
import type { Tune } from '../music/score/tune';
import { briefWithPhoto, photoName } from '../photo/songPhoto';
import type { SongPhoto } from '../photo/songPhoto';
import { guessLyricsMood } from '../writing/brief';
import { detectLyricsLanguage } from '../writing/language';
import type { Brief } from '../writing/brief';

export type StepName = 'source' | 'format' | 'music' | 'lyrics' | 'proposal';
export type LyricsMode = 'photo' | 'propose' | 'paste' | 'steps';

export const TYPED_FIELDS = ['title', 'key', 'tempo', 'durationSec'] as const;

/** A passage as it is typed: its lines in one text. */
export type Stanza = { kind: SectionKind; text: string; kindChosen?: boolean };

/** The melody that the user brought, and its recording. A cancelled job that had a photo too gives back no recording. */
export type DraftTune = { tune: Tune; path?: string; original?: Original };
export type TuneKind = 'hum' | Original['kind'];

export type Draft = {
  step: StepName;
  seed: number;
  /** What the user brought: a sentence, or a whole poem. */
  text: string;
  photo?: SongPhoto;
  /** Hummed, or read from a song. */
  hum?: DraftTune;
  chosen: Partial<
    Pick<Brief, 'format' | 'styleId' | 'mood' | 'language' | 'voiceId'>
  >;
  answers: Partial<Record<Format, string>>;
  /** Exactly as typed, which may be wrong. */
  typed: Partial<Record<(typeof TYPED_FIELDS)[number], string>>;
  quality: Quality;
  mode?: LyricsMode;
  /** The poem that was pasted after a sentence. */
  poem: string;
  /** Each mode keeps its own words, so trying another loses none. */
  stanzas: Partial<Record<LyricsMode, Stanza[]>>;
  /** About the model's lyrics. `basis` is what they were written for. */
  proposed?: { title: string; basis: string; edited: boolean };
};

/** Messages by the name of the field that they belong beside. */
export type Errors = Partial<
  Record<'text' | 'passages' | keyof Draft['typed'], string>
>;

export function emptyDraft(seed: number): Draft {
  return {
    step: 'source',
    seed,
    text: '',
    chosen: {},
    answers: {},
    typed: {},
    quality: 'standard',
    poem: '',
    stanzas: {},
  };
}

export function kindOf({ original }: DraftTune): TuneKind {
  return original?.kind ?? 'hum';
}

export function isPoem(text: string): boolean {
  const words = text.trim();
  return words.length > MAX_SENTENCE_LENGTH || /[\n\r\u2028\u2029]/.test(words);
}

/** The first line of whatever has been written. */
export function draftName(draft: Draft): string {
  const texts = [
    draft.typed.title,
    draft.text,
    draft.photo && photoName(draft.photo),
    draft.poem,
    ...Object.values(draft.stanzas).flatMap((stanzas = []) =>
      stanzas.map(({ text }) => text),
    ),
  ];
  return /\S.*/.exec(texts.find(text => text?.trim()) ?? '')?.[0] ?? '';
}

export function hasWords(draft: Draft): boolean {
  return draftName(draft) !== '';
}

/** A hum, or a photo that is only a cover, has no words, and is still something to lose. */
export function isStarted(draft: Draft): boolean {
  return (
    hasWords(draft) || draft.photo !== undefined || draft.hum !== undefined
  );
}

/** Reads "90", "90 s" or "1:30". Nothing typed is undefined, and anything else is NaN. */
export function readSeconds(typed = ''): number | undefined {
  const clock = /^(\d+):([0-5]\d)$/.exec(typed.trim());
  return clock
    ? 60 * Number(clock[1]) + Number(clock[2])
    : readNumber(typed, /s|secs?|seconds/i);
}

export function readTempo(typed = ''): number | undefined {
  return readNumber(typed, /bpm/i);
}

function readNumber(typed: string, unit: RegExp): number | undefined {
  const text = typed.normalize('NFKC').trim();
  return text
    ? Number(new RegExp(`^(\\d+)\\s*(?:${unit.source})?$`, 'i').exec(text)?.[1])
    : undefined;
}

export function deriveBrief(draft: Draft): Brief {
  const { text, photo, hum, answers, typed } = draft;
  const chosen = { ...draft.chosen, ...(hum && { tune: hum.tune }) };
  // When `text` is a poem it is the lyrics, so only mood and language are inferred from it.
  const guess = isPoem(text)
    ? briefWithPhoto('', photo, {
        mood: guessLyricsMood(text, chosen.language),
        ...chosen,
        language: detectLyricsLanguage(text, chosen),
      })
    : briefWithPhoto(text.trim(), photo, chosen);
  const { min, max } = LENGTHS[guess.format];
  const requestedDurationSec =
    typed.durationSec === undefined
      ? guess.durationSec
      : readSeconds(typed.durationSec);
  return {
    ...guess,
    answer: answers[guess.format] ?? guess.answer,
    durationSec: min === max ? min : requestedDurationSec,
  };
}
