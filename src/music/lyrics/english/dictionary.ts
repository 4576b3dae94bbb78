/** The CMU dictionary. */
import packed from '../../../../assets/dictionaries/en.json';
import { valueOf } from '../sortedLines';
import { unpack, type Phones } from './arpabet';

export function lookUp(word: string): Phones | undefined {
  const phones = valueOf(packed.entries, word);
  return phones ? unpack(phones) : undefined;
}
