/** Each language's common words, commonest first. XLM-RoBERTa's vocabulary (MIT) serves as the frequency list. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { detect } from 'tinyld/heavy';
import { MODELS } from '../../desktop/folders';
import { downloadFiles } from '../../desktop/models/hub';
import type { Language } from '../../src/music/score/proposal';

const REPO = 'FacebookAI/xlm-roberta-base';
const TOKENIZER = {
  name: 'tokenizer.json',
  bytes: 9_096_718,
  sha256: 'a898ea75433890f6610f4e470b8ebeb0c21dce5c8dd61f892eb09eb5919d2e2c',
};

/** "▁" marks a piece that starts a word. */
const LATIN_WORD = /^▁\p{Script=Latin}[a-zß-ÿœ]{3,}$/u;
const OTHER_WORDS: Partial<Record<Language, RegExp>> = {
  ja: /^(?=.*[ぁ-ヺ])[^ぁぃぅぇぉっゃゅょんァィゥェォッャュョンー\0-\u3040\ua000-\uffff][ぁ-んァ-ヺー一-鿿]*$/,
  zh: /^[一-鿿]+$/,
  ko: /^▁[가-힣]+$/,
  hi: /^▁[अ-ह][ँ-ौ्]*(?<!्)$/,
};

/** Every piece of a word in the vocabulary, with the logarithm of how often it occurs. */
async function vocabulary(): Promise<[piece: string, score: number][]> {
  const folder = join(MODELS, REPO);
  await downloadFiles(REPO, [TOKENIZER], folder, () => {});
  const { model } = JSON.parse(
    await readFile(join(folder, TOKENIZER.name), 'utf8'),
  );
  return (model.vocab as [string, number][]).sort((a, b) => b[1] - a[1]);
}

export async function commonWords(language: Language): Promise<string[]> {
  const script = OTHER_WORDS[language];
  const words = (await vocabulary())
    .filter(([piece]) => (script ?? LATIN_WORD).test(piece))
    .map(([piece]) => piece.replace('▁', '').toLowerCase());
  return [...new Set(words)].filter(
    word => script || detect(word) === language,
  );
}
