/** The song's rise and fall: cuts it into phrases, and gives each its energy and its way out. */
import type { SectionKind } from '../score/proposal';
import type { Score, Section } from '../score/score';
import type { Energy, Player, Steps } from '../styles/band';

const PHRASE_BARS = 4;
/** Players keep a pattern for this many phrases, and the drummer marks the turn. */
const PHRASES_PER_TAKE = 2;
/** The last chord is let go this long before the song ends, so that the room can fall quiet. */
const RING_OUT_SEC = 1.2;
const LONGEST_LAST_CHORD_SEC = 5;

export const LIFTED: Energy = 3;
export const PEAK: Energy = 4;

/** The energy of a section's first and second halves. */
type Arc = readonly [Energy, Energy];

/** After the first verse these go round, so that a long song keeps changing. */
const LATER_VERSES: readonly Arc[] = [
  [2, 2],
  [0, 2],
  [1, 2],
];
/** With no chorus to lift the song, some verses do. */
const LATER_VERSES_ALONE: readonly Arc[] = [
  [2, 2],
  [3, 3],
  [0, 1],
  [2, 3],
];

const CHORUSES: readonly Arc[] = [
  [3, 3],
  [3, 3],
  [3, 3],
  [0, 3],
];
/** Instrumental passages in the body of the song: back into the groove, a solo, a solo that builds. */
const INTERLUDES: readonly Arc[] = [
  [2, 2],
  [3, 3],
  [2, 2],
  [1, 3],
];

export type Phrase = {
  beat: number;
  end: number;
  energy: Energy;
  /** Counts up through the song, to choose among a player's patterns. */
  take: number;
  /** Whether it starts with the drummer's landing. */
  lands: boolean;
  /** How it hands over. In a `break` the band stops short and leaves the singer alone. */
  exit: 'plain' | 'smallFill' | 'bigFill' | 'break';
  /** The last chord, which everyone strikes once. */
  isEnding: boolean;
  /** A rhythm that everyone strikes in place of their own. */
  tag?: Steps;
  /** The only roles that play, where the rest of the band has yet to come in. */
  roles?: readonly Player['role'][];
};

type Draft = Pick<Phrase, 'beat' | 'end' | 'energy' | 'take'> & {
  opensSection: boolean;
};

function roleOf({ kind, lines }: Section): SectionKind | 'interlude' {
  return lines.length > 0 || kind === 'intro' || kind === 'outro'
    ? kind
    : 'interlude';
}

/** The last sung chorus, or failing that the last sung section. */
function peakOf(sections: readonly Section[]): Section | undefined {
  const sung = sections.filter(section => section.lines.length > 0);
  const body = (sung.length > 0 ? sung : [...sections]).reverse();
  return (
    body.find(({ kind }) => kind === 'chorus') ??
    body.find(({ kind }) => kind === 'verse') ??
    body[0]
  );
}

function arcOf(
  section: Section,
  turn: number,
  peak: Section | undefined,
  isLively: boolean,
): Arc {
  if (section === peak) {
    // A peak that nothing has led up to does its own building.
    return turn > 0
      ? [PEAK, PEAK]
      : section.kind === 'chorus'
        ? [LIFTED, PEAK]
        : [2, LIFTED];
  }
  switch (roleOf(section)) {
    case 'intro':
      return isLively ? [2, 2] : [0, 1];
    case 'verse': {
      const later = peak?.kind === 'chorus' ? LATER_VERSES : LATER_VERSES_ALONE;
      return turn === 0 ? [1, 1] : later[(turn - 1) % later.length];
    }
    case 'chorus':
      // When a well-known chorus is sung twice at the end, the first is stripped down.
      return turn > 1 && section.beat + section.beats === peak?.beat
        ? [1, 2]
        : CHORUSES[turn % CHORUSES.length];
    case 'bridge':
      return [0, 2];
    case 'interlude':
      return INTERLUDES[turn % INTERLUDES.length];
    case 'outro':
      return isLively ? [LIFTED, LIFTED] : [2, 1];
  }
}

function draftPhrases(
  score: Score,
  stretch: number,
  isLively: boolean,
): Draft[] {
  const { sections, beatsPerBar, format } = score;
  const peak = peakOf(sections);
  const phraseBeats = PHRASE_BARS * beatsPerBar * stretch;
  return sections.flatMap((section, index) => {
    const turn = sections
      .slice(0, index)
      .filter(before => roleOf(before) === roleOf(section)).length;
    const [first, second] = arcOf(section, turn, peak, isLively).map(energy =>
      energy === PEAK && format === 'lullaby' ? LIFTED : energy,
    );
    const count = Math.max(1, Math.round(section.beats / phraseBeats));
    return Array.from({ length: count }, (_, place) => ({
      beat: section.beat + place * phraseBeats,
      end:
        section.beat +
        (place === count - 1 ? section.beats : (place + 1) * phraseBeats),
      energy:
        place < (section === peak ? Math.floor(count / 2) : count / 2)
          ? first
          : second,
      take: turn + Math.floor(place / PHRASES_PER_TAKE),
      opensSection: place === 0 && (section.kind !== 'outro' || turn === 0),
    }));
  });
}

function exitOf(phrase: Draft, next: Draft | undefined): Phrase['exit'] {
  if (!next) {
    return phrase.energy >= LIFTED ? 'bigFill' : 'smallFill';
  }
  if (next.energy === PEAK && phrase.energy < LIFTED && phrase.beat > 0) {
    return 'break';
  }
  if (
    next.energy >= LIFTED &&
    (next.opensSection || next.energy > phrase.energy)
  ) {
    return 'bigFill';
  }
  return next.opensSection ||
    next.take !== phrase.take ||
    next.energy > phrase.energy
    ? 'smallFill'
    : 'plain';
}

function endingOf(score: Score, beat: number, energy: Energy): Phrase {
  const beatSec = 60 / score.tempo;
  const leftSec = score.durationSec - beat * beatSec;
  const heldSec = Math.min(
    Math.max(leftSec - RING_OUT_SEC, leftSec / 3),
    LONGEST_LAST_CHORD_SEC,
  );
  return {
    beat,
    end: beat + heldSec / beatSec,
    energy,
    take: 0,
    lands: true,
    exit: 'plain',
    isEnding: true,
  };
}

/** `stretch` is the length of the band's beat in the Score's beats. A lively song opens with its groove already going. */
export function planPhrases(
  score: Score,
  stretch: number,
  isLively: boolean,
): Phrase[] {
  const lastChord = score.chords[score.chords.length - 1].beat;
  const drafts = draftPhrases(score, stretch, isLively).filter(
    ({ beat }) => beat < lastChord,
  );
  const phrases = drafts.map((draft, index): Phrase => {
    const { beat, end, energy, take, opensSection } = draft;
    const before: Draft | undefined = drafts[index - 1];
    return {
      beat,
      energy,
      take,
      end: Math.min(end, lastChord),
      lands:
        energy === PEAK ||
        (opensSection
          ? Math.max(energy, before?.energy ?? 0) > 1
          : energy >= LIFTED && exitOf(before, draft) !== 'plain'),
      exit: exitOf(draft, drafts[index + 1]),
      isEnding: false,
    };
  });
  return [
    ...phrases,
    endingOf(score, lastChord, drafts[drafts.length - 1]?.energy || 1),
  ];
}
