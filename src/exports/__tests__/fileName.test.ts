import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { newFolder } from '../../../test/folders';
import { safeName } from '../fileName';

test.each([
  ['Kettle Song', 'Kettle Song'],
  ['100% yours #1 %20', '100% yours #1 %20'],
  ['One\r\nTwo\tThree\0', 'One Two Three'],
  ['AC/DC \\ live', 'AC-DC - live'],
  ['../../songs/x', 'songs-x'],
  ['Why? "Because"...', 'Why Because'],
  ['-rf', 'rf'],
  ['夜の歌 한국어 हिंदी 🎵', '夜の歌 한국어 हिंदी 🎵'],
  ['Cafe\u0301', 'Café'],
  ['song\u202egpj', 'songgpj'],
  ['con', 'con_'],
  ['NUL.mix', 'NUL_.mix'],
  ['Contigo', 'Contigo'],
  ['Con amor', 'Con amor'],
  ['..', 'Song'],
  ['???', 'Song'],
])('%j is named %j', (title, name) => {
  expect(safeName(title)).toBe(name);
});

test('any title names one visible file that every system accepts', () => {
  const folder = newFolder();
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'./\\:\n\0 %한歌', '../', '\ud83c'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), title => {
      const name = `${safeName(title)} (tablature).pdf`;
      expect(name).toMatch(/^(?![. -])[^<>:"/\\|?*\p{Cc}\p{Cs}]+$/u);
      expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(256);
      fs.writeFileSync(path.join(folder, name), '');
      expect(fs.readdirSync(folder)).toEqual([name]);
      fs.rmSync(path.join(folder, name));
    }),
    { seed: 1, numRuns: 300 },
  );
});
