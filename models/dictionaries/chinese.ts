/**
 * Packs the common Chinese words, and each traditional character's simplified form, into
 * assets/dictionaries/zh.json: `npx tsx models/dictionaries/chinese.ts`.
 */
import traditional from '@pinyin-pro/data/traditional.json';
import { commonWords } from './commonWords';
import { sortedLines, writeDictionary } from './write';

const LONGEST_WORD = 4;
/** The vocabulary also has scraps of sentences, which start with a particle. */
const SCRAP = /^(的(?!确)|了(?!解)|[着们吗呢吧])/;

async function build(): Promise<void> {
  const simplified = new Map<string, string>(
    Object.entries({
      ...traditional,
      著: '着',
      妳: '你',
      裡: '里',
      〇: '零',
    }).filter(([from, to]) => from !== to && from.length === to.length),
  );
  const words = (await commonWords('zh'))
    .map(word => word.replace(/./g, each => simplified.get(each) ?? each))
    .filter(
      word =>
        word.length > 1 && word.length <= LONGEST_WORD && !SCRAP.test(word),
    );
  await writeDictionary('zh', {
    words: sortedLines(new Map(words.map(word => [word, '']))),
    simplified: sortedLines(simplified),
  });
}

build();
