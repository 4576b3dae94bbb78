import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { newFolder } from '../../../test/folders';
import { MARKER, output, probe } from '../../../test/inspect';
import { composeScore } from '../../../test/scores';
import { timeWords } from '../../music/score/time';
import { writeLrc } from '../lrc';

const score = composeScore({ styleId: 'swing' });
const lines = score.sections.flatMap(section => section.lines);
const STAMP = /[<[](\d\d):([0-5]\d\.\d\d)[>\]]/g;

test('every word has the time at which it is sung', () => {
  const rows = writeLrc(score)
    .split('\n')
    .filter(row => row.includes('<'));
  expect(rows.map(row => row.replace(STAMP, ''))).toEqual(
    lines.map(line => line.text),
  );
  rows.forEach((row, index) => {
    const words = timeWords(score, lines[index]);
    const sung = [
      words[0].startSec,
      ...words.map(word => word.startSec),
      words.at(-1).endSec,
    ];
    expect(
      [...row.matchAll(STAMP)].map(
        ([, minutes, sec]) => 60 * minutes + Number(sec),
      ),
    ).toEqual(sung.map(sec => expect.closeTo(sec, 1.9)));
  });
});

test('FFmpeg reads the title, the marker and the lines', () => {
  const file = path.join(newFolder(), 'song.lrc');
  fs.writeFileSync(file, writeLrc(score));
  expect(probe(file).tags).toMatchObject({
    title: 'Lantern',
    creator: expect.stringContaining(MARKER),
  });
  const starts = output(
    'ffprobe',
    '-show_entries',
    'packet=pts_time',
    '-of',
    'csv=p=0',
    file,
  );
  expect(starts.trim().split('\n').map(Number)).toEqual(
    expect.arrayContaining(
      lines.map(line =>
        expect.closeTo(timeWords(score, line)[0].startSec, 1.9),
      ),
    ),
  );
});

test('no title or lyric can add a line, a tag or a time', () => {
  const skeleton = lrc => lrc.replace(/[^[\]<>\r\n\u2028]/g, '');
  const unit = fc.constantFrom(
    '[00:01.00]',
    '<00:02.00>',
    '[offset:9]',
    ...'[]\n\r\u2028%\\a',
  );
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const sections = score.sections.map(section => ({
        ...section,
        lines: section.lines.map(line => ({ ...line, text: line.text + text })),
      }));
      expect(skeleton(writeLrc({ ...score, sections, title: text }))).toBe(
        skeleton(writeLrc(score)),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
