/** `linnet make` */
import type { Command } from 'commander';
import { checkOrder } from '../../src/generation/makeSong';
import { i18n } from '../../src/i18n';
import { splitPoem } from '../../src/music/lyrics/passages';
import { SUNG_LANGUAGES } from '../../src/music/lyrics/pronouncer';
import { newSeed } from '../../src/music/random';
import { MAX_SENTENCE_LENGTH, TEMPO } from '../../src/music/score/limits';
import {
  FORMATS,
  MOODS,
  QUALITIES,
  type Format,
  type Language,
  type Mood,
  type Quality,
} from '../../src/music/score/proposal';
import { VOICES } from '../../src/music/singer/voices';
import { STYLES } from '../../src/music/styles/catalogue';
import { Problem } from '../../src/problem';
import type { Order } from '../../src/storage/records';
import { guessBrief } from '../../src/writing/brief';
import {
  proposalFromLyrics,
  sentenceAsLyrics,
} from '../../src/writing/fromLyrics';
import { propose } from '../../src/writing/propose';
import { openLanguageModel } from '../languageModel/languageModel';
import { choice, readLyrics, wholeNumber } from './options';
import { openSongFolder } from './songFolder';

type Options = {
  text?: string;
  lyrics?: string;
  format?: Format;
  answer?: string;
  title?: string;
  style?: string;
  mood?: Mood;
  language?: Language;
  voice?: string;
  seconds?: number;
  tempo?: number;
  key?: string;
  quality: Quality;
  seed?: number;
  stems: boolean;
  out: string;
};

async function make(options: Options): Promise<void> {
  const {
    text = '',
    format,
    answer,
    title,
    mood,
    language,
    quality,
    seed = newSeed(),
  } = options;
  if (!text.trim() && options.lyrics === undefined) {
    throw new Problem('cli.noSource');
  }
  if (text.length > MAX_SENTENCE_LENGTH) {
    throw new Problem('cli.sentenceTooLong', { max: MAX_SENTENCE_LENGTH });
  }
  const lyrics =
    options.lyrics === undefined ? undefined : await readLyrics(options.lyrics);
  const folder = openSongFolder(options.out);
  const brief = guessBrief(text, {
    format,
    answer,
    title,
    mood,
    language,
    styleId: options.style,
    voiceId: options.voice,
    durationSec: options.seconds,
  });
  const fixed = { tempo: options.tempo, key: options.key };
  const model = openLanguageModel();
  const proposing =
    lyrics === undefined &&
    (await model.availability(brief.language)) === 'available';
  const proposal = proposing
    ? await propose(model, brief, { seed, fixed })
    : await proposalFromLyrics(
        brief,
        splitPoem(lyrics ?? sentenceAsLyrics(brief)),
        seed,
        fixed,
      );
  const order: Order = {
    proposal,
    quality,
    seed,
    source: { kind: 'text', text, mediaPath: null, ocrText: null },
  };

  await checkOrder(folder.studio, order);
  if (lyrics === undefined && !proposing) {
    console.error(i18n.t('cli.noModel'));
  }
  await folder.make(order, options.stems);
}

export function addMake(program: Command): void {
  program
    .command('make')
    .description('make a song')
    .option('--text <sentence>', 'what the song is about')
    .option('--lyrics <file>', 'your own words, as UTF-8 text')
    .addOption(
      choice('--format <format>', 'its shape; guessed from --text', FORMATS),
    )
    .option(
      '--answer <text>',
      "the reply to the format's question: a name, a brand and slogan, a line",
    )
    .option('--title <text>', 'its title')
    .addOption(
      choice(
        '--style <id>',
        'its style',
        STYLES.map(style => style.id),
      ),
    )
    .addOption(choice('--mood <mood>', 'its mood', MOODS))
    .addOption(
      choice('--language <code>', "the lyrics' language", SUNG_LANGUAGES),
    )
    .addOption(
      choice(
        '--voice <id>',
        'the singer',
        VOICES.map(voice => voice.id),
      ),
    )
    .option(
      '--seconds <n>',
      'its exact length; otherwise it fits the words',
      wholeNumber,
    )
    .option('--tempo <bpm>', `${TEMPO.min} to ${TEMPO.max}`, wholeNumber)
    .option('--key <key>', 'such as "G", "F#m" or "Bb major"')
    .addOption(
      choice(
        '--quality <level>',
        'how full the arrangement is',
        QUALITIES,
      ).default('standard'),
    )
    .option(
      '--seed <n>',
      'the same inputs and seed give the same song',
      wholeNumber,
    )
    .option('--stems', 'also write vocals.flac, band.flac and lead.flac', false)
    .requiredOption('--out <folder>', 'where the song goes')
    .action(make);
}
