/** Korean syllable blocks, with the changes that their sounds undergo where two meet. */
import { wordTable } from '../rewrite';
import type { Sound } from '../sounds';

const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
/** After one syllable, 의 is mostly part of a noun, unless that syllable is one of these. */
const POSSESSIVE = /(..|[나너그저꿈별밤봄빛삶꽃달])의$/;
const FIRST_BLOCK = '가'.charCodeAt(0);

// The teacher speaks Hindi, so the symbols are Hindi's: its full vowels are long, and its voiced,
// plain and aspirated stops are what a Korean hears as lax, tense and aspirated.
const VOWELS =
  'aː eː jaː jeː ʌ eː jʌ jeː oː waː weː weː joː uː wʌ weː wiː juː ɯ ɯi iː'.split(
    ' ',
  );
const ONSETS =
  wordTable(`ㄱ ɡ, ㄲ k, ㅋ kʰ, ㄷ d, ㄸ t, ㅌ tʰ, ㅂ b, ㅃ p, ㅍ pʰ, ㅈ ɟ, ㅉ c, ㅊ cʰ,
  ㅅ s, ㅆ s, ㄴ n, ㄹ ɾ, ㅁ m, ㅎ h, ㅇ`);
const CODAS = wordTable('ㄱ k, ㄴ n, ㄷ t, ㄹ l, ㅁ m, ㅂ p, ㅇ ŋ');

/** Only seven consonants can close a syllable. */
const CLOSED =
  wordTable(`ㄲ ㄱ, ㅋ ㄱ, ㄱㅅ ㄱ, ㄹㄱ ㄱ, ㄴㅈ ㄴ, ㄴㅎ ㄴ, ㅅ ㄷ, ㅆ ㄷ, ㅈ ㄷ, ㅊ ㄷ, ㅌ ㄷ,
  ㅎ ㄷ, ㄹㅂ ㄹ, ㄹㅅ ㄹ, ㄹㅌ ㄹ, ㄹㅎ ㄹ, ㄹㅁ ㅁ, ㅍ ㅂ, ㅂㅅ ㅂ, ㄹㅍ ㅂ`);
const ASPIRATED = wordTable('ㄱ ㅋ, ㄷ ㅌ, ㅂ ㅍ, ㅈ ㅊ');
const TENSE = wordTable('ㄱ ㄲ, ㄷ ㄸ, ㅂ ㅃ, ㅈ ㅉ');
const NASAL = wordTable('ㄱ ㅇ, ㄷ ㄴ, ㅂ ㅁ');

/** `joint` is one block's final, a hyphen, and the next one's initial, with "i" if that vowel follows. */
function changed(joint: string): string {
  return joint
    .replace(/ㄷ-ㅇi/, '-ㅈ')
    .replace(/(ㅌ-ㅇ|ㄷ-ㅎ)i/, '-ㅊ')
    .replace('i', '')
    .replace(/ㅎ-([ㄱㄷㅈ])/, (_, stop) => `-${ASPIRATED.get(stop)}`)
    .replace(/ㅎ(?=-[ㅇㅅ])/, '')
    .replace(/([^ㅇ])-ㅇ/, '-$1')
    .replace(/([ㄱㅂㅈ])-ㅎ/, (_, stop) => `-${ASPIRATED.get(stop)}`)
    .replace('ㄹㄱ-ㄱ', 'ㄹ-ㄲ')
    .replace(/(?<=(..|[^ㄴㄹㅁㅇ])-)[ㄱㄷㅂㅈ]/, stop => TENSE.get(stop)!)
    .replace(/^[^-]+/, final => CLOSED.get(final) ?? final)
    .replace('ㄷ-ㅎ', '-ㅌ')
    .replace(/ㄴ-ㄹ|ㄹ-ㄴ/, 'ㄹ-ㄹ')
    .replace(/(?<=[^ㄹ]-)ㄹ/, 'ㄴ')
    .replace(/[ㄱㄷㅂ](?=-[ㄴㅁ])/, stop => NASAL.get(stop)!);
}

/** `blocks` holds only whole syllables. */
export function soundOut(blocks: string): Sound[] {
  const parts = [...blocks].map(block => {
    const code = block.charCodeAt(0) - FIRST_BLOCK;
    const open = Math.floor(code / FINALS.length);
    return {
      initial: INITIALS[Math.floor(open / VOWELS.length)],
      vowel: VOWELS[open % VOWELS.length],
      final: FINALS[code % FINALS.length],
    };
  });
  return parts.map((part, at) => {
    const next = parts[at + 1] ?? { initial: '', vowel: '' };
    const palatal = /^(i|jʌ)/.test(next.vowel) ? 'i' : '';
    [part.final, next.initial] = changed(
      `${part.final}-${next.initial}${palatal}`,
    ).split('-');
    // 의 glides only at a word's start, and is "e" as the particle at its end.
    const vowel =
      part.vowel !== 'ɯi' || (blocks[at] === '의' && at === 0)
        ? part.vowel
        : blocks.slice(at) === '의' && POSSESSIVE.test(blocks)
          ? 'eː'
          : 'iː';
    const [, glide, held] = /^([jw]|ɯ(?=i)|)(.*)/.exec(vowel)!;
    const consonant =
      part.initial === 'ㄹ' && parts[at - 1]?.final === 'ㄹ'
        ? 'l'
        : ONSETS.get(part.initial)!;
    return {
      onset: (consonant + glide + held)
        .replace(/s(?=w?i|j)/, 'ʃ')
        .slice(0, -held.length)
        .replace(/(?<=[ʃɟc]ʰ?)j/, ''),
      vowel: held === 'i' ? 'iː' : held,
      coda: CODAS.get(part.final) ?? '',
      stressed: false,
      at,
    };
  });
}
