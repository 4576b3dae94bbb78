/** Events on the clock become a Standard MIDI File. */
import { writeMidi, type MidiEvent } from 'midi-file';
import { clamp, sum } from '../../arithmetic';
import type { PlayedNote } from '../../music/arranger/bandClip';
import type { Work } from '../../music/work';
import { utf8 } from '../utf8';

const TICKS_PER_BEAT = 960;
/** midi-file copies all that it has written at most events, so it is given a few at a time. */
const EVENTS_AT_ONCE = 200;
const FILE_HEADER_BYTES = 14;
const TRACK_HEADER_BYTES = 8;

type WithoutDelta<Event> = Event extends unknown
  ? Omit<Event, 'deltaTime'>
  : never;

export type Message = WithoutDelta<MidiEvent>;
export type Cue = { sec: number; message: Message };

export type Track = {
  channel: number;
  /** Each comes before the notes that start with it. */
  cues: Cue[];
  notes: PlayedNote[];
  /** Scales every note's velocity. */
  force?: number;
};

/** midi-file writes one byte for each character. */
export const midiText = (text: string): string =>
  String.fromCharCode(...utf8(text));

export const sevenBits = (share: number): number =>
  clamp(Math.round(share * 127), 0, 127);

function* ticksOf(
  { channel, cues, notes, force = 1 }: Track,
  tempo: number,
): Work<Map<number, Message[]>> {
  const tickAt = (sec: number): number =>
    Math.round((sec * tempo * TICKS_PER_BEAT) / 60);
  const ticks = new Map<number, Message[]>();
  const at = (tick: number): Message[] =>
    ticks.get(tick) ?? ticks.set(tick, []).get(tick)!;

  cues.forEach(({ sec, message }) => at(tickAt(sec)).push(message));
  for (const note of notes) {
    yield;
    const { startSec, durSec, pitchMidi } = note;
    const noteNumber = Math.round(pitchMidi);
    const velocity = Math.max(1, sevenBits(note.velocity * force));
    const start = tickAt(startSec);
    const end = Math.max(start + 1, tickAt(startSec + durSec));
    at(start).push({ type: 'noteOn', channel, noteNumber, velocity });
    // A key is let go before it is struck again.
    at(end).unshift({ type: 'noteOff', channel, noteNumber, velocity: 0 });
  }
  return ticks;
}

function encode(events: MidiEvent[]): number[] {
  const header = { format: 0, numTracks: 1 } as const;
  return writeMidi({ header, tracks: [events] }).slice(
    FILE_HEADER_BYTES + TRACK_HEADER_BYTES,
  );
}

function* trackChunk(track: Track, tempo: number): Work<number[][]> {
  const ticks = yield* ticksOf(track, tempo);
  const pieces: number[][] = [];
  const events: MidiEvent[] = [];
  let last = 0;
  for (const tick of Uint32Array.from(ticks.keys()).sort()) {
    for (const message of ticks.get(tick)!) {
      events.push({ ...message, deltaTime: tick - last });
      last = tick;
    }
    if (events.length >= EVENTS_AT_ONCE) {
      pieces.push(encode(events.splice(0)));
      yield;
    }
  }
  pieces.push(encode([...events, { type: 'endOfTrack', deltaTime: 0 }]));
  return [chunkHeader('MTrk', lengthOf(pieces)), ...pieces];
}

const lengthOf = (pieces: number[][]): number =>
  sum(pieces.map(piece => piece.length));

const twoBytes = (value: number): number[] => [
  Math.floor(value / 256) % 256,
  value % 256,
];

const chunkHeader = (name: string, length: number): number[] => [
  ...utf8(name),
  ...[Math.floor(length / 65_536), length].flatMap(twoBytes),
];

/** The tempo is set in a first track, which also holds the `conductor`'s cues. */
export function* midiFile(
  tempo: number,
  conductor: Cue[],
  tracks: Track[],
): Work<Uint8Array> {
  const microsecondsPerBeat = Math.round(60e6 / tempo);
  const cues: Cue[] = [
    ...conductor,
    { sec: 0, message: { type: 'setTempo', microsecondsPerBeat } },
  ];
  const all = [{ channel: 0, cues, notes: [] }, ...tracks];
  const header = [1, all.length, TICKS_PER_BEAT].flatMap(twoBytes);
  const pieces = [chunkHeader('MThd', header.length), header];
  for (const track of all) {
    pieces.push(...(yield* trackChunk(track, tempo)));
  }
  const bytes = new Uint8Array(lengthOf(pieces));
  let written = 0;
  for (const piece of pieces) {
    yield;
    bytes.set(piece, written);
    written += piece.length;
  }
  return bytes;
}
