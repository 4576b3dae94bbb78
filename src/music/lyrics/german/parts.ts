/** Takes a German word apart, since each prefix, stem and suffix is pronounced as a word of its own. */
import { wordSet } from '../rewrite';

const WEAK_PREFIX = /^([bg]e(?![iue])|[vz]?er|ent|emp(?=f))/;
const STRONG_PREFIX =
  /^(zurück|zusammen|wieder|hinter|unter|durch|über|nach|fort|auf|aus|bei|ein|mit|vor|weg|hin|her|los|ab|an|zu|um|un|ur)/;

/** Common parts of compounds. */
const STEMS =
  wordSet(`abend apfel arbeit atem auge auto bahn ball band bank baum berg bett bild blatt
  blau blick blitz blume blut boden bogen boot brief brot bruder buch burg dach dank donner dorf dunkel
  eis eltern engel erd fahr fahrt fall farbe feier feld fenster fern fest feuer fisch flug fluss frau frei
  freund früh frühling fuß fuss gang garten geburt geist geld glas glück gold gott groß gross grün grund
  haar hafen halb hand haupt haus häuser heim hell herbst herz himmel hoch hof holz hund jahr kaffee
  kalt karte kerze kind klang klein könig kopf kraft kreis kuchen küche land lang lauf leben leid licht
  lieb liebling lied luft lust mal mann markt meer mensch milch mittag mond morgen musik mutter mut nacht
  nächte nebel nord platz punkt rad rand raum regen reich reise rose rot sand schaft schatten schein
  schiff schirm schlaf schlag schloss schmerz schnee schön schrank schritt schuh schul see seele sehn
  seite selbst silber sommer sonn spiegel spiel sprach stadt stand staub stein stern still stimme
  strahl strand straße strom stück stuhl stunde sturm sucht tag tanz teil tier tisch traum träume tropfen
  tuch tür uhr vater vogel wagen wahr wald wand wasser weg weh weih wein weit welt werk wetter wind winter
  woche wohl wolke wort wunder wunsch zahn zauber zeit zeug zimmer zucker zug zehn hundert tausend`);
const SUFFIXES = wordSet(
  'lich heit keit los bar sam lein nis voll tum haft ling',
);

const ONSET =
  /^(sch[lmnrw]?|s[pt]r?|pf[lr]?|[bfgkp][lr]|[dt]r|[gk]n|zw|qu|[bdfghj-nprstvwz])?[aeiouäöü]./;
const ENDING = /^(e[lrn]?d?|ig|ung|in|isch)?(st|t)?(e[nmrs]?|e?s?t|s|n)?$/;
const LINK = /^(e?[sn]?|er|ens)$/;
const SHORTEST_PART = 3;

/** "Sehen" in "gesehen" could be a word, but "ben" in "geben" is only a consonant and an ending. */
function couldBeWord(letters: string): boolean {
  return (
    letters.length >= SHORTEST_PART &&
    ONSET.test(letters) &&
    !ENDING.test(letters.replace(/^[^aeiouäöü]*/, ''))
  );
}

function isKnown(letters: string, known: Set<string>, rest: RegExp): boolean {
  return [...letters].some(
    (_, at) =>
      known.has(letters.slice(0, at + 1)) && rest.test(letters.slice(at + 1)),
  );
}

/** Where the first part ends: best between two known parts, else beside one. */
function compoundCut(word: string): number | undefined {
  let best: { cut: number; known: number } | undefined;
  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut++) {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    const knowsTail =
      /[aeiouäöü]/.test(head) &&
      (isKnown(tail, STEMS, ENDING) || isKnown(tail, SUFFIXES, ENDING)) &&
      !/^[aeiou]/.test(tail);
    const knowsHead =
      isKnown(head, STEMS, LINK) && (knowsTail || couldBeWord(tail));
    const known = Number(knowsHead) + 2 * Number(knowsTail);
    if (known > 0 && known >= (best?.known ?? 0) + Number(knowsTail)) {
      best = { cut, known };
    }
  }
  return best?.cut;
}

function prefixCut(word: string): number | undefined {
  return [WEAK_PREFIX, STRONG_PREFIX]
    .map(prefix => prefix.exec(word)?.[0].length)
    .find(cut => cut && couldBeWord(word.slice(cut)));
}

/** `isWhole` names words that must not be taken apart. */
export function partsOf(
  word: string,
  isWhole: (word: string) => boolean,
): string[] {
  const cut =
    !isWhole(word) &&
    !isKnown(word, STEMS, ENDING) &&
    (compoundCut(word) ?? prefixCut(word));
  return cut
    ? [word.slice(0, cut), word.slice(cut)].flatMap(part =>
        partsOf(part, isWhole),
      )
    : [word];
}
