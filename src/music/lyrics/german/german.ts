/** German, read part by part. The first stem or separable prefix takes the stress. */
import { toCardinal } from 'n2words/de-DE';
import { readWords, type Alphabetic } from '../alphabetic';
import { figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { wordSet, wordTable } from '../rewrite';
import { shifted, stressFromEnd, unstressed, type Sound } from '../sounds';
import { wordOf } from '../tokens';
import { isIrregular, soundOutPart } from './letterRules';
import { partsOf } from './parts';

const WEAK_PART = /^([bg]e|[vz]?er|ent|emp|lich.*)$/;

function soundOut(word: string): Sound[] {
  // "Geht's" is "geht" with a closing s.
  const [, stem, clitic] = /^(.*?)('s|)$/.exec(word)!;
  const parts = partsOf(stem, isIrregular);
  const sounds: Sound[] = [];
  let at = 0;
  for (const part of parts) {
    const own = shifted(soundOutPart(part), at);
    const strong = stressFromEnd(own, own.length);
    const isWeak =
      (parts.length > 1 && WEAK_PART.test(part)) ||
      (sounds.at(-1)?.stressed && strong[0]?.stressed);
    sounds.push(...(isWeak ? unstressed(own) : strong));
    at += part.length;
  }
  if (clitic && sounds.length > 0) {
    sounds.at(-1)!.coda += 's';
  }
  return sounds;
}

const sayNumbers = figureReader({
  cardinal: digits =>
    toCardinal(digits)
      .toLowerCase()
      .replace(/hundert|tausend|und/g, ' $& '),
  groupMark: '.',
  point: 'komma',
  one: 'ein',
  signs: `& und, + pluss, = gleich, @ ätt, % prozent, ° grad, # nummer, $ dollar, £ pfund, € euro,
    ¥ jenn, ₹ rupien, ₩ wonn`,
});

const GERMAN: Alphabetic = {
  letters: 'äöüß',
  letterNames:
    'ah,beh,zeh,deh,eh,eff,geh,hah,ih,jott,kah,ell,emm,enn,oh,peh,kuh,err,ess,teh,uh,fau,weh,ix,üpsilonn,zett',
  respellings: wordTable(
    'dr doktor, nr nummer, st sankt, usw und so weiter, z.b zum beispiel',
  ),
  weakWords:
    wordSet(`der die das den dem des ein und ich du er sie es wir ihr mich dich sich mir dir
    uns im in am an zu zum zur von vom mit bei für auf aus um ist bin bist sind hat als wie
    wenn dass ob so man mein dein sein ins ans`),
  sayFigures: token =>
    sayNumbers(
      token.replace(
        /^(1[1-9])(\d\d)$/,
        (_, century, year) => `${century} hundert ${Number(year) || ''}`,
      ),
    ),
  soundOut,
};

export const german: Pronouncer = {
  words: line =>
    readWords(line, GERMAN).map(({ token, sounds }) => wordOf(token, sounds)),
};
