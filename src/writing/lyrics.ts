/** Writes a song's lyrics and title, a stanza at a time, to its format's plan. */
import { fitStanzas } from '../music/composer/given/fit';
import type { Passage, SectionKind } from '../music/score/proposal';
import { findStyle } from '../music/styles/catalogue';
import { Problem } from '../problem';
import { askIfAble } from './ask';
import type { Brief } from './brief';
import { cleanLines, isRefusal } from './clean';
import { givenWords } from './givenWords';
import { questionFor, syllablesIn, type Desk } from './lines';
import { BRIDGE, PLANS, RAP_SYLLABLES, VERSE_LINES } from './plans';
import { titleTask } from './prompts';
import { writeStanza } from './stanza';
import { extractTitle } from './title';
import { typedWords } from './words';

/** What a stanza takes to sing, with its share of the bars in which nobody sings. */
const STANZA_SEC = 20;
const MOST_TITLE_WORDS = 6;

function chooseForm({ format, durationSec }: Brief): SectionKind[] {
  const { forms, usualForm } = PLANS[format];
  if (durationSec === undefined) {
    return usualForm;
  }
  const stanzas = Math.round(durationSec / STANZA_SEC);
  return forms.filter(form => form.length <= stanzas).at(-1) ?? forms[0];
}

/** On a given tune, the notes for each line of the stanza at `place`, after those that are `written`. */
function notesAt(
  desk: Desk,
  brief: Brief,
  written: Passage[][],
  place: number,
): number[] | undefined {
  const { tune, format } = brief;
  const lineCounts: Partial<Record<SectionKind, number>> = {
    chorus: PLANS[format].chorusLines,
    bridge: BRIDGE.lineCount,
  };
  const outlines = chooseForm(brief).map((kind, at) => ({
    kind,
    text: kind === 'chorus' ? '' : String(at),
    counts:
      written[at]?.[0]?.lines.map(line => syllablesIn(desk, line)) ??
      Array.from<undefined>({ length: lineCounts[kind] ?? VERSE_LINES }),
  }));
  return (
    tune && fitStanzas(tune, outlines)[place].shares.map(({ notes }) => notes)
  );
}

async function writeChorus(desk: Desk, brief: Brief): Promise<string[]> {
  const { angles, chorus, chorusLines, syllables } = PLANS[brief.format];
  const request = {
    part: `${chorus} ${angles[desk.seed % angles.length]}`,
    lineCount: chorusLines,
    syllables,
    notes: notesAt(desk, brief, [], chooseForm(brief).indexOf('chorus')),
    known: [],
  } as const;
  const given = givenWords(brief);
  switch (brief.format) {
    case 'jingle15':
      return [...(await writeStanza(desk, request)), ...given];
    case 'striking':
      return writeStanza(desk, { ...request, opening: given[0] });
    default:
      return writeStanza(desk, { ...request, name: given[0] });
  }
}

/** A song with a stanza fewer is better than none. */
function leaveOutIfMalformed(error: unknown): undefined {
  if (!(error instanceof Problem && error.key === 'writing.malformed')) {
    throw error;
  }
}

/** The chorus is written first, so that the verses can lead to it. */
export async function writeLyrics(
  desk: Desk,
  brief: Brief,
  onProgress?: (passages: Passage[]) => void,
): Promise<Passage[]> {
  const form = chooseForm(brief);
  const chorus: Passage = {
    kind: 'chorus',
    lines: await writeChorus(desk, brief),
  };
  const { verses, syllables } = PLANS[brief.format];
  const raps = findStyle(brief.styleId)?.melody.rap;
  const places = form.map(kind => (kind === 'chorus' ? [chorus] : []));
  onProgress?.([chorus]);
  for (const [at, kind] of form.entries()) {
    if (kind !== 'chorus') {
      const versesBefore = form
        .slice(0, at)
        .filter(each => each === 'verse').length;
      const lines = await writeStanza(desk, {
        ...(kind === 'bridge'
          ? BRIDGE
          : {
              part: `a verse about ${verses[versesBefore]}`,
              lineCount: VERSE_LINES,
            }),
        syllables: raps && kind === 'verse' ? RAP_SYLLABLES : syllables,
        notes: notesAt(desk, brief, places, at),
        known: places.flat().flatMap(passage => passage.lines),
      }).catch(leaveOutIfMalformed);
      places[at] = lines ? [{ kind, lines }] : [];
      onProgress?.(places.slice(0, at + 2).flat());
    }
  }
  return places.flat().filter((passage, at, all) => passage !== all[at - 1]);
}

/** A brand or a line that should stick is its song's title. */
export async function writeTitle(
  desk: Desk,
  brief: Brief,
  passages: Passage[],
): Promise<string> {
  if (brief.format === 'jingle15' || brief.format === 'striking') {
    const hook = givenWords(brief).at(-1);
    if (hook) {
      return extractTitle(hook, brief.language);
    }
  }
  const [chorus] = passages.filter(({ kind }) => kind === 'chorus');
  const answer = await askIfAble(
    desk,
    questionFor(desk, titleTask(chorus.lines[0], brief.language), 1),
  );
  const [title = ''] = isRefusal(answer) ? [] : cleanLines(answer);
  return typedWords(title).length <= MOST_TITLE_WORDS
    ? extractTitle(title, brief.language)
    : '';
}
