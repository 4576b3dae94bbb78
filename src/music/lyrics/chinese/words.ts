/** The common Chinese words, and the simplified form of each traditional character. */
import packed from '../../../../assets/dictionaries/zh.json';
import { entriesAt, valueOf } from '../sortedLines';

/** By themselves, these belong to the word before. */
const ENDINGS = '的了着子们吗呢吧啊呀';

/** Every character keeps its place. */
export function simplified(text: string): string {
  return text.replace(
    /[〇\u3400-\u9fff]/g,
    character => valueOf(packed.simplified, character) ?? character,
  );
}

/** Cuts simplified characters into the longest words that the list has. */
export function chineseWords(text: string): [from: number, to: number][] {
  const words: [number, number][] = [];
  for (let from = 0; from < text.length; from = words.at(-1)![1]) {
    const [character] = text.slice(from, from + 2);
    const known = entriesAt(packed.words, text, from).at(-1);
    const start =
      from > 0 && !known && ENDINGS.includes(character)
        ? words.pop()![0]
        : from;
    words.push([start, known?.to ?? from + character.length]);
  }
  return words;
}
