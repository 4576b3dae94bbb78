/** From what `linnet make` was given to an order. An option outranks the sentence, the sentence the lyrics, and those the photo. */
import { i18n } from '../../src/i18n';
import { splitPoem } from '../../src/music/lyrics/passages';
import { loadPronouncer } from '../../src/music/lyrics/pronouncer';
import { newSeed } from '../../src/music/random';
import type { Passage, Quality } from '../../src/music/score/proposal';
import type { Tune } from '../../src/music/score/tune';
import type { PhotoReading } from '../../src/photo/readPhoto';
import {
  briefAsLyrics,
  briefWithPhoto,
  broughtWith,
  offerOf,
  type SongPhoto,
} from '../../src/photo/songPhoto';
import type { Picture } from '../../src/platform/images';
import { Problem } from '../../src/problem';
import type { SongOrder } from '../../src/storage/records';
import {
  guessLyricsMood,
  guessMood,
  type Brief,
} from '../../src/writing/brief';
import { proposalFromLyrics, type Fixed } from '../../src/writing/fromLyrics';
import { wordsForTune } from '../../src/writing/onTune';
import { detectLyricsLanguage } from '../../src/writing/language';
import { propose } from '../../src/writing/propose';
import { openLanguageModel } from '../languageModel/languageModel';

export type Choices = Fixed &
  Partial<Pick<Brief, 'format' | 'answer' | 'title' | 'mood' | 'language'>> & {
    style?: string;
    voice?: string;
    seconds?: number;
    quality: Quality;
    seed?: number;
  };

type Brought = {
  text: string;
  lyrics?: string;
  reading?: PhotoReading & { picture: Picture };
  tune?: Tune;
};

function noModelWarning(brief: Brief): string {
  if (brief.tune && !briefAsLyrics(brief)) {
    return i18n.t('cli.noModelForHum');
  }
  return i18n.t(brief.subject ? 'cli.noModelForPhoto' : 'cli.noModel');
}

/** What is sung when there are no lyrics and no model to write them. */
async function passagesFrom(brief: Brief): Promise<Passage[]> {
  const { tune, language } = brief;
  const text = briefAsLyrics(brief);
  if (!tune) {
    return splitPoem(text);
  }
  const lines = wordsForTune(text, tune, brief, await loadPronouncer(language));
  return [{ kind: 'verse', lines }];
}

export async function writeOrder(
  { text, lyrics: lyricsOption, reading, tune }: Brought,
  choices: Choices,
): Promise<{ order: SongOrder; warnings: string[] }> {
  const {
    format,
    answer,
    mood,
    language,
    tempo,
    key,
    quality,
    seed = newSeed(),
  } = choices;
  // There is no screen on which to frame a cover, so it is always proposed.
  const photo: SongPhoto | undefined = reading && {
    picture: reading.picture,
    proposes: true,
    scene: reading,
    page: reading.page,
    edits: language ? { language } : {},
  };
  // Given lyrics take the place of the photo's own, and of their heading.
  const offer =
    photo && lyricsOption === undefined ? offerOf(photo) : undefined;
  const lyrics = offer?.lyrics || lyricsOption;
  const warnings: string[] =
    offer && !offer.subject && !offer.lyrics ? [i18n.t('cli.blankPhoto')] : [];
  const brief = briefWithPhoto(text, photo, {
    format,
    answer,
    title: choices.title ?? (offer?.lyrics && offer.title),
    mood:
      mood ??
      guessMood(text, language) ??
      guessLyricsMood(lyricsOption ?? '', language),
    language,
    styleId: choices.style,
    voiceId: choices.voice,
    durationSec: choices.seconds,
    tune,
  });
  if (lyrics === undefined && !text.trim() && !brief.subject && !tune) {
    throw new Problem('cli.coverOnly', { cause: warnings.join(' ') });
  }

  const fixed = { tempo, key };
  const model = openLanguageModel();
  const usesModel =
    lyrics === undefined &&
    (await model.availability(brief.language)) === 'available';
  if (lyrics === undefined && !usesModel) {
    warnings.push(noModelWarning(brief));
  }
  const lyricsBrief = {
    ...brief,
    language: detectLyricsLanguage(
      lyrics ?? text,
      { language, voiceId: choices.voice },
      brief.language,
    ),
  };
  const proposal = usesModel
    ? await propose(model, brief, { seed, fixed })
    : await proposalFromLyrics(
        lyricsBrief,
        lyrics === undefined
          ? await passagesFrom(lyricsBrief)
          : splitPoem(lyrics),
        seed,
        fixed,
      );
  return {
    order: { proposal, quality, seed, ...broughtWith(text, photo) },
    warnings,
  };
}
