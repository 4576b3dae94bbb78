/** What a song does with the time that its written words leave, in the order that it wants them. */
import { hasWords, type Brief, type Lyric } from './brief';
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
/** A longer passage returns only in part. */
const MOST_REPEATED_LINES = 8;
const REFRAIN_LINES = 4;
/** A section with no more phrases than this is sung twice through. */
const SHORT_PHRASES = { chorus: 2, verse: 1, bridge: 0, intro: 0, outro: 0 };

const isChorus = (part?: Part): boolean => part?.kind === 'chorus';
const isVerse = (part?: Part): boolean => part?.kind === 'verse';
const isFeatured = ({ featured }: Lyric): boolean => featured >= 0;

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

/** The written chorus or, where there is none, the lines that will serve as one. */
function refrainOf({ stanzas, format }: Brief): Lyric[] {
  const chorus = stanzas.find(({ kind }) => kind === 'chorus');
  if (chorus && chorus.lyrics.length <= MOST_REPEATED_LINES) {
    return chorus.lyrics;
  }
  const source =
    chorus ??
    stanzas.find(({ lyrics }) => lyrics.some(isFeatured)) ??
    stanzas[0];
  const lyrics = source.lyrics.filter(hasWords);
  const featured = Math.max(0, lyrics.findIndex(isFeatured));
  const start =
    format === 'striking' ? featured : featured - (featured % REFRAIN_LINES);
  return lyrics.slice(start, start + REFRAIN_LINES);
}

export function additionsFor(brief: Brief, makePart: PartMaker): Additions {
  const { format, metre, stanzas } = brief;
  const refrain = makePart({ kind: 'chorus', lyrics: refrainOf(brief) });
  const refrainLines = refrain.lyrics.filter(hasWords);
  const featuredLines = stanzas.flatMap(({ lyrics }) =>
    lyrics.filter(isFeatured),
  );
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
          part.phrases[0].beat === 0,
      ) ?? refrain;

  const doubleShortSections: Addition = parts =>
    parts.map((part, index) =>
      isSung(part) && part.phrases.length <= SHORT_PHRASES[part.kind]
        ? makePart(
            { kind: part.kind, lyrics: [...part.lyrics, ...part.lyrics] },
            index === 0,
          )
        : part,
    );

  const openOnHook: Addition = parts => {
    const hook = featuredLines[0] ?? refrainLines[0];
    const [intro, first] = parts;
    return isSung(intro) ||
      (isSung(first) && first.lyrics.find(hasWords) === hook)
      ? parts
      : insert(parts, 1, makePart({ kind: 'intro', lyrics: [hook] }));
  };

  const leadChorusesWithHook: Addition = parts =>
    parts.map((part, index) =>
      isSung(part) &&
      isChorus(part) &&
      featuredLines.length &&
      !isFeatured(part.lyrics.find(hasWords)!)
        ? makePart(
            { kind: 'chorus', lyrics: [featuredLines[0], ...part.lyrics] },
            index === 0,
          )
        : part,
    );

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
    const bridge = parts.findIndex(
      part => isSung(part) && part.kind === 'bridge',
    );
    return isChorus(parts[bridge - 1]) ? insert(parts, bridge, solo) : parts;
  };

  const chorusAfter =
    (...before: Part[]): Addition =>
    parts =>
      append(...before, chorusIn(parts))(parts);

  const secondChorus: Addition = parts =>
    parts.filter(isChorus).length > 1 ? parts : chorusAfter(shortSolo)(parts);

  const tag =
    (line: Lyric): Addition =>
    parts => {
      const last = parts.map(isSung).lastIndexOf(true);
      return insert(
        parts,
        last + 1,
        makePart({ kind: 'outro', lyrics: [line] }),
      );
    };

  const playOut: Addition = parts => [
    ...parts,
    played('outro', 'hook', TURNAROUND_SEC),
  ];

  if (format === 'jingle15') {
    const brandTag = tag(featuredLines.at(-1) ?? refrainLines.at(-1)!);
    const endsOnBrand =
      !featuredLines.length ||
      isFeatured(stanzas.at(-1)!.lyrics.filter(hasWords).at(-1)!);
    return {
      shape: endsOnBrand
        ? [doubleShortSections]
        : [brandTag, doubleShortSections],
      reprise: () => [brandTag],
      finish: [],
    };
  }

  const opening: Addition[] =
    format === 'striking' || format === 'shortVideo'
      ? [openOnHook, endOnChorus, leadChorusesWithHook]
      : [
          endOnChorus,
          parts =>
            isSung(parts[0])
              ? parts
              : [played('intro', 'hook', INTRO_SEC), ...parts.slice(1)],
        ];
  const hasBridge = stanzas.some(({ kind }) => kind === 'bridge');
  const hasOutro = stanzas.at(-1)!.kind === 'outro';
  return {
    shape: [
      ...opening,
      doubleShortSections,
      chorusAfterVerses(2),
      secondChorus,
      breatheAfterChoruses,
      playOut,
    ],
    reprise(round) {
      if (round === 0) {
        return [
          hasBridge
            ? soloBeforeBridge
            : parts =>
                parts.includes(shortSolo) ? parts : chorusAfter(solo)(parts),
        ];
      }
      const verse = verses[(round - 1) % verses.length] ?? {
        lyrics: refrainLines,
      };
      const lyrics = verse.lyrics
        .filter(hasWords)
        .slice(0, MOST_REPEATED_LINES);
      const [, again] = doubleShortSections([
        turnaround,
        makePart({ kind: 'verse', lyrics }),
      ]);
      return [
        round % 2 ? chorusAfter(turnaround, again) : chorusAfter(solo, again),
      ];
    },
    finish: [chorusAfter(), ...(hasOutro ? [] : [tag(refrainLines.at(-1)!)])],
  };
}
