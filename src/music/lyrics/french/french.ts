/** French, whose words run together: liaison before a vowel, and a mute e that is sung before a consonant. */
import { toCardinal, toOrdinal } from 'n2words/fr-FR';
import { readWords, type Alphabetic, type ReadWord } from '../alphabetic';
import { figureReader } from '../figures';
import type { Pronouncer } from '../pronouncer';
import { wordSet, wordTable } from '../rewrite';
import { stressFromEnd, type Sound } from '../sounds';
import { runsOn, wordOf } from '../tokens';
import { soundOut } from './letterRules';

const LINKING_WORDS =
  wordSet(`les des mes tes ses ces nos vos leurs aux un aucun mon ton son on en
  nous vous ils elles dans sans sous chez très plus bien rien tout quand dont est sont ont suis
  deux trois vingt vingts cent cents quelques plusieurs quels quelles autres petit petits petites grand grands
  grandes gros beaux belles bons bonnes vieux doux chers chères jolis jolies nouveaux mauvais`);
const LINKING_SOUNDS = wordTable('s z, x z, z z, t t, d t, n n');

/** These start with a vowel's sound, yet nothing links to them. */
const UNLINKED =
  /^(h(aut|ain|aï|ais|aie|asard|ont|éros|ib|url|ât|aric|arp|ach|all|alt|ame|anch|and|ant|ard|ériss|être|eurt|ors|oux|oul|uit|utt|omard|o$|é$|ey)|oui$|ouais|onz|[aoe]h$|y(?!eux|$)|w)/;

const sayNumbers = figureReader({
  cardinal: digits =>
    toCardinal(digits)
      .replace(/(?<!quatre-)vingt(?=[- ]et)/, 'vintt')
      .replace(/dix-(?=huit|neuf)/, 'dizz ')
      .replace(/([sd]i)x(?=[- ](sept|cent|mill))/, '$1'),
  groupMark: '.',
  point: 'virgule',
  signs: `& et, + plus, = égale, @ arobase, % pour cent, ° degrés, # numéro, $ dollars, £ livres,
    € euros, ¥ yènes, ₹ roupies, ₩ wons`,
});

function endsInMuteE(sounds: Sound[]): boolean {
  return sounds.length > 1 && sounds.at(-1)!.vowel === 'ə';
}

const FRENCH: Alphabetic = {
  letters: 'àâçéèêëîïôùûüœ',
  letterNames:
    'a,bé,cé,dé,eu,èf,gé,ach,i,ji,ka,èl,èm,èn,o,pé,ku,èr,èss,té,u,vé,double vé,ikss,i grec,zèdd',
  respellings:
    wordTable(`mme madame, mlle mademoiselle, mr monsieur, dr docteur, st saint, ste sainte,
    stp s'il te plaît, svp s'il vous plaît`),
  weakWords:
    wordSet(`le la les un une de du des au aux à en et ou que qui ne ce se me te je tu il
    ils on nous vous y ma ta sa mon ton son mes tes ses ces cet nos vos par pour sur dans si
    est c'est j'ai a d'un qu'il qu'on s'il`),
  sayFigures: token =>
    sayNumbers(
      token
        .replace(/^1è?re$/, 'première')
        .replace(/^([1-9]\d{0,2})(?:er|e|ème|eme)$/, (_, figure) =>
          toOrdinal(figure),
        )
        .replace(/^(\d\d?)h(?:00)?(\d*)$/, '$1 heures $2'),
    ),
  soundOut(word) {
    const sounds = soundOut(word);
    return stressFromEnd(sounds, endsInMuteE(sounds) ? 2 : 1);
  },
};

/** The t of "a-t-il" has no syllable of its own, and opens the next word. */
function withLinkingT(words: ReadWord[]): ReadWord[] {
  return words.filter(({ token }, index) => {
    const next = words[index + 1];
    const between =
      next && token.line.slice(token.places[0], next.token.places[0]);
    if (!/^t[-‐‑]$/i.test(between) || !takesLink(next)) {
      return true;
    }
    next.token.places[0] = token.places[0];
    next.sounds[0].onset = 't';
    return false;
  });
}

function takesLink({ token, sounds }: ReadWord): boolean {
  return /^[jwy]?$/.test(sounds[0]?.onset) && !UNLINKED.test(token.spelling);
}

function dropMuteE(sounds: Sound[]): void {
  const { onset } = sounds.pop()!;
  sounds.at(-1)!.coda += onset;
}

function link({ token, sounds, lastWord }: ReadWord, next: ReadWord): void {
  const word = lastWord.replace(/.*'/, '');
  const last = sounds.at(-1)!;
  const isInverted =
    /^[-‐‑]/.test(token.line.slice(token.places.at(-1))) &&
    /^(ils?|elles?|on|y|en|être)$/.test(next.token.spelling);
  if (/^[sd]ix$/.test(word)) {
    last.coda = 'z';
  } else if (word === 'bon') {
    Object.assign(last, { vowel: 'ɔ', coda: 'n' });
  } else if (
    (LINKING_WORDS.has(word) || isInverted) &&
    LINKING_SOUNDS.has(word.at(-1)!) &&
    !/^(et|ou)$/.test(next.token.spelling)
  ) {
    next.sounds[0].onset =
      LINKING_SOUNDS.get(word.at(-1)!) + next.sounds[0].onset;
  } else if (endsInMuteE(sounds)) {
    dropMuteE(sounds);
  }
}

export const french: Pronouncer = {
  words: line =>
    withLinkingT(readWords(line, FRENCH)).map((word, index, words) => {
      const { token, sounds } = word;
      const next = words[index + 1];
      if (!runsOn(token, next?.token)) {
        // Before a pause it is sung only where the word can't close without it: "table", "ombre".
        if (endsInMuteE(sounds) && sounds.at(-1)!.onset.length < 2) {
          dropMuteE(sounds);
        } else if (token.spelling === 'tous') {
          sounds[0].coda = 's';
        }
      } else if (sounds.length > 0 && takesLink(next)) {
        link(word, next);
      } else if (/^([sd]ix|huit)$/.test(token.spelling)) {
        sounds[0].coda = /^(huit|neuf)$/.test(next.lastWord) ? 'z' : '';
      }
      return wordOf(token, sounds);
    }),
};
