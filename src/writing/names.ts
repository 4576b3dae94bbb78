/** Picks the name, the brand or the quoted line out of a sentence. */
import type { Cues } from './cues/cues';
import { capitalise, holdsPhrase, plainWords } from './words';

const CAPITALISED = "\\p{Lu}[\\p{L}\\p{M}\\p{N}'’-]*";
/** "Mia", "Anna and Tom", "Dr. Lee", "Joe’s Pizza". */
const PROPER_NOUN = new RegExp(
  `(?:(?:Mrs?|Ms|Dr|St)\\. )?${CAPITALISED}(?: (?:and |& )?${CAPITALISED})*`,
  'gu',
);
const POSSESSIVE_ONWARDS = /['’](?:s|m|ll|ve|d)\b.*$/;
const QUOTED = /["“«]([^"“”«»]+)["”»]|(?:^|\s)['‘](.+?)['’](?=$|[\s.,!?])/;
/** "for my dear little niece": how far the relation may stand from "for". */
const DEDICATION_REACH_WORDS = 4;

/** `before` is the sentence up to the noun, as plain words. */
type ProperNoun = { text: string; before: string[] };

function endsWithAny(words: string[], phrases: readonly string[]): boolean {
  const text = ` ${words.join(' ')}`;
  return phrases.some(phrase => text.endsWith(` ${phrase}`));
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
  const isDedicated = (at: number): boolean =>
    words
      .slice(Math.max(0, at - DEDICATION_REACH_WORDS), at)
      .some(word => cues.dedications.includes(word));
  return (
    words.find(
      (word, at) => relations.includes(word) && (isOccasion || isDedicated(at)),
    ) ?? ''
  );
}

export function findName(sentence: string, cues: Cues): string {
  const words = plainWords(sentence);
  const isOccasion = hasOccasion(sentence, cues);
  const relation = findRelation(sentence, cues);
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
      (cues.firstNames.includes(word) &&
        (isOccasion || endsWithAny(before, leads)))
    );
  });
  const familiar = cues.familiarNames.includes(relation) ? relation : '';
  return withCapital ?? capitalise(withoutCapital ?? familiar);
}

/** Unlike a person's name, a brand may be made of any words: "Happy Dog". */
export function findBrand(sentence: string, cues: Cues): string {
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
