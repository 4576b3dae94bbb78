import type { Cues } from './cues';
import { list } from './list';

export const KOREAN: Cues = {
  formats: [
    ['full', list(`완곡, 징글벨`)],
    ['jingle15', list(`징글, 슬로건, 로고송, cm송, 시엠송`)],
    ['lullaby', list(`자장가, 재우는, 재울 때`)],
    ['jingle15', list(`광고, 홍보, 브랜드`)],
    [
      'shortVideo',
      list(`영상, 쇼츠, 릴스, 틱톡, 인스타, 유튜브, 브이로그, tiktok`),
    ],
    ['striking', list(`응원가, 구호, 좌우명, 중독성, 후크송`)],
    ['forSomeone', list(`생일 축하, 생일 노래, 생신`)],
  ],
  moods: {
    sad: list(`슬픈, 슬픔, 이별, 외로운, 눈물, 보고 싶, 헤어진`),
    playful: list(`재미있는, 재밌는, 웃긴, 장난, 고양이, 강아지, 공룡, 해적`),
    energetic: list(`신나는, 힘찬, 운동, 달리기, 승리, 파티, 응원`),
    romantic: list(`로맨틱, 사랑 노래, 첫사랑, 연애, 결혼, 고백, 데이트`),
    mysterious: list(`신비, 무서운, 유령, 귀신, 핼러윈, 비밀, 마녀`),
    nostalgic: list(`그리운, 추억, 어린 시절, 고향, 옛날`),
    dreamy: list(`몽환, 꿈, 별빛, 달빛, 구름, 우주`),
    calm: list(`잔잔한, 조용한, 차분한, 편안한, 빗소리, 비 오는`),
    warm: list(`따뜻한, 포근한, 고마, 감사, 가족, 우정, 크리스마스`),
    happy: list(`행복, 밝은, 즐거운, 기쁜, 햇살, 여름, 생일, 휴가`),
  },
  styles: {
    rock: ['록 음악', '록 노래', '락 노래'],
    swing: ['재즈'],
    'boom-bap': ['랩'],
    trap: ['힙합'],
    reggae: ['레게'],
    metal: ['메탈'],
    punk: ['펑크'],
    waltz: ['왈츠'],
    march: ['행진곡'],
    'k-pop': ['케이팝'],
    playground: ['동요'],
    'blues-shuffle': ['블루스'],
    disco: ['디스코'],
  },
  negations: list(`안`),
  dedications: list(`위한, 위해, 에게, 한테, 드리는, 바치는`),
  namings: [],
  relations:
    list(`어머니, 아버지, 부모님, 아내, 남편, 여자친구, 남자친구, 아들, 딸, 아기, 아이, 동생, 조카,
    손자, 손녀, 친구, 동료, 선생님, 강아지, 고양이`),
  familiarNames: list(`엄마, 아빠, 할머니, 할아버지, 언니, 오빠, 누나, 이모`),
  firstNames: [],
  occasions: list(`생일, 생신, 기념일, 결혼, 졸업, 은퇴, 축하`),
  notNames:
    list(`우리, 당신, 모두, 가족, 사람, 아이들, 친구들, 오늘, 내일, 신나는, 즐거운, 행복한, 따뜻한,
    여름, 겨울, 영상, 틱톡, tiktok`),
  everydayWords: [],
  musicWords: [],
  leaningWords: list(
    `이, 그, 저, 내, 나의, 너의, 우리, 한, 안, 못, 더, 그리고, 하지만`,
  ),
  trailingWords: list(`수, 것, 때, 줄, 듯`),
  patterns: {
    names: [
      /(?<![가-힣])([가-힣]{2,3}?|[A-Za-zÀ-ÿ]{2,20})(?=(?:이| ?님| ?씨)?(?:[을를] ?위[한해]|에게|한테|께 |[의아야]?,? 생일))/g,
    ],
    brands: [
      /(\S+?(?: [A-Z]\w+)*)(?=(?:[을를] 위한|의)? (?:광고|홍보|징글|로고송|시엠송|CM송|cm송))/g,
    ],
  },
};
