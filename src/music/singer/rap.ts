/** Turns a sung take into rhythmic speech: the pitch never rests, and keeps to no scale. */
import { createRandom } from '../random';
import type { VocalManner } from '../styles/style';
import { roundTo, type TimedNote } from './phrasing';
import type { VocalPart } from './vocalClip';

/** In semitones: a syllable rises to a peak above its written pitch, and falls from there. */
const ACCENTS = {
  stressed: { rise: 1.2, peak: 1.2, fall: 2.4, forceDb: 1.5 },
  weak: { rise: 0, peak: 0.4, fall: 1.4, forceDb: 0.5 },
};
const CLOSING_FALL_SEMITONES = 2;
/** Speech sinks from the start of a line to its end. */
const DECLINE_SEMITONES = 1.5;
const SCATTER_SEMITONES = 0.45;
const FALL_DB_PER_SEC = 10;
const MOST_FALL_DB = 6;
const SPACE_SHARE = 0.5;

export function rap(take: VocalPart, notes: TimedNote[]): VocalPart {
  const random = createRandom(take.seed, 'rap');
  return {
    ...take,
    notes: take.notes.map((note, index) => {
      const { stressed } = notes[index].syllable;
      const { rise, peak, fall, forceDb } =
        ACCENTS[stressed ? 'stressed' : 'weak'];
      const closes = notes[index + 1]?.opensPhrase ?? true;
      const offset =
        peak +
        DECLINE_SEMITONES * (0.5 - index / notes.length) +
        random.between(-SCATTER_SEMITONES, SCATTER_SEMITONES);
      return {
        ...note,
        pitchMidi: roundTo(2, note.pitchMidi + offset),
        scoopSemitones: rise,
        vibratoSemitones: 0,
        forceDb: roundTo(2, note.forceDb + forceDb),
        swellDb: 0,
        fallSemitones: fall + (closes ? CLOSING_FALL_SEMITONES : 0),
        fallDb: roundTo(
          2,
          Math.min(MOST_FALL_DB, note.durSec * FALL_DB_PER_SEC),
        ),
      };
    }),
  };
}

/** Quick words blur in a room that suits long notes. */
export function dried(manner: VocalManner): VocalManner {
  return {
    ...manner,
    reverb: manner.reverb * SPACE_SHARE,
    echo: manner.echo * SPACE_SHARE,
  };
}
