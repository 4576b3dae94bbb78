import type { Cues } from './cues';
import { list } from './list';

const NAME = '[ァ-ヶー]{2,12}|[A-Za-zÀ-ÿ]{2,20}|[一-鿿々]{1,4}';

export const JAPANESE: Cues = {
  formats: [
    ['full', list(`フルコーラス, ジングルベル`)],
    ['jingle15', list(`ジングル, キャッチコピー, スローガン`)],
    [
      'lullaby',
      list(`子守唄, 子守歌, 子守り歌, こもりうた, ララバイ, 寝かしつけ`),
    ],
    ['jingle15', list(`cm, コマーシャル, 広告, 宣伝`)],
    [
      'shortVideo',
      list(
        `動画, ビデオ, tiktok, ティックトック, リール, インスタ, youtube, vlog`,
      ),
    ],
    ['striking', list(`応援歌, アンセム, 合言葉, モットー, 耳に残る`)],
    ['forSomeone', list(`誕生日おめでとう, 誕生日の歌, バースデーソング`)],
  ],
  moods: {
    sad: list(`悲しい, 切ない, 寂しい, 失恋, 別れ, 涙, さよなら`),
    playful: list(`面白い, おもしろい, おかしな, 愉快, 猫, 子犬, 恐竜, 海賊`),
    energetic: list(`元気, 激しい, 熱い, 筋トレ, 試合, 勝利, パーティー, 応援`),
    romantic: list(
      `ロマンチック, ラブソング, 恋の, 初恋, 愛して, 結婚, キス, デート`,
    ),
    mysterious: list(
      `不思議, 神秘, 怖い, お化け, 幽霊, ハロウィン, 秘密, 魔女`,
    ),
    nostalgic: list(`懐かしい, 思い出, 子供の頃, 故郷, ふるさと, 青春, 昔`),
    dreamy: list(`幻想的, 夢, 星, 月明かり, 雲, 宇宙`),
    calm: list(`穏やか, 静か, 落ち着, のんびり, 癒, 眠, 雨`),
    warm: list(`温かい, 優しい, ありがとう, 感謝, 家族, 友情, クリスマス`),
    happy: list(`明るい, 楽しい, 嬉しい, 幸せ, 太陽, 夏, 誕生日`),
  },
  styles: {
    rock: ['ロック'],
    swing: ['ジャズ'],
    'boom-bap': ['ラップ'],
    trap: ['ヒップホップ'],
    reggae: ['レゲエ'],
    metal: ['メタル'],
    punk: ['パンク'],
    waltz: ['ワルツ'],
    march: ['行進曲'],
    'j-pop': ['アニソン'],
    playground: ['童謡'],
    'blues-shuffle': ['ブルース'],
    disco: ['ディスコ'],
  },
  negations: [],
  dedications: list(`への, のため, に贈, に送, に捧, 向け`),
  namings: [],
  relations:
    list(`母, 父, 両親, 妻, 夫, 彼女, 彼氏, 恋人, 息子, 娘, 赤ちゃん, 子供, 子ども, 兄, 姉, 弟, 妹,
    姪, 甥, 孫, 祖母, 祖父, 友達, 友人, 親友, 同僚, 上司, 先生, 先輩, 犬, 猫`),
  familiarNames:
    list(`お母さん, おかあさん, お父さん, おとうさん, ママ, パパ, おばあちゃん, おじいちゃん,
    お兄ちゃん, お姉ちゃん`),
  firstNames: [],
  occasions: list(`誕生日, 記念日, 結婚, 卒業, 退職, おめでとう, ありがとう`),
  notNames:
    list(`私, 僕, 君, 皆, みな, たく, 自分, 誰, 人, 家族, 未来, 明日, 動画, 店, クリスマス, チーム,
    tiktok, youtube`),
  everydayWords: [],
  musicWords: [],
  leaningWords: list(`この, その, あの, そして, でも`),
  patterns: {
    names: [
      new RegExp(
        `(${NAME}|(?<![^の、\\s])[ぁ-ねは-ん][ぁ-ん]{1,3}?)(?=ちゃん|くん|さん)`,
        'g',
      ),
      new RegExp(
        `(${NAME})(?=君?(?:への|のため|に贈|に捧|の誕生日|の結婚|、?お?誕生日))`,
        'g',
      ),
    ],
    brands: [
      /([^\s、。「」をのはがに]+(?: [A-Za-z]+)*)(?=の(?:ための)?(?:cm|ジングル|コマーシャル|広告|宣伝)|という)/gi,
    ],
  },
};
