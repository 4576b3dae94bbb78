import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { newFolder } from '../../../../test/folders';
import { linnet } from '../../../../test/linnet';
import { photographPage } from '../../../../test/pages';

/** Through the command, with no subject model: ONNX Runtime refuses the typed arrays of Jest's sandbox. */
function read(photo, ...options) {
  const folder = newFolder();
  const file = path.join(folder, 'photo.jpg');
  fs.writeFileSync(file, photo);
  return JSON.parse(
    linnet(['read-photo', file, ...options], { LINNET_MODELS: folder }).stdout,
  );
}

const snap = (design, tiltDegrees) =>
  photographPage(design, { tiltDegrees, shade: 0.55, longSidePx: 800 });

test('a tilted page under a lamp keeps its accents and stanzas, and loses its furniture', async () => {
  const verse =
    'Le bateau rêve près du quai,\nLa mer est déjà réveillée.\n\nUn garçon chante dans la forêt\nEt la fenêtre est éclairée.';
  const photo = await snap(
    { verse, title: 'Matin de mai', pageNumber: '27' },
    8,
  );
  expect(read(photo)).toMatchObject({
    ocrText: verse,
    title: 'Matin de mai',
    language: 'fr',
  });
});

test.each([
  ['zh', '小船停在河边，\n月亮照着我的家。'],
  ['ja', '朝の光が窓に入る\n小さな鳥が歌っている'],
  ['ko', '아침 바람이 불어오면\n작은 새가 노래합니다'],
  ['hi', 'सुबह की हवा चलती है\nनदी किनारे गीत मिला'],
])('the script of %s is found without being told', async (language, verse) => {
  expect(
    read(
      await snap(
        {
          verse,
          font: language === 'hi' ? 'Noto Sans Devanagari' : 'Noto Sans CJK SC',
        },
        -5,
      ),
    ),
  ).toMatchObject({ ocrText: verse, language });
});

test('a card in white on black, lying on its side, is read even when another script was expected', async () => {
  const photo = await sharp(await snap({ verse: 'Happy birthday Mia' }, -86))
    .negate()
    .toBuffer();
  expect(read(photo, '--language', 'ko').ocrText).toBe('Happy birthday Mia');
});

test('a picture without writing offers no lyrics', async () => {
  const sky = sharp({
    create: { width: 320, height: 240, channels: 3, background: 'skyblue' },
  });
  expect(read(await sky.jpeg().toBuffer()).ocrText).toBe('');
});
