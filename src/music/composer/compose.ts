/** From a proposal to a Score: the form, then each section's rhythm, chords and pitches. */
import type { Pronouncer } from '../lyrics/pronouncer';
import { createRandom } from '../random';
import { parseKey } from '../score/key';
import type { Proposal } from '../score/proposal';
import type { Chord, Score, Section } from '../score/score';
import { findVoice } from '../singer/voices';
import { MOOD_MANNERS } from '../styles/moods';
import type { Work } from '../work';
import { briefFor } from './brief';
import { checkSettings, fitLyrics, readLyrics } from './check';
import { planForm, type Form } from './form';
import { setPartsToTune } from './given/sections';
import { chooseChanges, cutAt } from './harmony';
import { toBeats } from './metre';
import { holdLastNote } from './ornaments';
import { holdsName, isSung } from './parts';
import { playEnding, playHook, playSolo, type Played } from './playedSections';
import { placeInVoice } from './scale';
import { setSungParts, type SungParts } from './sungSections';
import type { Song } from './theme';

/** The slowest mood has this share more melisma, and the quickest this share less. */
const MOOD_MELISMA = 0.25;

function moved<T extends { beat: number }>(
  items: readonly T[],
  by: number,
): T[] {
  return items.map(item => ({ ...item, beat: item.beat + by }));
}

/** An instrument gives way to the singer's pickup. */
function clearPickups(sections: Section[]): Section[] {
  return sections.map((section, index) => {
    const entry = sections[index + 1]?.lines.find(({ notes }) => notes.length)
      ?.notes[0];
    return entry
      ? { ...section, tune: cutAt(section.tune, entry.beat) }
      : section;
  });
}

function* writeSections(
  song: Song,
  { parts, closingBar }: Form,
  { sung, hook }: SungParts,
  endBeat: number,
): Work<Pick<Score, 'sections' | 'chords'>> {
  const { beatsPerBar } = song.metre;
  const closingBeat = closingBar * beatsPerBar;
  const closing = {
    beat: closingBeat,
    beats: endBeat - closingBeat,
    symbol: song.changes.tonic,
  };
  const sections: Section[] = [];
  const chords: Chord[] = [];
  let beat = 0;
  let solos = 0;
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
      played = yield* playSolo(song, part, solos++);
    } else {
      played = isLast
        ? playEnding(song, part, hook, closing.beats)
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
  const closed = [...cutAt(chords, closingBeat), closing];
  const held = holdsName(song, 'chorus')
    ? sections
    : holdLastNote(song.metre, sections, closed);
  return { sections: clearPickups(held), chords: closed };
}

/** Throws a Problem for a proposal that `checkProposal` refuses. */
export function* compose(
  proposal: Proposal,
  pronouncer: Pronouncer,
  seed: number,
): Work<Score> {
  const { passages, ...settings } = proposal;
  const stanzas = yield* readLyrics({ ...settings, passages }, pronouncer);
  const [fault] = checkSettings(proposal);
  if (fault) {
    throw fault.problem;
  }
  const { format, voiceId, mood, durationSec } = settings;
  const brief = briefFor(proposal, stanzas);
  const { style, metre } = brief;
  const form = planForm(yield* fitLyrics(brief, durationSec), durationSec);
  yield;
  const key = parseKey(proposal.key)!;
  const song: Song = {
    ...brief,
    seed,
    key,
    melisma:
      (style.melody.melisma ?? style.vocal.scoop) *
      (1 + MOOD_MELISMA * (1 - 2 * MOOD_MANNERS[mood].pace)),
    tessitura: placeInVoice(
      key,
      findVoice(voiceId)!.range,
      MOOD_MANNERS[mood].lift,
      format === 'lullaby',
    ),
    changes: chooseChanges(
      style.harmony[key.mode],
      key,
      createRandom(seed, 'changes'),
    ),
  };
  yield;
  const parts = form.parts.filter(isSung);
  const sung = yield* brief.tune
    ? setPartsToTune(song, brief.tune, parts)
    : setSungParts(song, parts);
  const music = yield* writeSections(
    song,
    form,
    sung,
    Math.floor(toBeats(metre, durationSec)),
  );
  return { ...settings, seed, key, ...metre, ...music };
}
