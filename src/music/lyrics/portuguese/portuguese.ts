/** Portuguese as it is sung in Brazil. */
import { toCardinal, toOrdinal } from 'n2words/pt-PT';
import { byPlainSpelling, readWords, type Alphabetic } from '../alphabetic';
import { figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { rewriter, wordSet, wordTable } from '../rewrite';
import { stressFromEnd, syllabify, type Sound } from '../sounds';
import { runsOn, wordOf } from '../tokens';

// prettier-ignore
const rewrite = rewriter('aeiouáàâãéêíóôõúü', [
  [/ch(?=r)|ck/, 'k'], [/tch/, 'ʧ'], [/[cs]h/, 'ʃ'], [/lh(?=[ií])/, 'l'], [/lh/, 'lj'], [/nh/, 'ɲ'], [/ph|f+/, 'f'],
  [/(?<=fre|tran|cin)qu(?=[eêií])/, 'kw'], [/qu(?=[eéêií])/, 'k'], [/gu(?=[eéêií])/, 'ɡ'],
  [/(?<=[qg])[uü](?=V)|w/, 'w'], [/[sx]?c(?=[eéêiíy])|s?ç|ss+/, 's'], [/[ckq]/, 'k'],
  [/g(?=[eéêií])|j/, 'ʒ'], [/g+/, 'ɡ'], [/t+h?(?=[iíy]|es?$)/, 'ʧ'], [/t+/, 't'],
  [/d+(?=[iíy]|es?$)/, 'ʤ'], [/d+/, 'd'], [/rr+|(?<=^|[lns])r/, 'x'], [/r(?=V)/, 'ɾ'], [/r/, 'r'],
  [/(?<=V|tr[aâ]n)s(?=V)|s(?=[bdgjlmnrv])|(?<=^[eê])x(?=V)|z+(?!$)/, 'z'],
  [/[sz]|x(?=C)|(?<=pr[oó]|m[aá]|trou|au)x/, 's'], [/x$|(?<=t[aá]|fi|se|fle|ple|ne|t[oó]|^o)x/, 'ks'],
  [/x/, 'ʃ'], [/l+(?=V|y)/, 'l'], [/l+/, '^ʊ'], [/b+/, 'b'], [/p+/, 'p'], [/v/, 'v'], [/y(?=V)/, 'j'],

  [/ão/, 'ɐ̃^ʊ̃'], [/am$/, 'ɐ̃^ʊ̃'], [/ã[ei]/, 'ɐ̃j'], [/õe/, 'õj'], [/(?<=^m)ui(?=t)/, 'ũj'],
  [/â/, 'ˈɐ̃'], [/ã|a(?=[mn](C|$)|[mn][aeo][sm]?$)/, 'ɐ̃'], [/[éê](?=[mn]([^aeiouáâãéêíóôõúhmn]|$))/, 'ˈA'],
  [/e(?=[mn]([^aeiouáâãéêíóôõúhmn]|$))/, 'A'], [/u(?=[mn](C|$))/, 'ũ'],
  [/m+(?=V|[pbny])/, 'm'], [/n+(?=V|y)/, 'n'], [/[mn]+/, 'ŋ'],

  // "Sair", "rainha" and "juiz" part their vowels.
  [/a(?=[iu](nh|[nm](C|$)|[rzl]$))/, 'a'], [/(?<=V)i(?=nh|[nm](C|$)|[rzlu]$)/, 'i'],
  [/a(?=iu$)/, 'a'], [/ai/, 'I'], [/a[uo](?=s?$)|au|al(?!V|[hl])/, 'W'], [/e[iy]/, 'A'], [/ou/, 'ow'],
  [/(?<=[éoóô]|[^qg]u)[iy]/, '^ɪ'], [/(?<=[eéêi])u(?!n)/, '^ʊ'],
  [/(?<=[áâéêíóôú].*C)[ie](?=[aeo]s?$)/, 'j'], [/(?<=[áâéêíóôú].*C)u(?=[aeo]s?$)/, 'w'],
  [/á/, 'ˈa'], [/é/, 'ˈɛ'], [/ê/, 'ˈe'], [/í/, 'ˈi'], [/ó/, 'ˈɔ'], [/ô/, 'ˈo'], [/ú/, 'ˈu'],
  [/[aà]/, 'a'], [/e(?=s?$)|[iy]/, 'i'], [/e/, 'e'], [/o(?=s?$)|[uü]/, 'u'], [/[oõ]/, 'o'],
]);

const ONSET = /^([pbfkɡ][lɾ]|[tdv]ɾ|[^^ŋw])[jw]?$/;

/**
 * Words whose stressed vowel is open, or closed against the pattern below, with an accent to say so,
 * and then words that are often typed without their own.
 */
const ACCENTED =
  byPlainSpelling(`éla déla néla aquéla éssa néssa déssa ésta nésta désta éra éram quéro quér espéro espéra
  primavéra mulhér qualquér tivér quisér pudér viér fizér léve léva néve bréve déve péle péde péço pédra
  péga entréga cégo séte déz vélho vélha proméssa conhéce paréce acontéce esquéce amanhéce coméça alégre
  agóra hóra embóra fóra chóra móra adóro adóra auróra demóra senhóra melhór maiór menór piór redór
  suór póde pódem pósso nósso nóssa vóz nóve nóva nóvos ólha ólhos jóga lógo róda móda módo tóca tóque
  rósa gósto gósta cósta respósta chóve nóta bóla escóla vióla vólto acórda acórdo córda fórma mórre
  córre idéia estréia platéia jóia estrêla pêla pêlo cabêlo gêlo modêlo pesadêlo pôrto confôrto vêrde
  dórme mólha cêsta
  você mãe mamãe amanhã manhã irmã também ninguém alguém além parabéns até céu café música está só`);
const OPEN_VOWEL =
  /e(?=(l[ao]|r[tnvs][aeo]|rra|sta)s?$|l$)|o(?=(rt[aeo]|sa|lta)s?$|sos$|l$)/;

function withAccent(typed: string): string {
  const word = typed
    .replace(/(?<=..)cao$/, 'ção')
    .replace(/(?<=.)ao(?=s?$)/, 'ão');
  const plain = word.replace('ç', 'c');
  const singular = plain.endsWith('s') && ACCENTED.get(plain.slice(0, -1));
  if (ACCENTED.has(plain) || singular) {
    return ACCENTED.get(plain) ?? `${singular}s`;
  }
  return /[áâéêíóôú]/.test(word)
    ? word
    : word.replace(OPEN_VOWEL, vowel => (vowel === 'e' ? 'é' : 'ó'));
}

function soundOut(typed: string): Sound[] {
  const word = withAccent(typed);
  return stressFromEnd(
    syllabify(rewrite(word), ONSET),
    /(([^ãõ][eo]|a|y)s?|[ae]m|ens|ah)$/.test(word) ? 2 : 1,
  );
}

const sayNumbers = figureReader({
  cardinal: digits => toCardinal(digits).replace(/deza/g, 'deze'),
  groupMark: '.',
  point: 'vírgula',
  signs: `& e, + mais, = igual a, @ arroba, % por cento, ° graus, # número, $ dólares/dólar,
    £ libras/libra, € euros/euro, ¥ ienes/iene, ₹ rupias/rupia, ₩ wons/won`,
});

const PORTUGUESE: Alphabetic = {
  letters: 'áàâãçéêíóôõúü',
  letterNames:
    'á,bê,cê,dê,é,éfe,gê,agá,i,jóta,cá,éle,eme,ene,ó,pê,quê,érre,ésse,tê,u,vê,dáblio,xis,ípsilon,zê',
  respellings:
    wordTable(`sr senhor, sra senhora, dr doutor, dra doutora, vc você, vcs vocês, q que,
    pq porque, tb também, oh ô, ok oquei, okay oquei, baby beibi, yeah yé, love lóv, you yu, happy répi,
    john djon, michael maicou, jazz djés, blues blus, rock róque, show xou, pizza pitsa`),
  weakWords:
    wordSet(`o a os as um uns de do da dos das em no na nos nas ao aos à às por pra pro
    com sem e ou mas que se me te lhe lhes vos num`),
  sayFigures: token =>
    sayNumbers(
      token.replace(/^([1-9]\d?)([oa])$/, (_, figure, gender) =>
        toOrdinal(figure).replace(/o\b/g, gender),
      ),
    ),
  soundOut,
};

export const portuguese: Pronouncer = {
  words: line =>
    readWords(line, PORTUGUESE).map(({ token, sounds }, index, words) => {
      const [last, next] = [sounds.at(-1), words[index + 1]];
      // A closing s takes the voice of what follows: "os olhos", "mais bela".
      if (
        last &&
        runsOn(token, next?.token) &&
        !/^[ptkfsʃʧx]/.test(next.sounds[0]?.onset)
      ) {
        last.coda = last.coda.replace(/s$/, 'z');
      }
      return wordOf(token, sounds);
    }),
};
