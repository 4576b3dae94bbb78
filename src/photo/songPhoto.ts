/**
 * What a photo gives a song, for the app and the command line alike. What was read and what the
 * user changed are held apart, so a reading that arrives late never overrides an edit.
 */
import { MAX_SENTENCE_LENGTH, MAX_TITLE_LENGTH } from '../music/score/limits';
import type { Language, Mood } from '../music/score/proposal';
import type { Picture, Rect } from '../platform/images';
import type { SongOrder } from '../storage/records';
import { guessBrief, guessMood, type Brief } from '../writing/brief';
import { sentenceAsLyrics } from '../writing/fromLyrics';
import { capitalise, holdsPhrase } from '../writing/words';
import { centreSquare } from './cover';
import { moodOfVerse } from './mood/mood';
import { pageText, type FoundLine, type Page } from './page/readPage';
import type { SceneReading } from './readPhoto';

export type PhotoEdits = Partial<Page> & { subject?: string; cover?: Rect };

export type SongPhoto = {
  picture: Picture;
  /** False on a device with no language model, where the user sets the cover and the mood. */
  proposes: boolean;
  /** Each half is missing until it has been read. One that failed holds nothing. */
  scene?: SceneReading & { failed?: boolean };
  page?: Page & { failed?: boolean };
  edits: PhotoEdits;
};

/** The reading, with the user's edits laid over it. */
export type PhotoOffer = {
  cover: Rect;
  subject: string;
  mood?: Mood;
  lines: FoundLine[];
  title: string;
  /** Of the writing. */
  language: Language;
  /** The kept lines. */
  lyrics: string;
};

export function isBeingRead(photo: SongPhoto | undefined): boolean {
  return photo !== undefined && !(photo.scene && photo.page);
}

export function offerOf(photo: SongPhoto): PhotoOffer {
  const { picture, proposes, scene, edits } = photo;
  const page: Page = { lines: [], ...photo.page, ...edits };
  const { lines, title = '', language = 'en' } = page;
  const verseMood = moodOfVerse(page);
  const proposed = proposes
    ? { cover: scene?.cover, mood: verseMood ?? scene?.mood }
    : {};
  // A song from a page of verse is not about paper.
  const seen = verseMood ? undefined : scene?.subjects[0];
  return {
    cover: edits.cover ?? proposed.cover ?? centreSquare(picture),
    subject: edits.subject ?? seen ?? '',
    mood: proposed.mood,
    lines,
    title: title.slice(0, MAX_TITLE_LENGTH),
    language,
    lyrics: pageText(lines),
  };
}

/** Its heading, its first line or its subject. Empty for a photo that is only a cover. */
export function photoName(photo: SongPhoto): string {
  const { lyrics, title, subject } = offerOf(photo);
  return lyrics
    ? title.trim() || lyrics.split('\n')[0]
    : capitalise(subject.trim());
}

/** A line as the user has retyped it. A doubtful word that is still there stays marked. */
export function retyped(line: FoundLine, text: string): FoundLine {
  const growth = text.length - line.text.length;
  // The letter on either side is compared too, since adding one changes the word.
  const doubtful = line.doubtful.flatMap(({ start, end }) => {
    if (text.slice(0, end + 1) === line.text.slice(0, end + 1)) {
      return [{ start, end }];
    }
    return ` ${text}`.endsWith(` ${line.text}`.slice(start))
      ? [{ start: start + growth, end: end + growth }]
      : [];
  });
  return { ...line, text, doubtful };
}

/** A choice outranks what the sentence says, and the sentence outranks the photo. */
export function briefWithPhoto(
  sentence: string,
  photo: SongPhoto | undefined,
  chosen: Partial<Brief>,
): Brief {
  if (!photo) {
    return guessBrief(sentence, chosen);
  }
  const offer = offerOf(photo);
  const language =
    chosen.language ?? (offer.lyrics ? offer.language : undefined);
  return guessBrief(sentence, {
    ...chosen,
    language,
    subject: offer.subject.trim() || undefined,
    mood:
      chosen.mood ??
      guessMood(sentence.slice(0, MAX_SENTENCE_LENGTH), language) ??
      offer.mood,
  });
}

/** What can be sung with no language model: the sentence, and then what the photo shows. */
export function briefAsLyrics(brief: Brief): string {
  const { sentence, subject } = brief;
  return sentenceAsLyrics(
    subject && !holdsPhrase(sentence, subject)
      ? { ...brief, sentence: `${sentence}\n${capitalise(subject)}` }
      : brief,
  );
}

/** The part of an order that says what the user brought. */
export function broughtWith(
  text: string,
  photo: SongPhoto | undefined,
): Pick<SongOrder, 'source' | 'coverSquare'> {
  if (!photo) {
    return { source: { kind: 'text', text, mediaPath: null, ocrText: null } };
  }
  const { lines, cover, subject } = offerOf(photo);
  return {
    source: {
      kind: 'photo',
      text,
      mediaPath: photo.picture.path,
      ocrText: pageText(lines) || null,
      subject,
    },
    coverSquare: cover,
  };
}
