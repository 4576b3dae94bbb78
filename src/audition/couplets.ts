/** What a singer sings to be heard: two short lines that offer a song. */
import type { Language } from '../music/score/proposal';

export const COUPLETS: Record<Language, string[]> = {
  en: ['Here is a little song', 'Come on and sing along'],
  es: ['Te traigo una canción', 'Con todo el corazón'],
  fr: ['Je chante une chanson', 'Pour toute la maison'],
  de: ['Ich sing ein kleines Lied', 'Das mit den Wolken zieht'],
  it: ['Ti canto una canzone', 'Qui sotto il tuo balcone'],
  pt: ['Eu trago uma canção', 'Dentro do coração'],
  ja: ['小さな歌を', '君と歌おう'],
  zh: ['我为你唱首歌', '祝你天天快乐'],
  ko: ['작은 노래 하나', '우리 함께 불러요'],
  hi: ['एक छोटा सा गाना', 'मेरे साथ गुनगुनाना'],
};
