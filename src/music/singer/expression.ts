/** How a singer shapes each note: its scoop, vibrato, force and swell. */
import { createRandom, type Random } from '../random';
import type { Mood, SectionKind } from '../score/proposal';
import { MOOD_MANNERS } from '../styles/moods';
import type { VocalManner } from '../styles/style';
import { roundTo, type TimedNote } from './phrasing';
import type { VocalNote, VocalPart } from './vocalClip';
import type { Voice } from './voices';

const VIBRATO_SEMITONES = { least: 0.24, most: 0.6 };
const VIBRATO_HZ = { least: 5.1, most: 5.9 };
const SCOOP_SEMITONES = { least: 0.5, most: 1.7 };
const SHORTEST_SCOOPED_SEC = 0.3;
const SWELL_DB_PER_SEC = 2.8;
const MOST_SWELL_DB = 3.5;
const FORCE_DB_PER_SEMITONE = 0.14;
const WEAK_SYLLABLE_DB = -1;
const REPEATED_NOTE_DIP_DB = 11;
const FORCE_SCATTER_DB = 0.5;
/** From the stillest mood to the busiest. */
const MOOD_FORCE_DB = { least: -1.5, most: 1 };
const MOOD_BREATHINESS = { least: 0.15, most: -0.1 };
const SECTION_FORCE_DB: Record<SectionKind, number> = {
  intro: -0.5,
  verse: -0.5,
  chorus: 1,
  bridge: 0.3,
  outro: -0.7,
};

/** Everything that colours a line besides its own notes. */
export type Delivery = {
  voice: Voice;
  manner: VocalManner;
  mood: Mood;
  section: SectionKind;
};

function within(
  { least, most }: { least: number; most: number },
  amount: number,
): number {
  return least + (most - least) * amount;
}

/** Singers reach up to a phrase's first note and to stressed ones, but never on the way down. */
function scoopOf(
  note: TimedNote,
  before: TimedNote | undefined,
  amount: number,
  random: Random,
): number {
  const inviting =
    note.opensPhrase ||
    (note.syllable.stressed &&
      !note.melisma &&
      note.pitchMidi >= (before?.pitchMidi ?? 0));
  const long = note.endSec - note.startSec >= SHORTEST_SCOOPED_SEC;
  return inviting && long && random.chance(Math.sqrt(amount))
    ? within(SCOOP_SEMITONES, amount * random.between(0.4, 1))
    : 0;
}

function shapeNotes(
  notes: TimedNote[],
  { voice, manner, mood, section }: Delivery,
  random: Random,
): VocalNote[] {
  const middle = (voice.range.low + voice.range.high) / 2;
  const lineDb =
    SECTION_FORCE_DB[section] +
    within(MOOD_FORCE_DB, MOOD_MANNERS[mood].density);
  return notes.map((note, index) => {
    const durSec = note.endSec - note.startSec;
    const scoop = scoopOf(note, notes[index - 1], manner.scoop, random);
    const vibrato = within(VIBRATO_SEMITONES, manner.vibrato);
    const swellDb = Math.min(MOST_SWELL_DB, durSec * SWELL_DB_PER_SEC);
    const forceDb =
      lineDb +
      (note.pitchMidi - middle) * FORCE_DB_PER_SEMITONE +
      (note.syllable.stressed ? 0 : WEAK_SYLLABLE_DB) +
      random.between(-FORCE_SCATTER_DB, FORCE_SCATTER_DB);
    const repeats =
      note.melisma && note.pitchMidi === notes[index - 1].pitchMidi;
    return {
      startSec: note.startSec,
      durSec: roundTo(4, durSec),
      pitchMidi: note.pitchMidi,
      scoopSemitones: roundTo(2, scoop),
      vibratoSemitones: roundTo(2, vibrato * random.between(0.85, 1.15)),
      forceDb: roundTo(2, forceDb),
      swellDb: roundTo(2, swellDb * random.between(0.7, 1.1)),
      ...(repeats && { dipDb: REPEATED_NOTE_DIP_DB }),
    };
  });
}

/** A take at the front of the stage. Another seed gives another take. */
export function takeOf(
  notes: TimedNote[],
  delivery: Delivery,
  seed: number,
): VocalPart {
  const random = createRandom(seed, 'expression');
  const { pace, density } = MOOD_MANNERS[delivery.mood];
  const breathiness =
    delivery.manner.breathiness + within(MOOD_BREATHINESS, density);
  return {
    seed,
    notes: shapeNotes(notes, delivery, random),
    vibratoHz: roundTo(2, within(VIBRATO_HZ, pace + random.between(-0.2, 0.2))),
    breathiness: roundTo(2, Math.min(1, Math.max(0, breathiness))),
    formantScale: delivery.voice.formantScale,
    presenceDb: delivery.voice.presenceDb,
    gainDb: 0,
    consonantsDb: 0,
    pan: 0,
    lateSec: 0,
  };
}
