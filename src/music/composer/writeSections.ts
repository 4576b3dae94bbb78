/** Puts a form's sung and played parts end to end, and closes on the tonic. */
import type { Chord, Score, Section } from '../score/score';
import type { Work } from '../work';
import type { Form } from './form';
import { cutAt } from './harmony';
import { sustainFinalNote } from './ornaments';
import { isSung } from './parts';
import { playEnding, playHook, playSolo, type Played } from './playedSections';
import type { SungParts } from './sungSections';
import type { Song } from './theme';

export function moved<T extends { beat: number }>(
  items: readonly T[],
  by: number,
): T[] {
  return items.map(item => ({ ...item, beat: item.beat + by }));
}

/** An instrument gives way to the singer's pickup. */
export function clearPickups(sections: Section[]): Section[] {
  return sections.map((section, index) => {
    const entry = sections[index + 1]?.lines.find(({ notes }) => notes.length)
      ?.notes[0];
    return entry
      ? { ...section, tune: cutAt(section.tune, entry.beat) }
      : section;
  });
}

export function* writeSections(
  song: Song,
  { parts, closingBar }: Form,
  { sung, hook }: SungParts,
  endBeat: number,
): Work<Pick<Score, 'sections' | 'chords'>> {
  const { beatsPerBar } = song.metre;
  const closingBeat = closingBar * beatsPerBar;
  const closingChord = {
    beat: closingBeat,
    beats: endBeat - closingBeat,
    symbol: song.changes.tonic,
  };
  const sections: Section[] = [];
  const chords: Chord[] = [];
  let beat = 0;
  let soloCount = 0;
  for (const [index, part] of parts.entries()) {
    const isLast = index === parts.length - 1;
    const beats = isLast ? endBeat - beat : part.bars * beatsPerBar;
    let lines: Section['lines'] = [];
    let played: Played;
    if (isSung(part)) {
      const setting = sung.shift()!;
      const start = beat;
      lines = setting.lines.map(line => ({
        ...line,
        notes: moved(line.notes, start),
      }));
      played = { tune: [], chords: setting.chords };
    } else if (part.plays === 'solo') {
      played = yield* playSolo(song, part, soloCount++);
    } else {
      played = isLast
        ? playEnding(song, part, hook, closingChord.beats)
        : playHook(song, part, hook);
    }
    sections.push({
      kind: part.kind,
      beat,
      beats,
      lines,
      tune: moved(played.tune, beat),
    });
    chords.push(...moved(played.chords, beat));
    beat += beats;
    yield;
  }
  const allChords = [...cutAt(chords, closingBeat), closingChord];
  return {
    sections: clearPickups(sustainFinalNote(song, sections, allChords)),
    chords: allChords,
  };
}
