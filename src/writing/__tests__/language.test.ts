import fc from 'fast-check';
import { LANGUAGES } from '../../music/score/proposal';
import { findStyle } from '../../music/styles/catalogue';
import { guessBrief } from '../brief';
import { cleanLines, isRefusal } from '../clean';
import { cuesFor } from '../cues/cues';
import {
  detectLyricsLanguage,
  languageForSentence,
  writtenIn,
} from '../language';
import { breakIntoLines } from '../lineBreaks';
import { extractTitle } from '../title';

// prettier-ignore
test.each([
  ['es', 'una canción de cuna para mi sobrina Lucía', 'lullaby', 'Lucía'],
  ['es', 'cancion de cumpleanos para mi mama', 'forSomeone', 'Mamá'],
  ['es', 'un anuncio para Café Sol, «el mejor del barrio»', 'jingle15', 'Café Sol, el mejor del barrio'],
  ['fr', 'une berceuse pour Léo', 'lullaby', 'Léo'],
  ['fr', 'une chanson pour l’anniversaire d’Inès et Paul', 'forSomeone', 'Inès et Paul'],
  ['de', 'Schlaflied für Mia', 'lullaby', 'Mia'],
  ['de', 'ein Lied für meine Nichte Greta zum Geburtstag', 'forSomeone', 'Greta'],
  ['de', 'eine Hymne mit dem Motto „Wir bleiben hier“', 'striking', 'Wir bleiben hier'],
  ['de', 'ein Lied über den Sommer am Meer', 'full', ''],
  ['it', 'una ninna nanna per mia figlia Giulia', 'lullaby', 'Giulia'],
  ['pt', 'uma música de aniversário para o João', 'forSomeone', 'João'],
  ['pt', 'trilha para um vídeo do meu gato', 'shortVideo', ''],
  ['ja', '娘のさくらちゃんのための子守唄', 'lullaby', 'さくら'],
  ['ja', 'お母さんへの誕生日の歌', 'forSomeone', 'お母さん'],
  ['ja', '山田パンのCMソング「毎朝焼きたて」', 'jingle15', '山田パン, 毎朝焼きたて'],
  ['zh', '给女儿小雨的摇篮曲', 'lullaby', '小雨'],
  ['zh', '祝曉華生日快樂', 'forSomeone', '曉華'],
  ['zh', '给妈妈写一首歌', 'forSomeone', '妈妈'],
  ['zh', '给我写一首关于大海的歌', 'full', ''],
  ['zh', '为阳光面包店写一首广告歌', 'jingle15', '阳光面包店'],
  ['ko', '우리 딸 서연이를 위한 자장가', 'lullaby', '서연'],
  ['ko', 'Emma 생일 축하 노래', 'forSomeone', 'Emma'],
  ['hi', 'मेरी बेटी आन्या के लिए लोरी', 'lullaby', 'आन्या'],
  ['hi', 'मेरे दोस्त के लिए एक गाना', 'forSomeone', ''],
])('%s: “%s” is a %s with the answer “%s”', (language, sentence, format, answer) => {
  expect(writtenIn(sentence)).toBe(language);
  expect(writtenIn(sentence.normalize('NFD'))).toBe(language);
  expect(guessBrief(sentence)).toMatchObject({ format, answer });
});

test.each([
  ['un vals triste sobre la lluvia', 'sad', 'waltz'],
  ['ein lustiges Kinderlied über Socken', 'playful', 'playground'],
  ['失恋した夜の悲しいロック', 'sad', 'rock'],
  ['一首關於童年的搖滾', 'nostalgic', 'rock'],
  ['신나는 힙합 노래', 'energetic', 'trap'],
])('“%s” is %s %s', (sentence, mood, styleId) => {
  expect(guessBrief(sentence)).toMatchObject({ mood, styleId });
});

test('every style that has another name exists', () => {
  const ids = LANGUAGES.flatMap(each =>
    Object.keys(cuesFor(each).styles ?? {}),
  );
  expect(ids.filter(id => !findStyle(id))).toEqual([]);
});

test('short English is not taken for anything else', () => {
  const english =
    `hi, la la la, na na na, Die Hard, no no no, my son, pour me a drink, a song for José,
    Los Angeles, Viva Las Vegas, Tour de France, Cinco de Mayo party, Mamma mia, café au lait, chili con carne,
    pizza, Rio de Janeiro, Casa del Sol jingle, a song for 美咲, tango, do re mi fa sol la, so am I, déjà vu,
    Luna, El Paso, romance, crème de la crème, Anna birthday, a la carte menu, Día de los Muertos song for kids,
    nostalgia, commercial, propaganda, Maria de la Cruz, salsa, hakuna matata, man o war`.split(
      /,\s+/,
    );
  expect(english.filter(text => (writtenIn(text) ?? 'en') !== 'en')).toEqual(
    [],
  );
});

test('a choice outranks the guess', () => {
  const lyrics = 'Mi abuela riega las flores del patio\nY el gato duerme';
  expect(detectLyricsLanguage(lyrics)).toBe('es');
  expect(detectLyricsLanguage(lyrics, { language: 'en' })).toBe('en');
  expect(languageForSentence('a lullaby in Spanish for Mia')).toBe('es');
  expect(languageForSentence('bored in Spanish class')).toBe('en');
});

test('an English sentence is understood whatever language it is to be sung in', () => {
  expect(guessBrief('a lullaby for Mia', { language: 'ja' })).toMatchObject({
    format: 'lullaby',
    answer: 'Mia',
  });
});

// prettier-ignore
test.each([
  ['zh', '我们明天一起去河边看日出，然后在山下的小店吃早饭', ['我们明天一起去河边看日出，', '然后在山下的小店吃早饭']],
  ['ja', '小さな町に電車が止まって子供たちが駅で手を振っている', ['小さな町に電車が止まって', '子供たちが駅で手を振っている']],
])('%s is broken into lines between its words', (language, text, lines) => {
  expect(breakIntoLines(text, language)).toEqual(lines);
  expect(extractTitle(text, language)).toBe(lines[0].replace('，', ''));
});

test('breaking lines loses nothing', () => {
  const unit = fc.constantFrom(...'お茶をー「」、。コ了的𠮷 a한🎉');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 80, size: 'max' }),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        expect(breakIntoLines(text, language).join('').replace(/ /g, '')).toBe(
          text.replace(/ /g, ''),
        );
      },
    ),
    { seed: 5 },
  );
});

test('finds the lyrics among headings, preambles and translations', () => {
  expect(
    cleanLines(
      '以下是歌词：\n【副歌】\n月亮爬上山（轻声）。你在等我回来。\nThe moon climbs the hill',
    ),
  ).toEqual(['月亮爬上山。', '你在等我回来。']);
  expect(cleanLines('¡Claro! Aquí va\nEstribillo:\n¿dónde estás?')).toEqual([
    '¿Dónde estás?',
  ]);
  expect(isRefusal('Lo siento, no puedo ayudar con eso.')).toBe(true);
  expect(isRefusal('Lo siento, mi amor, llegué tarde')).toBe(false);
});
