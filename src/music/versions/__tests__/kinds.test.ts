import { composeScore, PASSAGES, TWINKLE } from '../../../../test/scores';
import {
  changed,
  getChangeError,
  notesOf,
  pitchesOf,
} from '../../../../test/versions';
import { secondsAt } from '../../score/time';
import { linesOf } from '../lineEdit';
import { redoMoments } from '../redo';

const song = composeScore();
const jingle = composeScore({
  format: 'jingle15',
  passages: [{ kind: 'verse', lines: ['Fresh bread at seven'] }],
});

const getSungSections = (score, kind) =>
  score.sections.filter(
    section => section.kind === kind && section.lines.length > 0,
  );
const getNoteKey = ({ beat, pitchMidi }) => `${beat}/${pitchMidi}`;
const getLinePitches = ({ notes }) => notes.map(note => note.pitchMidi);
const getSectionPitches = ({ lines }) => lines.flatMap(getLinePitches);

/** The fraction of the version's notes that have the onset and pitch of a note in the parent. */
function getUnchangedFraction(parent, version) {
  const parentKeys = new Set(notesOf(parent).map(getNoteKey));
  const versionKeys = notesOf(version).map(getNoteKey);
  return (
    versionKeys.filter(key => parentKeys.has(key)).length / versionKeys.length
  );
}

describe('another take', () => {
  const change = { kind: 'take', seed: song.seed };
  const take = changed(song, change);

  test("has a new melody, even with the parent's seed", () => {
    expect(getUnchangedFraction(song, take)).toBeLessThan(0.4);
  });

  test('is deterministic', () => {
    expect(changed(song, change)).toEqual(take);
  });
});

describe('a variation', () => {
  const variation = changed(song, { kind: 'variation', seed: 2 });
  const choruses = getSungSections(variation, 'chorus');

  test('keeps 40 to 80% of the notes', () => {
    expect(getUnchangedFraction(song, variation)).toBeGreaterThan(0.4);
    expect(getUnchangedFraction(song, variation)).toBeLessThan(0.8);
  });

  test('keeps the chords', () => {
    expect(variation.chords).toEqual(song.chords);
  });

  test("keeps the chorus's first line", () => {
    expect(choruses[0].lines[0]).toEqual(
      getSungSections(song, 'chorus')[0].lines[0],
    );
  });

  test('gives a repeated chorus the same melody', () => {
    expect(getSectionPitches(choruses[1])).toEqual(
      getSectionPitches(choruses[0]),
    );
  });
});

describe('a redo from the second verse', () => {
  const { sec } = redoMoments(song).find(
    ({ text }) => text === PASSAGES[2].lines[0],
  );
  const redone = changed(song, { kind: 'redoFrom', fromSec: sec, seed: 3 });
  const parentVerses = getSungSections(song, 'verse');
  const verses = getSungSections(redone, 'verse');

  test('keeps the first verse', () => {
    expect(verses[0]).toEqual(parentVerses[0]);
  });

  test('gives the second verse a new melody', () => {
    expect(verses[1].lines[0].notes).not.toEqual(
      parentVerses[1].lines[0].notes,
    );
  });

  test('keeps the melody of the chorus, which has already been heard', () => {
    expect(getSungSections(redone, 'chorus').map(getSectionPitches)).toEqual(
      getSungSections(song, 'chorus').map(getSectionPitches),
    );
  });
});

describe('a redo from the middle of a line', () => {
  const parentLines = linesOf(song);
  const fromSec = secondsAt(song, parentLines[1].notes[2].beat);
  const lines = linesOf(changed(song, { kind: 'redoFrom', fromSec, seed: 3 }));

  test('keeps that line to its end', () => {
    expect(getLinePitches(lines[1])).toEqual(getLinePitches(parentLines[1]));
  });

  test('changes the next line', () => {
    expect(lines[2].notes).not.toEqual(parentLines[2].notes);
  });
});

describe('a redo from the moment of a line', () => {
  const passages = PASSAGES.slice(0, 4);
  /** The last line of the second verse. Only choruses follow it. */
  const LINE_INDEX = 11;

  function findFirstChangedLine(score) {
    const getMelodies = source =>
      linesOf(source).map(({ notes }) => notes.map(getNoteKey).join());
    const parentMelodies = getMelodies(score);
    const fromSec = redoMoments(score)[LINE_INDEX].sec;
    const redone = changed(score, { kind: 'redoFrom', fromSec, seed: 1 });
    return getMelodies(redone).findIndex(
      (melody, index) => melody !== parentMelodies[index],
    );
  }

  test.each([1, 2, 3])('changes that line first (song seed %d)', seed => {
    expect(findFirstChangedLine(composeScore({ passages }, seed))).toBe(
      LINE_INDEX,
    );
  });

  test('changes that line or a later one in a rap', () => {
    const rap = composeScore({ passages, styleId: 'trap', tempo: 140 });
    expect(findFirstChangedLine(rap)).toBeGreaterThanOrEqual(LINE_INDEX);
  });
});

test.each([-1, 14.5, NaN])(
  'a redo of a jingle from %d s is rejected',
  fromSec => {
    expect(
      getChangeError(jingle, { kind: 'redoFrom', fromSec, seed: 1 }),
    ).toMatch(/Choose a moment from 0 to/);
  },
);

describe('a longer version', () => {
  const change = { kind: 'longer' };
  const longer = changed(song, change);

  test('is about half as long again', () => {
    expect(Math.abs(longer.durationSec / song.durationSec - 1.5)).toBeLessThan(
      0.1,
    );
  });

  test("opens with the parent's sections", () => {
    expect(longer.sections.slice(0, 4)).toEqual(song.sections.slice(0, 4));
  });

  test('is rejected only once the song is close to 360 s', () => {
    let score = longer;
    while (!getChangeError(score, change)) {
      score = changed(score, change);
    }
    expect(score.durationSec).toBeGreaterThan(355);
    expect(getChangeError(score, change)).toMatch(/holds 360 seconds/);
  });

  test('of a jingle is rejected', () => {
    expect(getChangeError(jingle, change)).toMatch(/exactly 15 seconds/);
  });
});

const respelled = changed(song, {
  kind: 'lineEdit',
  line: 0,
  text: 'Siobhan is running late',
  soundsLike: [{ word: 'Siobhan', spelling: 'shivawn' }],
});
const hummed = composeScore({
  tune: TWINKLE,
  voiceId: 'robin',
  passages: [
    {
      kind: 'verse',
      lines: ['Little boat upon the bay', 'Carry me so far away'],
    },
  ],
});

describe.each([
  { kind: 'take', seed: 4 },
  { kind: 'variation', seed: 4 },
  { kind: 'redoFrom', fromSec: 0, seed: 4 },
  { kind: 'longer' },
  { kind: 'workshop', styleId: 'waltz' },
])('$kind', change => {
  const hummedVersion = changed(hummed, change);

  test('keeps an edited line and its respelling', () => {
    expect(linesOf(changed(respelled, change))[0].words).toEqual(
      linesOf(respelled)[0].words,
    );
  });

  test('keeps a singer that is not the default', () => {
    expect(hummedVersion.voiceId).toBe('robin');
  });

  test('keeps the first statement of a hummed tune', () => {
    const noteCount = TWINKLE.notes.length;
    expect(pitchesOf(hummedVersion).slice(0, noteCount)).toEqual(
      pitchesOf(hummed).slice(0, noteCount),
    );
  });

  test('changes the chords of a hummed song', () => {
    expect(hummedVersion.chords).not.toEqual(hummed.chords);
  });
});
