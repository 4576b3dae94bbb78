/** `linnet make` */
import { Option, type Command } from 'commander';
import { checkOrder } from '../../src/generation/makeSong';
import { MAX_SENTENCE_LENGTH, TEMPO } from '../../src/music/score/limits';
import {
  FORMATS,
  LANGUAGES,
  MOODS,
  QUALITIES,
} from '../../src/music/score/proposal';
import type { Tune } from '../../src/music/score/tune';
import { VOICES } from '../../src/music/singer/voices';
import { STYLES } from '../../src/music/styles/catalogue';
import { Problem } from '../../src/problem';
import { choice, readLyrics, wholeNumber } from './options';
import { writeOrder, type Choices } from './order';
import { readPhotoFile } from './readPhoto';
import { readCoverTune, readTuneFile } from './readTune';
import { openSongDirectory } from './songDirectory';

type Options = Choices & {
  text?: string;
  lyrics?: string;
  photo?: string;
  hum?: string;
  coverOf?: string;
  coverFrom?: number;
  stems: boolean;
  out: string;
};

async function tuneOf({
  hum,
  coverOf,
  coverFrom,
}: Options): Promise<Tune | undefined> {
  if (coverOf !== undefined) {
    return readCoverTune(coverOf, coverFrom);
  }
  if (coverFrom !== undefined) {
    throw new Problem('covers.cli.fromAlone');
  }
  return hum === undefined ? undefined : (await readTuneFile(hum)).tune;
}

async function make(options: Options): Promise<void> {
  const { text = '' } = options;
  if (
    !text.trim() &&
    (options.lyrics ?? options.photo ?? options.hum ?? options.coverOf) ===
      undefined
  ) {
    throw new Problem('cli.noSource');
  }
  if (text.length > MAX_SENTENCE_LENGTH) {
    throw new Problem('cli.sentenceTooLong', { max: MAX_SENTENCE_LENGTH });
  }
  const lyrics =
    options.lyrics === undefined ? undefined : await readLyrics(options.lyrics);
  const tune = await tuneOf(options);
  const output = openSongDirectory(options.out);
  const reading =
    options.photo === undefined
      ? undefined
      : await readPhotoFile(
          options.photo,
          output.workingDirectory,
          'photo.jpg',
          options.language,
        );
  const { order, warnings } = await writeOrder(
    { text, lyrics, reading, tune },
    options,
  );
  await checkOrder(output.studio, order);
  warnings.forEach(warning => console.error(warning));
  await output.makeSong(order, options.stems);
}

export function addMake(program: Command): void {
  program
    .command('make')
    .description('make a song')
    .option('--text <sentence>', 'what the song is about')
    .option('--lyrics <file>', 'your own words, as UTF-8 text')
    .option(
      '--photo <image>',
      'gives the subject, the mood, the cover and any verse written on it',
    )
    .option(
      '--hum <audio>',
      'a hummed, sung or whistled tune, which becomes the melody',
    )
    .addOption(
      new Option(
        '--cover-of <audio>',
        'a song whose melody is sung again; needs the covers pack',
      ).conflicts('hum'),
    )
    .option(
      '--cover-from <seconds>',
      'take that melody from the line nearest this, and not from the first that is sung',
      wholeNumber,
    )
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
    .addOption(choice('--language <code>', "the lyrics' language", LANGUAGES))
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
