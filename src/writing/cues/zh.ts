import type { Cues } from './cues';
import { list } from './list';

const RELATIONS =
  list(`母亲, 父亲, 父母, 老婆, 老公, 妻子, 丈夫, 女朋友, 男朋友, 儿子, 女儿, 宝宝, 宝贝, 孩子,
  侄女, 侄子, 外甥女, 外甥, 孙子, 孙女, 好朋友, 朋友, 闺蜜, 同事, 同学, 老板, 老师, 小狗,
  小猫`);
const FAMILIAR_NAMES = list(
  `妈妈, 爸爸, 奶奶, 爷爷, 外婆, 外公, 姥姥, 哥哥, 姐姐, 弟弟, 妹妹`,
);

/** Text is simplified before it is compared with these. */
export const CHINESE: Cues = {
  formats: [
    ['full', list(`完整的歌`)],
    ['jingle15', list(`广告歌, 广告曲, 广告语`)],
    ['lullaby', list(`摇篮曲, 催眠曲, 安眠曲, 哄睡, 睡前`)],
    ['jingle15', list(`广告, 宣传, 品牌`)],
    ['shortVideo', list(`视频, 影片, 短片, 抖音, 快手, 小红书, tiktok, vlog`)],
    ['striking', list(`队歌, 战歌, 口号, 洗脑, 座右铭`)],
    ['forSomeone', list(`生日快乐, 生日歌`)],
  ],
  moods: {
    sad: list(`悲伤, 伤感, 难过, 伤心, 失恋, 分手, 孤独, 眼泪, 再见`),
    playful: list(`搞笑, 有趣, 俏皮, 好玩, 猫, 小狗, 恐龙, 海盗`),
    energetic: list(`热血, 动感, 活力, 健身, 跑步, 比赛, 胜利, 派对`),
    romantic: list(`浪漫, 情歌, 爱情, 恋爱, 婚礼, 表白, 情人节`),
    mysterious: list(`神秘, 恐怖, 鬼, 万圣节, 黑暗, 秘密, 女巫`),
    nostalgic: list(`怀旧, 回忆, 童年, 小时候, 故乡, 家乡, 青春`),
    dreamy: list(`梦幻, 梦, 星星, 星空, 月亮, 云, 宇宙`),
    calm: list(`安静, 平静, 轻柔, 舒缓, 放松, 睡, 雨`),
    warm: list(`温暖, 温馨, 感谢, 谢谢, 家人, 友谊, 圣诞`),
    happy: list(`快乐, 开心, 欢快, 阳光, 夏天, 海滩, 生日, 假期`),
  },
  styles: {
    rock: ['摇滚'],
    swing: ['爵士'],
    'boom-bap': ['说唱', '饶舌'],
    trap: ['嘻哈'],
    reggae: ['雷鬼'],
    metal: ['重金属'],
    punk: ['朋克'],
    waltz: ['圆舞曲', '华尔兹'],
    march: ['进行曲'],
    mandopop: ['古风', '中国风'],
    playground: ['儿歌'],
    'blues-shuffle': ['蓝调', '布鲁斯'],
    disco: ['迪斯科'],
  },
  negations: list(`不, 别, 没`),
  dedications: list(`给, 为, 祝, 送`),
  namings: [],
  relations: RELATIONS,
  familiarNames: FAMILIAR_NAMES,
  firstNames: [],
  occasions: list(`生日, 纪念日, 婚礼, 毕业, 退休, 恭喜, 谢谢`),
  notNames: list(
    `大家, 自己, 春天, 夏天, 秋天, 冬天, 新年, 春节, 圣诞节, 家乡, 视频, 短视频, 抖音, tiktok`,
  ),
  everydayWords: [],
  musicWords: [],
  leaningWords:
    list(`在, 和, 把, 被, 从, 给, 为, 让, 向, 但, 但是, 因为, 所以, 如果, 一个, 一首, 我的, 你的,
    我, 我们`),
  trailingWords: list(`的, 了, 着, 过, 地, 得, 们, 吗, 呢, 吧, 啊, 里, 上, 中`),
  patterns: {
    names: [
      new RegExp(
        `(?:[给为祝叫]|^(?=.{2,5}生日快乐))(?:我们?的?)?(?:${[...RELATIONS, ...FAMILIAR_NAMES].join('|')})?\\s*((?:(?![我你他她的写给祝一])[一-鿿]){2,3}?|[A-Za-zÀ-ÿ]{2,20})\\s*(?=[的写唱做，。,！]|生日|创作|$)`,
        'g',
      ),
    ],
    brands: [
      /(?:[给为叫]|^)(?:我们?的)?\s*([^给为叫写做的我，。“「]{2,20}?)\s*(?=[写做]|创作|的?广告)/g,
    ],
  },
};
