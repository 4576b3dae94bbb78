/** Packs the CMU dictionary into assets/dictionaries/en.json: `npx tsx models/dictionaries/english.ts`. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pack } from '../../src/music/lyrics/english/arpabet';

const OUTPUT = join(__dirname, '../../assets/dictionaries/en.json');

async function build(): Promise<void> {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const entries = Object.keys(dictionary)
    .filter(word => /^[a-z]([a-z']*[a-z])?$/.test(word))
    .sort()
    .map(word => {
      const phones = dictionary[word].replace(/#.*/, '').trim().split(' ');
      return `${word} ${pack(phones)}\n`;
    })
    .join('');
  await writeFile(OUTPUT, `${JSON.stringify({ entries })}\n`);
}

build();
