import { CHORUS, composeScore, PASSAGES } from '../../../../test/scores';
import {
  brokenRules,
  changed,
  getChangeError,
  notesOf,
  pitchesOf,
  textsOf,
} from '../../../../test/versions';
import { describeError } from '../../../i18n';
import { arrange } from '../../arranger/arrange';
import { runAtOnce } from '../../composer/runAtOnce';
import { english } from '../../lyrics/english/english';
import { secondsAt } from '../../score/time';
import { createVocalClips } from '../../singer/perform';
import { STYLES } from '../../styles/catalogue';
import { linesOf } from '../lineEdit';
import { fitLines, lyricsOf } from '../newLyrics';

/** General MIDI's Choir Aahs, Voice Oohs, Synth Voice, Lead 6 (voice) and Pad 4 (choir), from 0. */
const VOCAL_PROGRAMS = [52, 53, 54, 85, 91];
const ONSET_TOLERANCE_SEC = 0.06;

const song = composeScore();
const shortSong = composeScore({ passages: [CHORUS], durationSec: 24 });

const applyWorkshop = (score, fields) =>
  changed(score, { kind: 'workshop', ...fields });

describe.each(STYLES)(
  'a change of style to $id',
  ({ id, beatsPerBar, swing }) => {
    const restyled = applyWorkshop(shortSong, { styleId: id });
    const instrumental = applyWorkshop(restyled, { instrumental: true });

    test("takes the style's metre and swing", () => {
      expect(restyled).toMatchObject({ styleId: id, beatsPerBar, swing });
    });

    test('keeps every melody note', () => {
      expect(pitchesOf(restyled)).toEqual(pitchesOf(shortSong));
    });

    test('keeps the duration within 3 s', () => {
      expect(
        Math.abs(restyled.durationSec - shortSong.durationSec),
      ).toBeLessThan(3);
    });

    test('has an instrumental in which the band plays every melody note', () => {
      const bandNotes = runAtOnce(arrange(instrumental, 'light')).parts.flatMap(
        part => part.notes,
      );
      const isPlayed = ({ beat, pitchMidi }) =>
        bandNotes.some(
          note =>
            Math.abs(note.startSec - secondsAt(instrumental, beat)) <
              ONSET_TOLERANCE_SEC && (note.pitchMidi - pitchMidi) % 12 === 0,
        );
      expect(notesOf(instrumental).filter(note => !isPlayed(note))).toEqual([]);
    });

    test('has an instrumental with no sampled voice', () => {
      const { parts } = runAtOnce(arrange(instrumental, 'quality'));
      expect(
        parts.filter(
          part => !part.isDrums && VOCAL_PROGRAMS.includes(part.program),
        ),
      ).toEqual([]);
    });
  },
);

test('a change of style within one metre keeps the rhythm', () => {
  expect(notesOf(applyWorkshop(song, { styleId: 'reggae' }))).toEqual(
    notesOf(song),
  );
});

describe('a change of tempo', () => {
  const slower = applyWorkshop(song, { tempo: song.tempo / 2 });

  test('keeps every note', () => {
    expect(notesOf(slower)).toEqual(notesOf(song));
  });

  test('scales the duration', () => {
    expect(slower.durationSec / song.durationSec).toBeCloseTo(2, 1);
  });
});

test('the looped intro of a faster jingle has no overlapping notes', () => {
  const passages = [
    {
      kind: 'verse',
      lines: ['The bakery is open and the bread is on the way'],
    },
  ];
  for (let seed = 1; seed <= 6; seed++) {
    const jingle = composeScore(
      { styleId: 'rnb', format: 'jingle15', tempo: 75, passages },
      seed,
    );
    expect(brokenRules(applyWorkshop(jingle, { tempo: 120 }))).toEqual([]);
  }
});

describe('an instrumental', () => {
  const instrumental = applyWorkshop(song, { instrumental: true });

  test('has no lines', () => {
    expect(linesOf(instrumental)).toEqual([]);
  });

  test('has no lead or backing vocal clips', () => {
    expect(runAtOnce(createVocalClips(instrumental, 'quality'))).toEqual([]);
  });

  test('has instrumental variations', () => {
    expect(
      linesOf(changed(instrumental, { kind: 'variation', seed: 1 })),
    ).toEqual([]);
  });

  test('gets its original lines back when it is sung again', () => {
    expect(applyWorkshop(instrumental, { instrumental: false })).toEqual(song);
  });

  test('is sung when it is given new lyrics', () => {
    const sung = applyWorkshop(instrumental, { lyrics: 'Home again' });
    expect(linesOf(sung)[0].text).toBe('Home again');
  });
});

describe('a change of lyrics', () => {
  const OLD_LINE = 'I am coming home tonight';
  const NEW_LINE = 'Siobhan is home tonight';
  const replaceLine = score =>
    applyWorkshop(score, {
      lyrics: lyricsOf(score).replace(OLD_LINE, NEW_LINE),
    });

  test('replaces a chorus line in every chorus', () => {
    expect(textsOf(replaceLine(song))).toEqual(
      textsOf(song).map(text => text.replace(OLD_LINE, NEW_LINE)),
    );
  });

  test('leaves the other lines unchanged', () => {
    expect(
      linesOf(replaceLine(song)).filter(({ text }) => text !== NEW_LINE),
    ).toEqual(linesOf(song).filter(({ text }) => text !== OLD_LINE));
  });

  test('reuses a respelling from another line', () => {
    const respelled = changed(song, {
      kind: 'lineEdit',
      line: 0,
      text: 'Siobhan is running late',
      soundsLike: [{ word: 'Siobhan', spelling: 'shivawn' }],
    });
    const line = linesOf(replaceLine(respelled)).find(
      ({ text }) => text === NEW_LINE,
    );
    expect(line.words[0].soundsLike).toBe('shivawn');
  });

  test.each([
    ['repeated', PASSAGES],
    ['given once', [...new Set(PASSAGES)]],
  ])(
    'maps a poem of the same form line for line, with its chorus %s',
    (_, passages) => {
      const rewriteLine = text => text.replace(/^\S+/, 'Oh');
      const lyrics = passages
        .map(({ lines }) => lines.map(rewriteLine).join('\n'))
        .join('\n\n');
      expect(textsOf(applyWorkshop(song, { lyrics }))).toEqual(
        textsOf(song).map(rewriteLine),
      );
    },
  );

  test('ignores a byte order mark and CRLF line endings', () => {
    const lyrics = `\uFEFF${lyricsOf(song).replaceAll('\n', '\r\n')}\r\n`;
    expect(applyWorkshop(song, { lyrics })).toEqual(song);
  });

  test('reports every line that has too many words', () => {
    const lyrics = lyricsOf(song).replace(
      /hill|gold/g,
      `$&${' and on'.repeat(12)}`,
    );
    const { misfits } = runAtOnce(fitLines(song, lyrics, english));
    expect(misfits.map(describeError)).toEqual([
      expect.stringMatching(
        /^Line 2, “I count.*\d+ words don't fit; shorten the line$/,
      ),
      expect.stringMatching(/^Line 10, “The river/),
    ]);
  });
});

describe('a jingle rejects', () => {
  const jingle = composeScore({
    format: 'jingle15',
    passages: [{ kind: 'verse', lines: ['Fresh bread at seven'] }],
  });

  test.each([
    [
      'a tempo that exceeds its duration',
      { tempo: 60 },
      /slowest that fits is \d+ BPM/,
    ],
    ['a tempo out of range', { tempo: 300 }, /from 40 to 220/],
    ['an unknown style', { styleId: 'polka' }, /no style called/],
    ['lyrics without words', { lyrics: '* * *' }, /no words to sing/],
    ['more lines than it has', { lyrics: 'la\n'.repeat(40) }, /have 40 lines/],
  ])('%s', (_, fields, expectedMessage) => {
    expect(getChangeError(jingle, { kind: 'workshop', ...fields })).toMatch(
      expectedMessage,
    );
  });
});
