/** A Score taken apart into sections that can be changed, repeated and put back together. */
import { cutAt } from '../composer/harmony';
import { toBeats } from '../composer/metre';
import type { PlayedPart } from '../composer/parts';
import { hookOf, playHook, playSolo } from '../composer/playedSections';
import type { Hook, Song } from '../composer/theme';
import { clearPickups, moved } from '../composer/writeSections';
import type { Chord, Score, Section } from '../score/score';
import { endOf } from '../score/time';
import type { Work } from '../work';
import { hasLines } from './songOf';

/** Beats count from its own start. A song's last block ends with the closing chord. */
export type Block = Omit<Section, 'beat'> & { chords: Chord[] };

type Timed = { beat: number; beats: number };

/** Applies one change of time to the sung notes, the tune and the chords. */
export function retimed(
  block: Block,
  change: <T extends Timed>(items: readonly T[]) => T[],
): Block {
  return {
    ...block,
    lines: block.lines.map(line => ({ ...line, notes: change(line.notes) })),
    tune: change(block.tune),
    chords: change(block.chords),
  };
}

/** Whatever sounds after `start`, begun no earlier than there. */
export function cutFrom<T extends Timed>(
  items: readonly T[],
  start: number,
): T[] {
  return items
    .filter(item => endOf(item) > start)
    .map(item => {
      const beat = Math.max(start, item.beat);
      return { ...item, beat, beats: endOf(item) - beat };
    });
}

export function blocksOf({ sections, chords }: Score): Block[] {
  return sections.map(({ beat, ...section }) =>
    retimed(
      {
        ...section,
        chords: cutFrom(cutAt(chords, beat + section.beats), beat),
      },
      items => moved(items, -beat),
    ),
  );
}

/** If the blocks' length has changed, `endAt` must follow. */
export function withBlocks(score: Score, blocks: readonly Block[]): Score {
  const sections: Section[] = [];
  const chords: Chord[] = [];
  for (const block of blocks) {
    const beat = sections.length > 0 ? endOf(sections.at(-1)!) : 0;
    const { chords: own, ...section } = retimed(block, items =>
      moved(items, beat),
    );
    sections.push({ ...section, beat });
    chords.push(...own);
  }
  return { ...score, sections: clearPickups(sections), chords };
}

/** Lets the closing chord ring until `durationSec`. */
export function endAt(score: Score, durationSec: number): Score {
  const end = Math.floor(toBeats(score, durationSec));
  const [last, closing] = [score.sections.at(-1)!, score.chords.at(-1)!];
  return {
    ...score,
    durationSec,
    sections: [
      ...score.sections.slice(0, -1),
      { ...last, beats: end - last.beat, tune: cutAt(last.tune, end) },
    ],
    chords: [
      ...score.chords.slice(0, -1),
      { ...closing, beats: end - closing.beat },
    ],
  };
}

/** The hook is played in a loop, so its last note is cut where the next repeat's pickup begins. */
function extractHook(song: Song, blocks: readonly Block[]): Hook {
  const sungBlocks = blocks.filter(hasLines);
  const block =
    sungBlocks.find(({ kind }) => kind === 'chorus') ?? sungBlocks[0];
  const onsets = block.lines.flatMap(({ notes }) =>
    notes.map(({ beat }) => beat),
  );
  const loopEndBeat = block.beats + Math.min(0, ...onsets);
  const lines = block.lines.map(line => ({
    ...line,
    notes: cutAt(line.notes, loopEndBeat),
  }));
  return hookOf(song, { ...block, lines });
}

/** A block with no lines. Each `soloIndex` gives a different solo. */
export function* composeBandBlock(
  song: Song,
  blocks: readonly Block[],
  part: PlayedPart,
  soloIndex: number,
): Work<Block> {
  const { tune, chords } =
    part.plays === 'solo'
      ? yield* playSolo(song, part, soloIndex)
      : playHook(song, part, extractHook(song, blocks));
  const beats = part.bars * song.metre.beatsPerBar;
  return { kind: part.kind, beats, lines: [], tune, chords };
}
