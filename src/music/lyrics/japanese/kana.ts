/** The sounds of katakana. Each mora takes a note, but for ン and ッ, which close the one before. */
import { wordTable } from '../rewrite';
import type { Sound } from '../sounds';

const ROWS =
  wordTable(`アイウエオ, ァィゥェォ, カキクケコ k, ガギグゲゴ ɡ, サシスセソ s, ザジズゼゾ ʣ, タチツテト t,
  ダヂヅデド d, ナニヌネノ n, ハヒフヘホ h, バビブベボ b, パピプペポ p, マミムメモ m, ヤ_ユ_ヨ j, ャ_ュ_ョ j,
  ラリルレロ ɾ, ワ β, ヮ β, _ヰ_ヱヲ, __ヴ b, ヵ__ヶ k`);
const IRREGULAR = wordTable('チ ʨ, ツ ʦ, ズ z, ヂ ʥ, ヅ z, フ ɸ');
const PALATAL = wordTable('s ɕ, ʣ ʥ, z ʥ, n ɲ, h ç');

const MORA = /[^ァィゥェォャュョンッー][ァィゥェォャュョ]?|./g;

function plainSound(kana: string): [onset: string, vowel: string] {
  const [row, onset] = [...ROWS].find(([each]) => each.includes(kana))!;
  return [IRREGULAR.get(kana) ?? onset, 'aiɯeo'[row.indexOf(kana)]];
}

/** A consonant softens before i or y, and the u after a soft or hissing one is ɨ. */
export function coloured(sound: Sound): Sound {
  const [, consonant, glide] = /^(.+?|)(j?)$/.exec(sound.onset)!;
  const isSoft = (glide || sound.vowel === 'i') && /^[^jβɕʨʥ]$/.test(consonant);
  const onset = isSoft
    ? (PALATAL.get(consonant) ?? `${consonant}ʲ`)
    : consonant;
  const isCentral = sound.vowel === 'ɯ' && /[szʦɕʨʥɲçʲ]$/.test(onset);
  return { ...sound, onset, vowel: isCentral ? 'ɨ' : sound.vowel };
}

function nasalBefore(onset: string): string {
  const place = [/^[mpb]/, /^[kɡ]/, /^[ɲʨʥ]/, /^[ntdɾzʣʦ]/, /^/];
  return 'mŋɲnɴ'[place.findIndex(each => each.test(onset))];
}

export function kanaSounds(katakana: string): Sound[] {
  const sounds: Sound[] = [];
  for (const { 0: mora, index: at } of katakana.matchAll(MORA)) {
    const last = sounds.at(-1);
    const add = (onset: string, vowel: string, coda = ''): number =>
      sounds.push(coloured({ onset, vowel, coda, stressed: false, at }));
    if (mora === 'ン' && (!last || last.coda)) {
      add('', 'ɯ', 'ɴ');
    } else if (mora === 'ン' || mora === 'ッ') {
      if (last) {
        last.coda ||= mora === 'ン' ? 'ɴ' : 'ʔ';
      }
    } else if (mora === 'ー') {
      if (last && !last.coda) {
        add('', last.vowel.replace('ɨ', 'ɯ'));
      }
    } else {
      const [onset, vowel] = plainSound(mora[0]);
      const [glide, small] = mora[1] ? plainSound(mora[1]) : ['', vowel];
      // "ウィ" is "wi" and "イェ" is "ye".
      const lead = onset || (small === vowel ? '' : vowel === 'ɯ' ? 'β' : 'j');
      add(lead + (lead === 'j' ? '' : glide), small);
    }
  }
  return sounds.map((sound, index) => ({
    ...sound,
    coda: sound.coda.replace('ɴ', nasalBefore(sounds[index + 1]?.onset ?? '')),
  }));
}
