/** Short, long and awkward words of each language other than English. */
const SHARED = 'Anna 1999 🎉';

const WORDS = {
  es: 'y el corazón ¿dónde? país extraordinariamente buey',
  fr: 'et l’été où, ombre les amis aujourd’hui chantent',
  de: 'und der Straße, über Geburtstagskuchen Herbst geht’s',
  it: 'e l’anima più città, cuore meravigliosamente notte',
  pt: 'e o coração mãe, você paralelepípedo olhos',
  ja: '君は ずっと 東京へ行こう、 ん ギター 3本 一生懸命がんばっている',
  zh: '的 我们 音樂， 慢慢地走 2个 月亮爬上远处的山',
  ko: '꽃 같이 사랑해, 20살 축하합니다 너의',
  hi: 'और है ज़िंदगी, आँखों तुम्हारे २५ प्रधानमंत्री',
};

export const SAMPLE_WORDS = Object.fromEntries(
  Object.entries(WORDS).map(([language, words]) => [
    language,
    `${words} ${SHARED}`.split(' '),
  ]),
);
