/** A song as General MIDI: the sung melody with its syllables, and each part as the band plays it. */
import { i18n } from '../../i18n';
import { arrange } from '../../music/arranger/arrange';
import type { Quality } from '../../music/score/proposal';
import type { Line, Score } from '../../music/score/score';
import { secondsAt, spanOf } from '../../music/score/time';
import type { Work } from '../../music/work';
import { oneLine } from '../../notation/oneLine';
import { writeKey } from '../../notation/sheet/spelling';
import { lyricSheet, type Piece } from '../../player/lyricSheet';
import { AI_COMMENT } from '../marker';
import { midiFile, midiText, type Cue, type Message } from './midiFile';
import { partTracks, type MidiPart } from './partTracks';

const VOICE_OOHS = 53;
const SINGER = { velocity: 0.85, channel: { gainDb: 4, reverb: 0.25 } };

function conductorCues(score: Score): Cue[] {
  const opening: Message[] = [
    { type: 'trackName', text: midiText(oneLine(score.title)) },
    { type: 'text', text: AI_COMMENT },
    {
      type: 'timeSignature',
      numerator: score.beatsPerBar,
      denominator: 4,
      metronome: 24,
      thirtyseconds: 8,
    },
    {
      type: 'keySignature',
      key: writeKey(score.key).fifths,
      scale: Number(score.key.mode === 'minor'),
    },
  ];
  return [
    ...opening.map(message => ({ sec: 0, message })),
    ...score.sections.map(({ beat, kind }): Cue => ({
      sec: secondsAt(score, beat),
      message: {
        type: 'marker',
        text: midiText(i18n.t(`common.sections.${kind}`)),
      },
    })),
  ];
}

/** A word's syllables, with its punctuation. As karaoke players expect, a return ends the line. */
function syllableTexts(
  texts: string[],
  { before, after }: Piece,
  endsLine: boolean,
): string[] {
  const ending = endsLine ? '\r' : /\s$/.test(after) ? ' ' : '';
  return texts.map((text, index) => {
    const isLast = index === texts.length - 1;
    const whole = (index === 0 ? before : '') + text + (isLast ? after : '');
    // In lyric events these five are commands, unless a backslash comes first (MIDI RP-026).
    return (
      oneLine(whole).replace(/[\\{}[\]]/g, '\\$&') + (isLast ? ending : '')
    );
  });
}

function lyricCues(
  score: Score,
  { words, notes }: Line,
  pieces: Piece[],
): Cue[] {
  return words.flatMap(({ syllables }, word) =>
    syllableTexts(
      syllables.map(({ text }) => text),
      pieces[word],
      word === words.length - 1,
    ).map((text, syllable): Cue => {
      const { beat } = notes.find(
        note => note.wordIndex === word && note.syllableIndex === syllable,
      )!;
      return {
        sec: secondsAt(score, beat),
        message: { type: 'lyrics', text: midiText(text) },
      };
    }),
  );
}

function melodyPart(score: Score, lines: Line[]): MidiPart {
  return {
    name: i18n.t('exporting.melody'),
    program: VOICE_OOHS,
    isDrums: false,
    channel: SINGER.channel,
    notes: lines
      .flatMap(line => line.notes)
      .map(note => ({
        ...spanOf(score, note),
        pitchMidi: note.pitchMidi,
        velocity: SINGER.velocity,
      })),
  };
}

/** In an instrumental the melody is one of the band's parts. */
export function* writeMidi(score: Score, quality: Quality): Work<Uint8Array> {
  const { parts } = yield* arrange(score, quality);
  const lines = score.sections
    .flatMap(section => section.lines)
    .filter(line => line.words.length > 0);
  const tracks = partTracks(
    lines.length > 0 ? [melodyPart(score, lines), ...parts] : parts,
  );
  yield;
  for (const [index, { pieces }] of lyricSheet(score).entries()) {
    yield;
    tracks[0].cues.push(...lyricCues(score, lines[index], pieces));
  }
  return yield* midiFile(score.tempo, conductorCues(score), tracks);
}
