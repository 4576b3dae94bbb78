/** What a song does with the time that its written words leave, in the order that it wants them. */
import { hasWords, type Brief } from './brief';
import { MOST_REPEATED_LINES, opensOnHook, refrainOf } from './hook';
import { barsNear } from './metre';
import {
  isSung,
  type Part,
  type PartMaker,
  type PlayedPart,
  type SungPart,
} from './parts';

/** Returns the form with something added. The planner keeps it if it fits. */
export type Addition = (parts: Part[]) => Part[];

export type Additions = {
  /** What makes the words a song of this format. */
  shape: Addition[];
  /** Each round makes the song longer by new solos and returning words. */
  reprise(round: number): Addition[];
  /** Smaller things for the time that is then left. */
  finish: Addition[];
};

const INTRO_SEC = 5.5;
const TURNAROUND_SEC = 5;
const SOLO_SEC = 15;
const BORROWED_BRIDGE_LINES = 2;

/** A section with no more phrases than this is sung twice through. */
const SHORT_PHRASES = { chorus: 2, verse: 1, bridge: 0, intro: 0, outro: 0 };

const isChorus = (part?: Part): boolean => part?.kind === 'chorus';
const isVerse = (part?: Part): boolean => part?.kind === 'verse';

function insert(parts: Part[], index: number, ...added: Part[]): Part[] {
  return [...parts.slice(0, index), ...added, ...parts.slice(index)];
}

function endOfBody(parts: Part[]): number {
  const index = parts
    .map(({ kind }) => kind !== 'outro' && kind !== 'intro')
    .lastIndexOf(true);
  return (index < 0 ? parts.map(isSung).lastIndexOf(true) : index) + 1;
}

const append =
  (...added: Part[]): Addition =>
  parts =>
    insert(parts, endOfBody(parts), ...added);

export function additionsFor(brief: Brief, makePart: PartMaker): Additions {
  const { format, metre, stanzas } = brief;
  const refrain = makePart({ kind: 'chorus', lyrics: refrainOf(brief) });
  const bridge = stanzas.find(({ kind }) => kind === 'bridge');
  const verses = stanzas.filter(({ kind }) => kind === 'verse');
  const played = (
    kind: Part['kind'],
    plays: PlayedPart['plays'],
    seconds: number,
  ): PlayedPart => ({
    kind,
    plays,
    bars: barsNear(metre, seconds),
  });
  const turnaround = played('bridge', 'hook', TURNAROUND_SEC);
  const solo = played('bridge', 'solo', SOLO_SEC);
  const shortSolo = played('bridge', 'solo', SOLO_SEC / 2);

  /** The chorus as the song already sings it, so that it is the same each time. */
  const chorusIn = (parts: Part[]): SungPart =>
    parts
      .filter(isSung)
      .find(
        part =>
          isChorus(part) &&
          part.lyrics.length <= MOST_REPEATED_LINES &&
          part.phrases[0]?.beat === 0,
      ) ?? refrain;

  const doubled = (part: Part, index?: number): Part =>
    isSung(part) &&
    !part.stretch &&
    part.phrases.length <= SHORT_PHRASES[part.kind]
      ? makePart(
          { kind: part.kind, lyrics: [...part.lyrics, ...part.lyrics] },
          index === 0,
        )
      : part;

  const doubleShortSections: Addition = parts => parts.map(doubled);

  const endOnChorus: Addition = parts =>
    isChorus(parts[endOfBody(parts) - 1])
      ? parts
      : append(chorusIn(parts))(parts);

  const chorusAfterVerses =
    (count: number): Addition =>
    parts => {
      const chorus = chorusIn(parts);
      let run = 0;
      return parts.flatMap((part, index) => {
        run = isVerse(part) ? run + 1 : 0;
        return run > 0 && run % count === 0 && !isChorus(parts[index + 1])
          ? [part, chorus]
          : [part];
      });
    };

  const breatheAfterChoruses: Addition = parts =>
    parts.flatMap((part, index) =>
      isChorus(part) && isVerse(parts[index + 1]) ? [part, turnaround] : [part],
    );

  /** A solo goes before a written bridge, which then leads to the last chorus as its writer meant. */
  const soloBeforeBridge: Addition = parts => {
    const index = parts.findIndex(
      part => isSung(part) && part.kind === 'bridge',
    );
    return isChorus(parts[index - 1]) ? insert(parts, index, solo) : parts;
  };

  const chorusAfter =
    (...before: Part[]): Addition =>
    parts =>
      append(...before, chorusIn(parts))(parts);

  const secondChorusAfter =
    (before: Part): Addition =>
    parts =>
      parts.filter(isChorus).length > 1 ? parts : chorusAfter(before)(parts);

  const verseAgain = (index: number): Part => {
    const verse = verses[index % verses.length] ?? refrain;
    const lyrics = verse.lyrics.filter(hasWords).slice(0, MOST_REPEATED_LINES);
    return doubled(makePart({ kind: 'verse', lyrics }));
  };

  /** The written bridge, or the end of a verse in its place. */
  const bridgeAgain = (index: number): SungPart => {
    const { lyrics } = bridge ?? verses[index % verses.length] ?? refrain;
    const lines = bridge ? MOST_REPEATED_LINES : BORROWED_BRIDGE_LINES;
    return makePart({
      kind: 'bridge',
      lyrics: lyrics.filter(hasWords).slice(-lines),
    });
  };

  /** With no time for a last chorus, its last line will do. */
  const endOnRefrain: Addition = parts =>
    parts.some(isChorus) && isVerse(parts.at(-1))
      ? [
          ...parts,
          makePart({
            kind: 'outro',
            lyrics: refrain.lyrics.filter(hasWords).slice(-1),
          }),
        ]
      : parts;

  const tag: Addition = parts => {
    const last = parts.filter(isSung).at(-1)!;
    const lyrics = last.lyrics.filter(hasWords).slice(-1);
    return insert(
      parts,
      parts.lastIndexOf(last) + 1,
      makePart({ kind: 'outro', lyrics }),
    );
  };

  const playOut: Addition = parts => [
    ...parts,
    played('outro', 'hook', TURNAROUND_SEC),
  ];

  const lengthenIntro: Addition = parts =>
    isSung(parts[0]) || opensOnHook(brief)
      ? parts
      : [played('intro', 'hook', INTRO_SEC), ...parts.slice(1)];

  if (format === 'jingle15') {
    return { shape: [doubleShortSections], reprise: () => [tag], finish: [] };
  }

  const hasChorus = stanzas.some(({ kind }) => kind === 'chorus');
  const tagOnce: Addition = parts =>
    parts.filter(isSung).at(-1)!.kind === 'outro' ? parts : tag(parts);
  return {
    shape: [
      endOnChorus,
      endOnRefrain,
      lengthenIntro,
      doubleShortSections,
      doubleShortSections,
      chorusAfterVerses(2),
      ...(hasChorus && verses.length ? [secondChorusAfter(verseAgain(0))] : []),
      secondChorusAfter(shortSolo),
      breatheAfterChoruses,
      playOut,
    ],
    reprise(round) {
      if (round === 0) {
        return [
          bridge
            ? soloBeforeBridge
            : parts =>
                parts.includes(shortSolo) ? parts : chorusAfter(solo)(parts),
        ];
      }
      const departures = [
        [turnaround, verseAgain(round - 1)],
        [solo, bridgeAgain(round)],
        [shortSolo, verseAgain(round - 2)],
      ];
      const [lead, words] = departures[(round - 1) % departures.length];
      return [
        chorusAfter(
          lead,
          isSung(words) ? { ...words, variation: round } : words,
        ),
      ];
    },
    finish: [chorusAfter(), tagOnce],
  };
}
