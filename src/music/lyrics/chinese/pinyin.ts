/** The sounds of a pinyin syllable. The tune gives the pitch, so tones are left out. */
import { wordTable } from '../rewrite';
import { syllabify, type Sound } from '../sounds';

const INITIALS =
  wordTable(`b p, p pʰ, d t, t tʰ, g k, k kʰ, h x, j ʨ, q ʨʰ, x ɕ, zh ꭧ, ch ꭧʰ, sh ʂ, r ɻ,
  z ʦ, c ʦʰ`);
const FINALS =
  wordTable(`ai a^i, ang aŋ, ao a^u, e ɤ, ê e, ei e^i, en ən, eng əŋ, er ɚ, ia ja, ian jɛn,
  iang jaŋ, iao ja^u, ie je, ing iŋ, io jo, iong jʊŋ, iu jo^u, iou jo^u, o wo, ong ʊŋ, ou o^u, ua wa,
  uai wa^i, uan wan, uang waŋ, ui we^i, uei we^i, un wən, uen wən, ueng wəŋ, uo wo, ü y, üe ɥe,
  üan ɥɛn, ün yn`);

export function pinyinSound(syllable: string): Sound {
  const [, initial, final] = /^([zcs]h|[^aeêiouü]|)(.*)$/.exec(
    syllable
      .replace(/^(h?)(m|ng?)$/, '$1en')
      .replace(/^([jqxy])u/, '$1ü')
      .replace(/^y(?=[iü])|^w(?=u)/, '')
      .replace(/^y/, 'i')
      .replace(/^w/, 'u'),
  )!;
  const rhyme =
    final === 'i' && /^[zcsr]/.test(initial)
      ? 'ɨ'
      : syllable === 'o'
        ? 'o'
        : (FINALS.get(final) ?? final);
  const said = (INITIALS.get(initial) ?? initial) + rhyme;
  return syllabify([{ said, at: 0 }], /^/)[0];
}
