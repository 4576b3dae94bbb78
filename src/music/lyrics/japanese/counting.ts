/** Japanese numbers, whose sounds change with what they count. */
import { toCardinal } from 'n2words/ja-JP';
import { FIGURE_RUN, figureReader } from '../figures';
import { wordTable } from '../rewrite';

const NUMERALS =
  wordTable(`零 ゼロ, 〇 ゼロ, 一 イチ, 二 ニ, 三 サン, 四 ヨン, 五 ゴ, 六 ロク, 七 ナナ, 八 ハチ,
  九 キュー, 十 ジュー, 百 ヒャク, 千 セン, 万 マン, 億 オク, 兆 チョー, 何 ナン`);
const COUNTERS =
  wordTable(`時間 ジカン, ヶ月 カゲツ, か月 カゲツ, カ月 カゲツ, 週間 シューカン, 人 ニン, 日 ニチ,
  月 ガツ, 年 ネン, 時 ジ, 分 フン, 秒 ビョー, 歳 サイ, 才 サイ, 回 カイ, 階 カイ, 個 コ, 本 ホン, 匹 ヒキ, 杯 ハイ,
  歩 ホ, 冊 サツ, 枚 マイ, 円 エン, 度 ド, 番 バン, 曲 キョク, 点 テン, 周 シュー, つ ツ`);
const IRREGULAR =
  wordTable(`一人 ヒトリ, 二人 フタリ, 二十歳 ハタチ, 一つ ヒトツ, 二つ フタツ, 三つ ミッツ, 四つ ヨッツ,
  五つ イツツ, 六つ ムッツ, 七つ ナナツ, 八つ ヤッツ, 九つ ココノツ, 二日 フツカ, 三日 ミッカ, 四日 ヨッカ, 五日 イツカ,
  六日 ムイカ, 七日 ナノカ, 八日 ヨーカ, 九日 ココノカ, 十日 トーカ, 十四日 ジューヨッカ, 二十日 ハツカ,
  二十四日 ニジューヨッカ, 四月 シガツ`);

const COUNT = new RegExp(
  `(${FIGURE_RUN.source}[万億兆]?|[${[...NUMERALS.keys()].join('')}]{1,24})(${[...COUNTERS.keys()].join('|')})?`,
  'y',
);

const sayNumbers = figureReader({
  cardinal: toCardinal,
  groupMark: ',',
  point: 'テン',
  signs: `& アンド, + プラス, = イコール, @ アット, % パーセント, ° ド, # ナンバー, $ ドル, £ ポンド, € ユーロ,
    ¥ エン, ₹ ルピー, ₩ ウォン`,
});

const voiced = (kana: string): string => `${kana}\u3099`.normalize('NFC');
const popped = (kana: string): string => `${kana}\u309a`.normalize('NFC');

/** `parts` are readings with hyphens between. */
function joined(parts: string): string {
  return parts
    .replace(
      /(?<=イ|ハ)チ-(?=[カキコサシセチテハヒフホ])|(?<=ジュ)ー-(?=[カキコサシセチテハヒフホ])/g,
      'ッ',
    )
    .replace(/(?<=ロ|ャ)ク-(?=[カキコハヒフホ])/g, 'ッ')
    .replace(/(?<=ッ)[ハヒフホ]|(?<=ン-)(フ|ホ$)/g, popped)
    .replace(/(?<=[サナセマ]ン-)[ハヒホ]|(?<=[サナ]ン-)セ/g, voiced)
    .replace(/ヨン-(?=ジ$|ジカン|ニン|ネン|エン)/, 'ヨ')
    .replace(/ナナ-(?=ジ$|ガツ)/, 'シチ')
    .replace(/キュー-(?=ジ$|ジカン|ガツ)/, 'ク')
    .replace(/[^ァ-ー]/g, '');
}

/** The number that starts at `from`, with its counter if it has one. */
export function countAt(
  text: string,
  from: number,
): { to: number; reading: string } | undefined {
  COUNT.lastIndex = from;
  const [written, figure, counter = ''] = COUNT.exec(text) ?? [];
  // A lone numeral, such as the 何 of 何も, is better read by the dictionary.
  if (!written || NUMERALS.has(written)) {
    return undefined;
  }
  const number = sayNumbers(figure).replace(/ /g, '');
  const parts = number.replace(/./g, each =>
    NUMERALS.has(each) ? `${NUMERALS.get(each)}-` : each,
  );
  return {
    to: from + written.length,
    reading:
      IRREGULAR.get(number + counter) ??
      joined(parts + (COUNTERS.get(counter) ?? '')),
  };
}
