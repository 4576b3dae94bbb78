/** Italian, with its doubled consonants and its open and closed vowels. */
import { toCardinal, toOrdinal } from 'n2words/it-IT';
import { readWords, type Alphabetic } from '../alphabetic';
import { figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { rewriter, wordSet, wordTable, type Piece } from '../rewrite';
import { stressFromEnd, stressOnly, syllabify, type Sound } from '../sounds';
import { wordOf, type Token } from '../tokens';
import { stressedSyllable, withAccent } from './stress';

// prettier-ignore
const rewrite = rewriter('aeiouàèéìòóù', [
  [/sci(?=V)|sc(?=[eièéì])|sh/, 'ʃ'], [/ci(?=V)|c(?=c?'?[eièéì]|'h)/, 'ʧ'], [/ck|[ckq]/, 'k'],
  [/gli(?=V)|gl(?='?[iì])/, 'ʎ'], [/(?<=V)gn/, 'ɲɲ'], [/gn/, 'ɲ'],
  [/gi(?=V)|g(?=g?[eièéì])|^j/, 'ʤ'], [/g/, 'ɡ'], [/ph|f/, 'f'], [/x/, 'ks'],
  [/(?<=V)(?<!^sta)s(?=V)|s(?=[bdglmnrv])/, 'z'], [/s/, 's'],
  [/^z(?!ucc|itt)|(?<=^az?)z(?=z?ur)|(?<=(^m[eè]|..i)z?|roman|pran)z(?!io)/, 'ʣ'], [/z/, 'ʦ'],
  [/n(?=[cg][^eièéì]|[kq])/, 'ŋ'], [/n/, 'n'], [/(?<=r)r/, 'ɾ'], [/r/, 'r'], [/b/, 'b'], [/d/, 'd'],
  [/l/, 'l'], [/m/, 'm'], [/p/, 'p'], [/t/, 't'], [/v/, 'v'], [/w/, 'w'], [/j|y(?=V)/, 'j'],

  // "Mio" and "tua" have two syllables, "piano" and "cuore" glide.
  [/(?<=(^|')C*)i(?=[aeo]$)/, 'ˈi'], [/(?<=^C*[^qaeiou])u(?=[aeio]$)/, 'ˈu'],
  [/(?<=[ptcbdgf]r)i(?=V)/, 'i'], [/i(?=[aeouàèéòóù])|(?<=[aeoàèéòó]|[^qg]u)[iy]/, 'j'],
  [/u(?=[aeoàèéìòó])|(?<=[qg])u(?=i)/, 'w'], [/(?<=[aeàè])u/, '^ʊ'],
  [/à/, 'ˈa'], [/è/, 'ˈɛ'], [/é/, 'ˈe'], [/ì/, 'ˈi'], [/ò/, 'ˈɔ'], [/ó/, 'ˈo'], [/ù/, 'ˈu'],
  [/a/, 'a'], [/e/, 'e'], [/[iy]/, 'i'], [/o/, 'o'], [/u/, 'u'],
]);

const ONSET = /^([sz]?([pbfkɡ]ː?[lr]|[tdv]ː?r|[^^jwsz]ː?)|[sz])?[jw]?$/;

/** The sounds around a stressed e or o that mostly make it open. */
const OPEN_VOWEL =
  /j e|w o|[^m] en[tʦ]| e(nd|ll|st|j$|r[^aeio]|tː[oi]$)| o(r[tdbp]|tː|lt[ae]|ʎ|[^aeiou]+j)|^[nsd]?t? o$/;

/** The teacher writes a doubled stop with a length mark, and a doubled s as S. */
function lengthen(pieces: Piece[]): Piece[] {
  return pieces.map(({ said, at }, index) => {
    if (!/^[pbtdkɡʧʤʦʣs]$/.test(said)) {
      return { said, at };
    }
    if (pieces[index + 1]?.said === said) {
      return { said: '', at };
    }
    const long = said === 's' ? 'S' : `${said}ː`;
    return { said: pieces[index - 1]?.said === said ? long : said, at };
  });
}

function soundOut(word: string): Sound[] {
  const marked = syllabify(lengthen(rewrite(withAccent(word))), ONSET);
  const sounds = stressFromEnd(marked, stressedSyllable(word));
  const strong = sounds.findIndex(({ stressed }) => stressed);
  const rest = sounds
    .slice(strong)
    .map(({ onset, vowel, coda }, at) => onset + (at ? '' : ' ') + vowel + coda)
    .join('');
  if (sounds !== marked && OPEN_VOWEL.test(rest)) {
    sounds[strong].vowel = sounds[strong].vowel === 'e' ? 'ɛ' : 'ɔ';
  }
  return sounds;
}

const sayNumbers = figureReader({
  cardinal: toCardinal,
  groupMark: '.',
  point: 'virgola',
  one: 'un',
  signs: `& e, + più, = uguale, @ chiocciola, % per cento, ° gradi, # numero, $ dollari/dollaro,
    £ sterline/sterlina, € euro, ¥ yen, ₹ rupìe/rupìa, ₩ won`,
});

const ITALIAN: Alphabetic = {
  letters: 'àèéìòóù',
  letterNames:
    'a,bi,ci,di,e,èffe,gi,acca,i,i lunga,cappa,elle,èmme,ènne,o,pi,cu,erre,esse,ti,u,vu,doppia vu,ics,ìpsilon,zèta',
  respellings:
    wordTable(`sig signor, dott dottor, nn non, cmq comunque, xché perché, ok okèi,
    okay okèi, baby bèbi, yeah iè, love lòv, you iù, happy èppi, john giòn, michael màicol,
    jessica gèssica, jazz gèz, blues bluz, weekend uikènd, computer compiùter`),
  weakWords:
    wordSet(`il lo la i gli le un di a ad da in con su per tra fra e ed o ma se che
    mi ti si ci vi ne del dei al ai dal dai nel nei sul sui col non`),
  sayFigures: token =>
    sayNumbers(
      token.replace(/^([1-9]\d?)([oa])$/, (_, figure, gender) =>
        toOrdinal(figure).replace(/o$/, gender),
      ),
    ),
  soundOut,
};

/** A keyboard with no accents gives "perche'" for "perché". */
function hasTypedAccent({ line, spelling, places }: Token): boolean {
  return (
    /[aeiou]$/.test(spelling) &&
    /['’`´]/.test(line.charAt(places.at(-1)!)) &&
    !/(^|\s)['‘]/.test(line.slice(0, places[0]))
  );
}

export const italian: Pronouncer = {
  words: line =>
    readWords(line, ITALIAN).map(({ token, sounds }) =>
      wordOf(
        token,
        hasTypedAccent(token) ? stressOnly(sounds, sounds.length - 1) : sounds,
      ),
    ),
};
