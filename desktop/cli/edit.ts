/** `linnet edit` */
import { InvalidArgumentError, Option, type Command } from 'commander';
import { i18n } from '../../src/i18n';
import { loadPronouncer } from '../../src/music/lyrics/pronouncer';
import { newSeed } from '../../src/music/random';
import type { Score } from '../../src/music/score/score';
import {
  readEdit,
  sungLine,
  type LineEdit,
} from '../../src/music/versions/lineEdit';
import {
  isSameWord,
  type Respelling,
} from '../../src/music/versions/soundsLike';
import { Problem } from '../../src/problem';
import { suggestIdea, type IdeaRequest } from '../../src/writing/idea';
import { openLanguageModel } from '../languageModel/languageModel';
import { wholeNumber } from './options';
import { openParent } from './parentDirectory';
import { openSongDirectory } from './songDirectory';

type Options = {
  line: number;
  text?: string;
  idea?: boolean;
  soundsLike?: Respelling[];
  seed?: number;
  stems: boolean;
  out: string;
};

function respelling(given: string, earlier: Respelling[] = []): Respelling[] {
  const [word, spelling, more] = given.split('=');
  if (!word.trim() || spelling === undefined || more !== undefined) {
    throw new InvalidArgumentError('Write it like Siobhan=shivawn.');
  }
  return [...earlier, { word, spelling }];
}

async function checkRespellings(score: Score, change: LineEdit): Promise<void> {
  const pronouncer = await loadPronouncer(score.language);
  const { words } = readEdit(score, change, pronouncer);
  for (const { word } of change.soundsLike) {
    if (!words.some(({ text }) => isSameWord(text, word))) {
      throw new Problem('notebook.cli.noSuchWord', { word, text: change.text });
    }
  }
}

async function findIdea(request: IdeaRequest): Promise<string> {
  const model = openLanguageModel();
  if ((await model.availability(request.score.language)) !== 'available') {
    throw new Problem('notebook.cli.noModel');
  }
  return suggestIdea(model, request);
}

async function edit(from: string, options: Options): Promise<void> {
  const { idea, soundsLike = [], seed = newSeed() } = options;
  if (options.text === undefined && !idea && soundsLike.length === 0) {
    throw new Problem('notebook.cli.noChange');
  }
  const output = openSongDirectory(options.out);
  const parent = await openParent(from, output.workingDirectory, []);
  const { score, about } = parent;
  const line = options.line - 1;
  const text = idea
    ? await findIdea({ score, about, line, seed })
    : (options.text ?? sungLine(score, line).text);
  const change: LineEdit = { kind: 'lineEdit', line, text, soundsLike };

  await checkRespellings(score, change);
  await output.makeVersion(parent, change, options.stems);
  if (idea) {
    console.error(i18n.t('notebook.cli.idea', { number: options.line, text }));
  }
}

export function addEdit(program: Command): void {
  program
    .command('edit')
    .description('sing one line again with other words, and keep the rest')
    .argument('<folder>', 'a song that Linnet made')
    .requiredOption('--line <n>', 'the line, counted from 1', wholeNumber)
    .option('--text <line>', 'its new words')
    .addOption(
      new Option('--idea', 'let the language model write them').conflicts(
        'text',
      ),
    )
    .option(
      '--sounds-like <word=spelling>',
      'sing a word as another spelling; may be repeated',
      respelling,
    )
    .option('--seed <n>', 'the same seed gives the same idea', wholeNumber)
    .option('--stems', 'also write vocals.flac, band.flac and lead.flac', false)
    .requiredOption('--out <folder>', 'where the new version goes')
    .action(edit);
}
