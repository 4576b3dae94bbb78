import fs from 'node:fs';
import fc from 'fast-check';
import { SAMPLE_WORDS } from '../../../../test/sampleWords';
import { Problem } from '../../../problem';
import { LANGUAGES } from '../../score/proposal';
import { voicesFor } from '../../singer/voices';
import { splitPoem } from '../passages';
import { loadPronouncer } from '../pronouncer';
import { rhymes } from '../rhyme';

/** The vowels and the other symbols that each language's voices were trained on. */
const INVENTORIES = {
  es: ['A I W a e i o u', 'bdfjklmnprstwxðŋɡɣɪɲɾʊʎʝʧβθ'],
  fr: [
    'a e i o u y ø œ œ\u0303 ɑ\u0303 ɔ ɔ\u0303 ə ɛ ɛ\u0303',
    'bdfjklmnpstvwyzɡɲʁʃʒ',
  ],
  de: [
    'I W Y a eː iː oː uː y yː øː œ ɐ ɑː ɔ ə ɛ ɛː ɪ ʊ',
    'bdfhjklmnpstvxzçŋɐɡʁʃʦʧ',
  ],
  it: ['a e i o u ɔ ɛ', 'Sbdfjklmnprstvwzŋɡɲɾʃʊʎʣʤʦʧː'],
  pt: [
    'A I W a e i o o\u0303 u u\u0303 ɐ\u0303 ɔ ɛ',
    'bdfjklmnprstvwxzŋɡɪɲɾʃʊʒʤʧ\u0303',
  ],
  ja: ['a e i o ɨ ɯ', 'bdhjkmnpstzçŋɕɡɲɴɸɾʔʣʥʦʨʲβ'],
  zh: ['a e i o u y ə ɚ ɛ ɤ ɨ ʊ', 'fijklmnpstuwxŋɕɥɻʂʦʨʰꭧ'],
  ko: ['aː eː iː oː uː ɯ ʌ', 'bcdhjklmnpstwŋɟɡɯɾʃʰ'],
  hi: [
    'aː a\u0303 eː e\u0303 iː i\u0303 oː o\u0303 uː u\u0303 ɔː ɔ\u0303 ə ɛː ɛ\u0303 ɪ ɪ\u0303 ʊ ʌ ʌ\u0303',
    'bcdfhjklmnprstzŋɖɟɡɳɾʃʈʋʰ',
  ],
};
const LETTERS = {
  es: 'áéíóúüñ',
  fr: 'àâçéèêëîïôùûœ',
  de: 'äöüß',
  it: 'àèéìòù',
  pt: 'áàâãçéêíóôõú',
  ja: 'あいうかきしちつぢづにはひふへやゆわをんっゃゅょぁぃぇヴティヶー々君空一三本日𠮷',
  zh: '我你的了着嗯哦哟儿女月日子行長樂嘸𠮷〇',
  ko: '가의희쉬져왜꽃값닭앉않읽좋있이히라는은',
  hi: 'अआइईउऋएऐओऔकखगङचजञटडणतदनपफबमयरलवशषसहािीुूृेैोौॉंँः़्ॐ५',
};

const wordsOf = async (language, line) =>
  (await loadPronouncer(language)).words(line);
const sung = async (language, line) =>
  (await wordsOf(language, line))
    .map(({ syllables }) =>
      syllables
        .map(
          each =>
            each.onset + (each.stressed ? 'ˈ' : '') + each.vowel + each.coda,
        )
        .join('.'),
    )
    .join(' ');
const phones = async (language, line) =>
  (await sung(language, line)).replace(/[ˈ. ]/g, '');

test.each(LANGUAGES)('%s has a higher and a lower singer', language => {
  expect(new Set(voicesFor(language).map(voice => voice.register))).toEqual(
    new Set(['higher', 'lower']),
  );
});

test.each([
  ['es', 'ciudad, país, aire', 'θju.ðˈad pa.ˈis ˈI.ɾe'],
  ['es', 'la guerra de un beso', 'la ɣˈe.ra ðe un bˈe.so'],
  ['it', 'mio cuore, l’anima', 'mˈi.o kwˈɔ.re lˈa.ni.ma'],
  ['it', 'cantano, lontano, notte', 'kˈan.ta.no lon.tˈa.no nˈɔ.tːe'],
  ['pt', 'os olhos, cidade, coração', 'uz ˈɔ.ljus si.dˈa.ʤi ko.ɾa.sˈɐ̃ʊ̃'],
  ['fr', 'les hommes, les héros', 'le zˈɔm le e.ʁˈo'],
  [
    'fr',
    'une belle amie, une belle table',
    'y.nə bˈɛl a.mˈi y.nə bˈɛ.lə tˈa.blə',
  ],
  ['fr', 'ils parlent souvent, 20 ans', 'il pˈaʁ.lə su.vˈɑ̃ vˈɛ̃ tˈɑ̃'],
  ['fr', 'qu’il va-t-on', 'kil vˈa tɔ̃'],
  ['de', 'geben, gesehen, aufstehen', 'ɡˈeː.bən ɡə.zˈeː.ən ˈWf.ʃteː.ən'],
  ['de', 'Abendstern, Buch, Bücher', 'ˈɑː.bənt.ʃtˈɛɐn bˈuːx bˈyː.çɐ'],
  ['ja', '母は海へ本を', 'hˈa.ha.βa ˈɯ.mʲi.e hˈoɴ.o'],
  ['ja', 'ずっと行こう', 'zˈɨʔ.to ˈi.ko.o'],
  ['zh', '银行，旅行，音乐，快乐', 'in.xˈaŋ ly.ɕˈiŋ in.ɥˈe kʰwai.lˈɤ'],
  ['hi', 'कमल समझना मित्र', 'kə.mˈʌl sə.mˈʌɟʰ.naː mˈɪt.ɾə'],
])('%s sings %s', async (language, line, sounds) => {
  expect(await sung(language, line)).toBe(sounds);
});

test.each([
  ['es', '¡25 € y 1.000!', 'veinticinco euros y mil'],
  ['es', '«CORAZON» 🎉', 'corazón'],
  ['it', '3,5', 'tre virgola cinque'],
  ['pt', 'voce nao 16', 'você não dezesseis'],
  ['fr', '10 000', 'dix mille'],
  ['de', '1984', 'neunzehn hundert vier und achtzig'],
  ['ja', '3本、１人、20歳、600', 'サンボン、ヒトリ、ハタチ、ロッピャク'],
  ['ja', 'Sakura ｶﾞﾝﾊﾞﾚ', 'さくら ガンバレ'],
  ['ja', '運命(さだめ)は', 'さだめわ'],
  ['zh', '長大的音樂', '长大的音乐'],
  ['zh', '2个，2025年，15%', '两个，二零二五年，百分之十五'],
  [
    'ko',
    '같이 좋아요 국물 신라 축하합니다 없어',
    '가치 조아요 궁물 실라 추카함니다 업서',
  ],
  ['ko', '20살 3월 ㅋㅋ', '스무살 사뭘'],
  ['hi', '२५ tum meri ho', 'पच्चीस तुम मेरी हो'],
])('%s sings %s as %s', async (language, typed, plain) => {
  expect(await phones(language, typed)).toBe(await phones(language, plain));
});

test.each([
  ['ja', '猫は窓のそばで眠ってる', ['猫は', '窓の', 'そばで', '眠ってる']],
  ['zh', '祝Emma生日快乐！', ['祝', 'Emma', '生日', '快乐']],
  ['fr', 'J’aime l’été', ['J’aime', 'l’été']],
])('%s highlights %s word by word', async (language, line, words) => {
  expect((await wordsOf(language, line)).map(({ text }) => text)).toEqual(
    words,
  );
});

describe.each(Object.keys(INVENTORIES))('%s', language => {
  test('its voices have learnt every sound', () => {
    const sounds = [...INVENTORIES[language].join('')];
    const unlearnt = voicesFor(language).flatMap(({ network }) => {
      const file = fs.readFileSync(`assets/voices/${network}.safetensors`);
      const header = JSON.parse(
        file.toString('utf8', 8, 8 + file.readUInt32LE()),
      );
      return sounds.filter(each => !header.__metadata__.learnt.includes(each));
    });
    expect(unlearnt).toEqual([]);
  });

  test('decomposed letters and capitals change nothing', async () => {
    const line = SAMPLE_WORDS[language].join(' ').replace('ß', 'ss');
    expect(await sung(language, line.toUpperCase().normalize('NFD'))).toBe(
      await sung(language, line),
    );
  });

  test('names a word in a script that it can’t sing', async () => {
    await expect(wordsOf(language, 'Anna привет')).rejects.toMatchObject({
      key: 'music.unsingableWord',
    });
  });

  test('any text gives whole words in sounds that its voices know, or a Problem', async () => {
    const pronouncer = await loadPronouncer(language);
    const [vowels, others] = INVENTORIES[language];
    const unit = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...LETTERS[language]) },
      { weight: 4, arbitrary: fc.stringMatching(/^[a-z]{1,4}$/) },
      { weight: 1, arbitrary: fc.constantFrom(..."0127 '-.,:%€&½🎉") },
    );
    const faults = new Set();
    let sungLines = 0;
    for (const line of fc.sample(fc.string({ unit, maxLength: 8 }), {
      seed: 3,
      numRuns: 250,
    })) {
      try {
        for (const { text, from, to, syllables } of pronouncer.words(line)) {
          const isWhole = [
            line.slice(from, to),
            syllables.map(each => each.text).join(''),
          ].every(each => each === text);
          const isKnown = syllables.every(
            ({ onset, vowel, coda }) =>
              vowels.split(' ').includes(vowel) &&
              [...(onset + coda)].every(each => others.includes(each)),
          );
          if (!isWhole || !isKnown) {
            faults.add(`${text} ${await sung(language, text)}`);
          }
        }
        sungLines++;
      } catch (error) {
        if (!(error instanceof Problem)) {
          faults.add(`${line}: ${error}`);
        }
      }
    }
    expect([...faults]).toEqual([]);
    expect(sungLines).toBeGreaterThan(180);
  });
});

test('hears a rhyme on the last syllable where there is no stress', async () => {
  const [go, snow, star] = await wordsOf('ko', '가요 내려요 별빛');
  expect([rhymes(go, snow), rhymes(go, star)]).toEqual([true, false]);
});

test('knows headings in other languages', () => {
  expect(
    splitPoem('1절\n하나\n\n【サビ】\n二つ\n\nPuente:\ntres').map(
      ({ kind }) => kind,
    ),
  ).toEqual(['verse', 'chorus', 'bridge']);
});
