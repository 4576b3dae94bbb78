/** Packs the CMU dictionary into assets/dictionaries/en.json: `npx tsx models/dictionaries/english.ts`. */
import { pack } from '../../src/music/lyrics/english/arpabet';
import { sortedLines, writeDictionary } from './write';

async function build(): Promise<void> {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const entries = Object.entries(dictionary)
    .filter(([word]) => /^[a-z]([a-z']*[a-z])?$/.test(word))
    .map(([word, phones]): [string, string] => [
      word,
      pack(phones.replace(/#.*/, '').trim().split(' ')),
    ]);
  await writeDictionary('en', { entries: sortedLines(entries) });
}

build();
