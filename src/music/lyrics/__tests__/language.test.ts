import { languageOf } from '../language';

test.each([
  ['en', 'The kettle hums upon the stove, the cat has found the sun'],
  ['es', 'La mañana se despierta y el río canta con los niños'],
  ['fr', 'Le bateau rêve près du quai et la mer est déjà réveillée'],
  ['de', 'Der Morgen kommt über die Wiese und die Vögel singen leise'],
  ['it', 'La barca dorme nel porto e il vento canta sulla spiaggia'],
  ['pt', 'A manhã chegou cedo e o meu coração não quer dormir'],
  ['ja', '朝の光が窓に入る'],
  ['zh', '小船停在河边 OK'],
  ['ko', '아침 바람이 불어오면'],
  ['hi', 'सुबह की हवा चलती है'],
  [undefined, '12 - 34'],
])('%s: %s', (language, text) => {
  expect(languageOf(text)).toBe(language);
});
