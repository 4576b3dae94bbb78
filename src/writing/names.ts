/** Picks the name, the brand or the quoted line out of a sentence. */
import { simplified } from '../music/lyrics/chinese/words';
import type { Cues } from './cues/cues';
import { capitalise, endsWithPhrase, holdsPhrase, plainWords } from './words';

const CAPITALISED = "\\p{Lu}[\\p{L}\\p{M}\\p{N}'’-]*";
/** "Mia", "Anna and Tom", "Dr. Lee", "Joe’s Pizza". */
const PROPER_NOUN = new RegExp(
  `(?:(?:Mrs?|Ms|Dr|St)\\. )?${CAPITALISED}(?: (?:(?:and|&|y|et|und|e) )?${CAPITALISED})*`,
  'gu',
);
const POSSESSIVE_ONWARDS = /['’](?:s|m|ll|ve|d)\b.*$/;
const QUOTED =
  /["“„«»「『]([^"“”„«»「」『』]+)["”“»«」』]|(?:^|\s)['‘](.+?)['’](?=$|[\s.,!?])/;
/** "for my dear little niece": how far the relation may stand from "for". */
const DEDICATION_REACH_WORDS = 4;

/** `before` is the sentence up to the noun, as plain words. */
type ProperNoun = { text: string; before: string[] };

function endsWithAny(words: string[], phrases: readonly string[]): boolean {
  return phrases.some(phrase => endsWithPhrase(words, phrase));
}

/** The first thing that the patterns capture, as it was typed, that is not a common word. */
function captured(
  sentence: string,
  patterns: readonly RegExp[],
  cues: Cues,
): string {
  const typed = sentence.normalize('NFKC');
  const common = [...cues.notNames, ...cues.relations, ...cues.leaningWords];
  const isCommon = (word: string): boolean =>
    common.includes(word.toLowerCase()) ||
    cues.familiarNames.some(name => name.startsWith(word));
  const match = patterns
    .flatMap(pattern => [...simplified(typed).matchAll(pattern)])
    .find(([, name]) => !isCommon(name));
  if (!match) {
    return '';
  }
  const from = match.index! + match[0].lastIndexOf(match[1]);
  return typed.slice(from, from + match[1].length);
}

function properNouns(sentence: string, cues: Cues): ProperNoun[] {
  if (sentence === sentence.toUpperCase()) {
    return [];
  }
  // "A Lullaby For My Niece Mia" has only one name in it.
  const common = [
    ...cues.notNames,
    ...cues.dedications,
    ...cues.namings,
    ...cues.relations,
    ...cues.leaningWords,
  ];
  const spaced = sentence.replace(QUOTED, ',').replace(/\s+/g, ' ');
  return [...spaced.matchAll(PROPER_NOUN)].flatMap(match => {
    const words = match[0].split(' ');
    const isProper = words.map(word => !common.includes(plainWords(word)[0]));
    const from = isProper.indexOf(true);
    if (from < 0) {
      return [];
    }
    const lead = spaced.slice(0, match.index) + words.slice(0, from).join(' ');
    return {
      text: words.slice(from, isProper.lastIndexOf(true) + 1).join(' '),
      before: plainWords(lead),
    };
  });
}

function hasOccasion(sentence: string, cues: Cues): boolean {
  return cues.occasions.some(occasion => holdsPhrase(sentence, occasion));
}

export function findQuoted(sentence: string): string {
  const match = QUOTED.exec(sentence);
  return (match?.[1] ?? match?.[2] ?? '').trim();
}

/** The relation that the song is for: "for my little niece", "Dad’s birthday". */
export function findRelation(sentence: string, cues: Cues): string {
  const words = plainWords(sentence);
  const isOccasion = hasOccasion(sentence, cues);
  const relations = [...cues.relations, ...cues.familiarNames];
  if (cues.patterns) {
    const holds = (phrase: string): boolean => holdsPhrase(sentence, phrase);
    const held =
      isOccasion || cues.dedications.some(holds) ? relations.filter(holds) : [];
    return held.sort((a, b) => b.length - a.length)[0] ?? '';
  }
  const isDedicated = (at: number): boolean =>
    words
      .slice(Math.max(0, at - DEDICATION_REACH_WORDS), at)
      .some(word => endsWithAny([word], cues.dedications));
  const [relation = ''] = words.flatMap((word, at) =>
    relations.filter(
      each => endsWithPhrase([word], each) && (isOccasion || isDedicated(at)),
    ),
  );
  return relation;
}

export function findName(sentence: string, cues: Cues): string {
  const words = plainWords(sentence);
  const isOccasion = hasOccasion(sentence, cues);
  const relation = findRelation(sentence, cues);
  const familiar = cues.familiarNames.includes(relation) ? relation : '';
  if (cues.patterns) {
    return captured(sentence, cues.patterns.names, cues) || familiar;
  }
  const leads = [
    ...cues.dedications,
    ...(relation ? [relation, ...cues.namings] : []),
  ];
  const withCapital = properNouns(sentence, cues)
    .find(
      ({ text, before }) =>
        endsWithAny(before, leads) ||
        (isOccasion && POSSESSIVE_ONWARDS.test(text)),
    )
    ?.text.replace(POSSESSIVE_ONWARDS, '');
  const namings = relation
    ? cues.namings.map(naming => `${relation} ${naming}`)
    : [];
  const withoutCapital = words.find((word, at) => {
    const before = words.slice(0, at);
    return (
      endsWithAny(before, namings) ||
      (endsWithAny([word], cues.firstNames) &&
        (isOccasion || endsWithAny(before, leads)))
    );
  });
  return withCapital ?? capitalise(withoutCapital ?? familiar);
}

/** Unlike a person's name, a brand may be made of any words: "Happy Dog". */
export function findBrand(sentence: string, cues: Cues): string {
  if (cues.patterns) {
    return captured(sentence, cues.patterns.brands, cues);
  }
  const spaced = sentence.replace(QUOTED, ',').replace(/\s+/g, ' ');
  const introduced = [...spaced.matchAll(PROPER_NOUN)].find(match =>
    endsWithAny(plainWords(spaced.slice(0, match.index)), [
      ...cues.dedications,
      ...cues.namings,
    ]),
  );
  // A lone word that opens the sentence has its capital for that reason.
  const other = properNouns(sentence, cues).find(
    ({ text, before }) => before.length > 0 || text.includes(' '),
  );
  return introduced?.[0] ?? other?.text ?? '';
}
