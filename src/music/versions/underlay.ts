/**
 * Sets new words under a melody. With more syllables than notes, notes are split; with fewer, a
 * syllable is held or slurred over several. No note is ever dropped or moved, so the tune outlasts
 * any number of edits. Dynamic programming chooses where each syllable starts.
 */
import { sum, traceBack } from '../../arithmetic';
import { feltBeat, strengthAt, toSeconds, type Metre } from '../composer/metre';
import { cuesOf, type Cue } from '../composer/phrases';
import { sungStresses } from '../composer/rhythmCosts';
import type { Line, Note, SungNote } from '../score/score';
import { splitsOf } from './room';

/** Each kind of syllable's claim on the line's time. */
const SHARES = { weak: 1, stressed: 1.5, pause: 2, last: 3 };
/** A syllable is clear when it has this long, with more for each consonant after it. */
const CLEAR_SEC = { vowel: 0.16, consonant: 0.03 };
/** The singer breathes in a rest as long as this. */
const BREATH_SEC = 0.24;
const COSTS = {
  misstressInWord: 6,
  misstressBetweenWords: 3,
  perSecondRushed: 20,
  slurOnWeakSyllable: 1.5,
  /** For each halving of the beat that a split needs. */
  splitOffBeat: 0.4,
  breathInWord: 12,
  slurOverBreath: 16,
};

/** Somewhere a syllable can start: what is left of a note from there on. */
type Place = Note & { opensNote: boolean; afterBreath: boolean };

function placesIn(
  metre: Metre,
  notes: readonly Note[],
  splitting: boolean,
): Place[] {
  return notes.flatMap((note, index) => {
    const before = notes[index - 1] ?? note;
    const restSec = toSeconds(metre, note.beat - before.beat - before.beats);
    return [note.beat, ...(splitting ? splitsOf(metre, note) : [])].map(
      beat => ({
        beat,
        beats: note.beats - (beat - note.beat),
        pitchMidi: note.pitchMidi,
        opensNote: beat === note.beat,
        afterBreath: beat === note.beat && restSec >= BREATH_SEC,
      }),
    );
  });
}

/** The cost of a syllable that lasts from one place up to another, or to the line's end. */
function judge(
  metre: Metre,
  places: readonly Place[],
  cues: readonly Cue[],
): (syllable: number, from: number, to: number) => number {
  const stresses = sungStresses(cues);
  const shares = cues.map(({ pause, featured, stressed }, index) => {
    const plain = stresses[index] ? SHARES.stressed : SHARES.weak;
    const inner = pause ? SHARES.pause : plain;
    const held = index === cues.length - 1 || (featured && stressed);
    return held ? SHARES.last : inner;
  });
  const last = places[places.length - 1];
  const endBeat = last.beat + last.beats;
  const beatsPerShare = (endBeat - places[0].beat) / sum(shares);

  return (syllable, from, to) => {
    const { endsWord, consonants } = cues[syllable];
    const { beat } = places[from];
    const next: Place | undefined = places[to];
    const beats = (next?.beat ?? endBeat) - beat;
    const clearSec = CLEAR_SEC.vowel + consonants * CLEAR_SEC.consonant;
    const slurs = places.slice(from + 1, to).filter(at => at.opensNote);
    const breaths = slurs.filter(at => at.afterBreath);
    const alone =
      Math.log2(beats / (shares[syllable] * beatsPerShare)) ** 2 +
      COSTS.perSecondRushed * Math.max(0, clearSec - toSeconds(metre, beats)) +
      (stresses[syllable] ? 0 : COSTS.slurOnWeakSyllable * slurs.length) +
      COSTS.slurOverBreath * breaths.length;
    if (!next) {
      return alone;
    }
    const rise = Number(stresses[syllable + 1]) - Number(stresses[syllable]);
    const lift =
      strengthAt(metre, feltBeat(next)) -
      strengthAt(metre, feltBeat({ beat, beats }));
    const misstress = endsWord
      ? COSTS.misstressBetweenWords
      : COSTS.misstressInWord;
    const halvings = Math.max(0, -strengthAt(metre, next.beat));
    return (
      alone +
      (next.opensNote ? 0 : COSTS.splitOffBeat * halvings) +
      (rise !== 0 && rise * lift <= 0 ? misstress : 0) +
      (next.afterBreath && !endsWord ? COSTS.breathInWord : 0)
    );
  };
}

/** The place of each syllable. While notes are being split, every note starts a syllable. */
function chooseStarts(
  metre: Metre,
  places: readonly Place[],
  cues: readonly Cue[],
  splitting: boolean,
): number[] {
  const costOf = judge(metre, places, cues);
  const longestSlur = 2 * Math.ceil(places.length / cues.length);
  const cameFrom: number[][] = [];
  let totals = places.map((_, at) => (at === 0 ? 0 : Infinity));
  for (let syllable = 0; syllable < cues.length - 1; syllable++) {
    const next = places.map(() => Infinity);
    const sources = places.map(() => 0);
    totals.forEach((sofar, from) => {
      for (let to = from + 1; sofar < Infinity && to < places.length; to++) {
        const total = sofar + costOf(syllable, from, to);
        if (total < next[to]) {
          next[to] = total;
          sources[to] = from;
        }
        if (splitting ? places[to].opensNote : to - from === longestSlur) {
          break;
        }
      }
    });
    totals = next;
    cameFrom.push(sources);
  }
  return traceBack(
    totals.map((sofar, from) =>
      splitting && places.slice(from + 1).some(at => at.opensNote)
        ? Infinity
        : sofar + costOf(cues.length - 1, from, places.length),
    ),
    cameFrom,
  );
}

/** There must be at least one syllable, and no more than `mostSyllables`. A `featured` word takes a long note. */
export function underlay(
  metre: Metre,
  notes: readonly Note[],
  { text, words, featured = -1 }: Omit<Line, 'notes'> & { featured?: number },
): SungNote[] {
  const cues = cuesOf({ text, words, featured });
  const splitting = cues.length > notes.length;
  const places = placesIn(metre, notes, splitting);
  const starts = new Set(chooseStarts(metre, places, cues, splitting));

  const sung: SungNote[] = [];
  let syllable = -1;
  places.forEach(({ beat, beats, pitchMidi, opensNote }, at) => {
    if (!opensNote && !starts.has(at)) {
      return;
    }
    if (!opensNote) {
      sung[sung.length - 1].beats -= beats;
    }
    syllable += Number(starts.has(at));
    const { wordIndex, syllableIndex } = cues[syllable];
    sung.push({ beat, beats, pitchMidi, wordIndex, syllableIndex });
  });
  return sung;
}
