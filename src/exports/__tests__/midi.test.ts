import { parseMidi } from 'midi-file';
import { MARKER } from '../../../test/inspect';
import { composeScore } from '../../../test/scores';
import { arrange } from '../../music/arranger/arrange';
import { runAtOnce } from '../../music/composer/runAtOnce';
import { withoutVoice } from '../../music/score/instrumental';
import { spanOf } from '../../music/score/time';
import { STYLES } from '../../music/styles/catalogue';
import { writeMidi } from '../midi/writeMidi';

const ofType = (events, type) => events.filter(event => event.type === type);
const textOf = event => Buffer.from(event.text, 'latin1').toString();
const sungNotes = score =>
  score.sections.flatMap(({ lines }) => lines.flatMap(line => line.notes));

/** Each track's events on the clock. */
function exported(score, quality = 'standard') {
  const { header, tracks } = parseMidi(runAtOnce(writeMidi(score, quality)));
  const [{ microsecondsPerBeat }] = ofType(tracks[0], 'setTempo');
  const tickSec = microsecondsPerBeat / 1e6 / header.ticksPerBeat;
  return tracks.map(events => {
    let sec = 0;
    return events.map(event => ({
      ...event,
      sec: (sec += event.deltaTime * tickSec),
    }));
  });
}

/** As a synthesiser hears them: a note ends at the next event for its key, which must let it go. */
function expectNotes(track, notes) {
  const heard = ofType(track, 'noteOn').map(on => {
    const off = track
      .slice(track.indexOf(on) + 1)
      .find(event => event.noteNumber === on.noteNumber);
    return [on.noteNumber, on.sec, off.type, off.sec];
  });
  expect(heard).toEqual(
    notes.map(({ pitchMidi, startSec, durSec }) => [
      Math.round(pitchMidi),
      expect.closeTo(startSec, 2.5),
      'noteOff',
      expect.closeTo(startSec + durSec, 2.5),
    ]),
  );
}

test.each(['pop', 'swing'])(
  'in %s, the melody and every band part keep their notes',
  styleId => {
    const score = composeScore({ styleId });
    const { parts } = runAtOnce(arrange(score, 'standard'));
    const [, melody, ...band] = exported(score);
    expectNotes(
      melody,
      sungNotes(score).map(note => ({ ...note, ...spanOf(score, note) })),
    );
    expect(band).toHaveLength(parts.length);
    parts.forEach(({ name, program, isDrums, notes }, index) => {
      const [{ channel, programNumber }] = ofType(band[index], 'programChange');
      expect([textOf(band[index][0]), programNumber, channel === 9]).toEqual([
        name,
        program,
        isDrums,
      ]);
      expectNotes(band[index], notes);
    });
  },
);

test('the first track has the title, the marker, the metre, the key and the sections', () => {
  const score = composeScore({
    title: 'Été\n歌 100%',
    styleId: 'waltz',
    key: 'G minor',
  });
  const [conductor] = exported(score, 'light');
  expect(ofType(conductor, 'trackName').map(textOf)).toEqual(['Été 歌 100%']);
  expect(ofType(conductor, 'text')[0].text).toContain(MARKER);
  expect(ofType(conductor, 'timeSignature')).toMatchObject([
    { numerator: 3, denominator: 4 },
  ]);
  expect(ofType(conductor, 'keySignature')).toMatchObject([
    { key: -2, scale: 1 },
  ]);
  expect(
    ofType(conductor, 'marker').map(({ text }) => text.toLowerCase()),
  ).toEqual(score.sections.map(({ kind }) => kind));
});

test('each syllable comes with its note, and together they spell the lines', () => {
  const lines = ['“Café,” she said, again', 'All 100% of a \\ {day}'];
  const score = composeScore({ passages: [{ kind: 'verse', lines }] });
  const [, melody] = exported(score, 'light');
  const lyrics = ofType(melody, 'lyrics');
  expect(lyrics.map(textOf).join('')).toContain(
    '“Café,” she said, again\rAll 100% of a \\\\ \\{day\\}\r',
  );
  expect(lyrics.map(textOf)).toContain('gain\r');
  expect(ofType(melody, 'noteOn').map(({ sec }) => sec)).toEqual(
    expect.arrayContaining(lyrics.map(({ sec }) => sec)),
  );
});

test('in every style, each pitched part has a channel of its own', () => {
  const passages = ['verse', 'chorus'].map(kind => ({
    kind,
    lines: [`This is the ${kind} of a song`],
  }));
  for (const { id } of STYLES) {
    const channels = exported(
      composeScore({ styleId: id, passages }),
      'quality',
    )
      .flatMap(track => ofType(track, 'programChange'))
      .map(({ channel }) => channel)
      .filter(channel => channel !== 9);
    expect([id, ...new Set(channels)]).toEqual([id, ...channels]);
  }
});

test('an instrumental has no lyric events', () => {
  const events = exported(withoutVoice(composeScore()), 'light').flat();
  expect(ofType(events, 'lyrics')).toEqual([]);
});

test('an instrumental’s pitched channels contain every melody note', () => {
  const score = composeScore();
  const events = exported(withoutVoice(score), 'light').flat();
  const noteOns = ofType(events, 'noteOn').filter(
    ({ channel }) => channel !== 9,
  );
  const isMissing = note =>
    !noteOns.some(
      ({ sec, noteNumber }) =>
        Math.abs(sec - spanOf(score, note).startSec) < 0.05 &&
        (noteNumber - note.pitchMidi) % 12 === 0,
    );
  expect(sungNotes(score).filter(isMissing)).toEqual([]);
});
