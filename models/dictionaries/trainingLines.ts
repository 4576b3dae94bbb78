/**
 * Prints lines to train a voice on, as the tokens that the singer gives the engine:
 * `npx tsx models/dictionaries/trainingLines.ts LANGUAGE COUNT`. Each line is the one, of many
 * drawn from common words, that adds the most to the phones and pairs of phones heard so far.
 */
import { loadPronouncer } from '../../src/music/lyrics/pronouncer';
import { countSyllables } from '../../src/music/lyrics/rhyme';
import { createRandom } from '../../src/music/random';
import { LANGUAGES, type Language } from '../../src/music/score/proposal';
import type { Word } from '../../src/music/score/score';
import { phrasesOf, timeNotes } from '../../src/music/singer/phrasing';
import { Problem } from '../../src/problem';
import { commonWords } from './commonWords';

const SYLLABLES = { min: 8, max: 14 };
const DRAWS_PER_LINE = 12;
/** Raising an even draw to this power favours the common words. */
const FREQUENCY_BIAS = 1.8;
const SHORT_WORD_SHARE = 0.35;
/** A new phone is worth this many new pairs. */
const PHONE_WEIGHT = 10;
/** After this many lines with it, a phone or a pair is worth half as much. */
const HEARINGS_TO_HALVE = 8;

/** A third of any lyric, though too short for a detector to place or rare in the news. */
const SHORT_WORDS: Partial<Record<Language, string>> = {
  en: 'the a and I you to in of my we it is on me so all day sun joy how',
  es: 'el la los las un y de que en mi tu yo te me con por no hoy voy muy sol mar luz día ya hay rey año ojo es euro deuda aun mucho',
  it: "il la gli le un e è di che in mio tua io ti mi con per non noi lui sei mai più già può c'è qui giù ora mezzo zero auto terra",
  pt: 'o a os as um e é de que em meu teu eu te com por não sol mar luz céu mãe põe sim bom foi vou rua só nós pé',
  fr: "le la les un une et de des que en mon ton je tu il on nous vous au du est c'est j'ai toi oui feu eau lui où",
  de: 'der die das ein und ich du wir ist im am zu mit auf dir mir dich nur so wo ja für neu tür tag uns wie aus',
  hi: 'मैं है हूँ में तुम तेरा मेरी दिल और से की नहीं सफ़र ज़रा रोज़ सिर्फ़ पेड़ थोड़ा रंग आँखों हवा प्यार',
};

function tokensOf(words: Word[], language: Language): string {
  const notes = words
    .flatMap(({ syllables }, wordIndex) =>
      syllables.map((_, syllableIndex) => ({ wordIndex, syllableIndex })),
    )
    .map((place, beat) => ({ ...place, beat, beats: 1, pitchMidi: 60 }));
  const [phrase] = phrasesOf(
    timeNotes({ tempo: 120, swing: 0.5 }, { text: '', words, notes }, 1),
    language,
  );
  return phrase.tokens.map(({ symbol }) => symbol).join('');
}

function phonesAndPairs(tokens: string): string[] {
  const phones = [...tokens.replace(/[ˈˌ ]/g, '')];
  return [...phones, ...phones.slice(1).map((next, at) => phones[at] + next)];
}

async function printLines(language: Language, count: number): Promise<void> {
  const pronouncer = await loadPronouncer(language);
  const common = await commonWords(language);
  const short = SHORT_WORDS[language]?.split(' ');
  const random = createRandom(1, 'training', language);

  function drawLine(): string {
    const wanted = Math.floor(random.between(SYLLABLES.min, SYLLABLES.max));
    let text = '';
    let words: Word[] = [];
    while (countSyllables(words) < wanted) {
      const word =
        short && random.chance(SHORT_WORD_SHARE)
          ? random.pick(short)
          : common[Math.floor(random.next() ** FREQUENCY_BIAS * common.length)];
      try {
        words = pronouncer.words(`${text} ${word}`);
        text += ` ${word}`;
      } catch (error) {
        if (!(error instanceof Problem)) {
          throw error;
        }
      }
    }
    return countSyllables(words) > SYLLABLES.max
      ? drawLine()
      : tokensOf(words, language);
  }

  const heard = new Map<string, number>();
  const worth = (tokens: string): number =>
    [...new Set(phonesAndPairs(tokens))].reduce(
      (sum, unit) =>
        sum +
        (unit.length > 1 ? 1 : PHONE_WEIGHT) /
          (HEARINGS_TO_HALVE + (heard.get(unit) ?? 0)),
      0,
    ) / tokens.length;

  for (let printed = 0; printed < count; printed++) {
    const [best] = Array.from({ length: DRAWS_PER_LINE }, drawLine)
      .map(tokens => ({ tokens, worth: worth(tokens) }))
      .sort((a, b) => b.worth - a.worth);
    for (const unit of phonesAndPairs(best.tokens)) {
      heard.set(unit, (heard.get(unit) ?? 0) + 1);
    }
    console.log(best.tokens);
  }
}

const language = LANGUAGES.find(each => each === process.argv[2]);
const count = Number(process.argv[3]);
if (language && count > 0) {
  printLines(language, count);
} else {
  console.error(`Give a language (${LANGUAGES.join(', ')}) and a count.`);
  process.exitCode = 2;
}
