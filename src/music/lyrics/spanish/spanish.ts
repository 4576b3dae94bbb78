/** Spanish, whose spelling shows its sounds and its stress. */
import { toCardinal, toOrdinal } from 'n2words/es-ES';
import { byPlainSpelling, readWords, type Alphabetic } from '../alphabetic';
import { figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { rewriter, wordSet, wordTable } from '../rewrite';
import { stressFromEnd, syllabify, type Sound } from '../sounds';
import { runsOn, wordOf } from '../tokens';

// prettier-ignore
const rewrite = rewriter('aeiouáéíóúü', [
  [/ch(?=r)|ck/, 'k'], [/t?ch|sh/, 'ʧ'], [/ph/, 'f'], [/ll(?=V)/, 'ʎ'], [/l+/, 'l'], [/ñ/, 'ɲ'],
  [/rr+|(?<=^|[lns])r/, 'r'], [/r/, 'ɾ'], [/qu(?=[eiéí])/, 'k'], [/gu(?=[eiéí])/, 'ɡ'],
  [/g(?=[eiéí])|j|(?<=^m[eé]|^oa|^te)x(?=[ia])/, 'x'], [/g+/, 'ɡ'], [/c(?=[eiéíy])|z+/, 'θ'],
  [/[ckq]/, 'k'], [/^x|^ps|s+/, 's'], [/x/, 'ks'], [/[bv]+/, 'b'], [/d+/, 'd'], [/f+/, 'f'],
  [/n(?=[bvp])|m+/, 'm'], [/n(?=[gjkq]|c[^eiéíh])/, 'ŋ'], [/n+/, 'n'], [/p+/, 'p'], [/t+/, 't'],
  [/y(?=V)|^hi(?=[aeéo])/, 'ʝ'], [/w(?=h?V)/, 'w'],

  [/a[iy](?!V)/, 'I'], [/ái/, 'ˈI'], [/a[uw](?!V)/, 'W'], [/áu/, 'ˈW'], [/e[iy](?!V)/, 'A'],
  [/éi/, 'ˈA'], [/(?<=[oó])[iy](?!V)/, '^ɪ'], [/(?<=[eéo])[uw](?!V)/, '^ʊ'],
  [/(?<=u)y/, 'j'], [/i(?=[aeouáéóú])/, 'j'], [/[uü](?=[aeioáéíó])/, 'w'],
  [/á/, 'ˈa'], [/é/, 'ˈe'], [/í/, 'ˈi'], [/ó/, 'ˈo'], [/ú/, 'ˈu'],
  [/a/, 'a'], [/e/, 'e'], [/[iy]/, 'i'], [/o/, 'o'], [/[uü]/, 'u'],
]);

/** Words that are often typed without the accent that they need. */
const ACCENTED =
  byPlainSpelling(`día días mía mío río frío tía tío alegría todavía melodía fantasía había
  quería tenía maría lucía sofía país aquí allí ahí así allá acá mamá papá bebé café josé también después
  jamás además detrás adiós música mágico último lágrimas pájaro árbol ángel fácil difícil será`);
/** So are "canción" and "corazón", unlike verbs such as "cantaron". */
const STRESSED_LAST = /([^r]on|[^aeiounsyh]|[aeiou]y|[^a]h)$/;

const ONSET = /^([pbfkɡ][lɾ]|[td]ɾ|[^^])?[jw]?$/;
const SOFTENED: Record<string, string> = { b: 'β', d: 'ð', ɡ: 'ɣ' };

const sayNumbers = figureReader({
  cardinal: toCardinal,
  groupMark: '.',
  point: 'coma',
  one: 'un',
  signs: `& y, + más, = igual a, @ arroba, % por ciento, ° grados, # número, $ dólares/dólar,
    £ libras/libra, € euros/euro, ¥ yenes/yen, ₹ rupias/rupia, ₩ wones/won`,
});

const SPANISH: Alphabetic = {
  letters: 'áéíóúüñ',
  letterNames:
    'a,be,ce,de,e,efe,ge,hache,i,jota,ka,ele,eme,ene,o,pe,cu,erre,ese,te,u,uve,uve doble,equis,ye,zeta',
  respellings:
    wordTable(`sr señor, sra señora, srta señorita, dr doctor, dra doctora, ud usted,
    uds ustedes, q que, xq porque, ok okéi, okay okéi, baby beibi, yeah yea, love lov, you yu,
    happy japi, hey jey, john yon, johnny yoni, jennifer yénifer, jessica yésica, michael máikel,
    brian bráyan, jazz yas, blues blus, whisky güiski, pizza pitsa`),
  weakWords:
    wordSet(`el la lo los las un a al de del en con por sin tras y e ni o u que si
    me te se nos os le les mi mis tu tus su sus tan pues pa`),
  sayFigures: token =>
    sayNumbers(
      token.replace(/^([1-9]\d?)(?:[rdtmvn]?([oa])|er)$/, (_, figure, gender) =>
        toOrdinal(figure).replace(gender ? /o\b/g : /o$/, gender ?? ''),
      ),
    ),
  soundOut: word =>
    stressFromEnd(
      syllabify(rewrite(ACCENTED.get(word) ?? word), ONSET),
      STRESSED_LAST.test(word) ? 1 : 2,
    ),
};

/** B, d and g are stops only after a pause or a nasal, and d after l. */
function soften(before: Sound, sound: Sound): void {
  if (!/[mnŋ] |l d/.test(`${before.coda} ${sound.onset}`)) {
    sound.onset = sound.onset.replace(/^[bdɡ]/, stop => SOFTENED[stop]);
  }
}

export const spanish: Pronouncer = {
  words: line =>
    readWords(line, SPANISH).map(({ token, sounds }, index, words) => {
      const last = words[index - 1];
      if (last && runsOn(last.token, token) && sounds.length > 0) {
        soften(last.sounds.at(-1)!, sounds[0]);
      }
      sounds.slice(1).forEach((sound, at) => soften(sounds[at], sound));
      return wordOf(token, sounds);
    }),
};
