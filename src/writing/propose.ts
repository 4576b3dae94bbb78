/** Proposes a whole song for a brief: the language model writes the words, and we shape and check them. */
import { checkProposal } from '../music/composer/check';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { createRandom } from '../music/random';
import { MAX_SENTENCE_LENGTH } from '../music/score/limits';
import type { Passage, Proposal, SectionKind } from '../music/score/proposal';
import type { LanguageModel } from '../platform/languageModel';
import { Problem } from '../problem';
import { askIfAble } from './ask';
import { suitedStyles, type Brief } from './brief';
import { cleanLines, isRefusal } from './clean';
import { proposalFromLyrics, type Fixed } from './fromLyrics';
import { givenWords } from './givenWords';
import { questionFor, type Desk } from './lines';
import { BRIDGE, PLANS, VERSE_LINES } from './plans';
import { describeSong, titleTask } from './prompts';
import { writeStanza } from './stanza';
import { titleFromLine } from './title';
import { holdsPhrase, typedWords } from './words';

/** What a stanza takes to sing, with its share of the bars in which nobody sings. */
const STANZA_SEC = 20;
const MOST_TITLE_WORDS = 6;

export type ProposeOptions = {
  seed: number;
  signal?: AbortSignal;
  /** Called after each stanza, with the lyrics so far in the song's order. */
  onProgress?: (passages: Passage[]) => void;
  fixed?: Fixed;
};

function checkBrief({
  sentence,
  subject = '',
  answer,
  title = '',
}: Brief): void {
  const texts = [sentence, subject, answer, title];
  if (texts.some(text => text.length > MAX_SENTENCE_LENGTH)) {
    throw new Problem('writing.briefTooLong', { max: MAX_SENTENCE_LENGTH });
  }
  if (!texts.join('').trim()) {
    throw new Problem('writing.nothingToWriteAbout');
  }
}

function chooseForm({ format, durationSec }: Brief): SectionKind[] {
  const { forms, usualForm } = PLANS[format];
  if (durationSec === undefined) {
    return usualForm;
  }
  const stanzas = Math.round(durationSec / STANZA_SEC);
  return forms.filter(form => form.length <= stanzas).at(-1) ?? forms[0];
}

async function writeChorus(desk: Desk, brief: Brief): Promise<string[]> {
  const { chorus, chorusLines, syllables } = PLANS[brief.format];
  const request = {
    part: chorus,
    lineCount: chorusLines,
    syllables,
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

/** The chorus is written first, so that the verses can lead to it. */
async function writeLyrics(
  desk: Desk,
  brief: Brief,
  onProgress: ProposeOptions['onProgress'],
): Promise<Passage[]> {
  const form = chooseForm(brief);
  const chorus: Passage = {
    kind: 'chorus',
    lines: await writeChorus(desk, brief),
  };
  const { verses, syllables } = PLANS[brief.format];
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
        syllables,
        known: places.flat().flatMap(passage => passage.lines),
      });
      places[at] = [{ kind, lines }];
      onProgress?.(places.slice(0, at + 2).flat());
    }
  }
  return places.flat();
}

async function writeTitle(
  desk: Desk,
  brief: Brief,
  passages: Passage[],
): Promise<string> {
  const [chorus] = passages.filter(({ kind }) => kind === 'chorus');
  const answer = await askIfAble(
    desk,
    questionFor(desk, titleTask(chorus.lines[0]), 1),
  );
  const [title = ''] = isRefusal(answer) ? [] : cleanLines(answer);
  return typedWords(title).length <= MOST_TITLE_WORDS
    ? titleFromLine(title, brief.language)
    : '';
}

/** Our own lyrics less one stanza, or less one line of a lone chorus. The user's words are never cut. */
function shorten(passages: Passage[], given: string[]): Passage[] | undefined {
  if (passages.length > 1) {
    const kinds = passages.map(({ kind }) => kind);
    const doubled = kinds.findIndex((kind, at) => kind === kinds[at - 1]);
    const cut =
      doubled >= 0
        ? doubled
        : kinds.map(kind => kind !== 'chorus').lastIndexOf(true);
    return passages.filter((_, at) => at !== cut);
  }
  const [{ kind, lines }] = passages;
  const kept = given.map(words =>
    lines.map(line => holdsPhrase(line, words)).lastIndexOf(true),
  );
  const cut = lines.map((_, at) => kept.includes(at)).lastIndexOf(false);
  return cut >= 0 && lines.length > 1
    ? [{ kind, lines: lines.filter((_, at) => at !== cut) }]
    : undefined;
}

export async function propose(
  model: LanguageModel,
  asked: Brief,
  { seed, signal, onProgress, fixed }: ProposeOptions,
): Promise<Proposal> {
  checkBrief(asked);
  const brief = asked.styleIsOpen
    ? {
        ...asked,
        styleId: createRandom(seed, 'style').pick(suitedStyles(asked)),
      }
    : asked;
  const pronouncer = await loadPronouncer(brief.language);
  const given = givenWords(brief);

  // What no lyrics could put right is reported before the model is troubled.
  const bare = await proposalFromLyrics(
    brief,
    [{ kind: 'chorus', lines: given }],
    seed,
    fixed,
  );
  const hopeless = checkProposal(bare, pronouncer).find(
    ({ problem }) => problem.key !== 'music.emptyLyrics',
  );
  if (hopeless) {
    throw hopeless.problem;
  }
  if ((await model.availability(brief.language)) !== 'available') {
    throw new Problem('writing.unavailable');
  }

  const { angles } = PLANS[brief.format];
  const song = describeSong(brief, angles[seed % angles.length]);
  const desk = {
    model,
    signal,
    language: brief.language,
    pronouncer,
    song,
    seed,
  };
  let passages = await writeLyrics(desk, brief, onProgress);
  const title =
    brief.title?.trim() || (await writeTitle(desk, brief, passages));
  for (;;) {
    const proposal = await proposalFromLyrics(
      { ...brief, title },
      passages,
      seed,
      fixed,
    );
    const [fault] = checkProposal(proposal, pronouncer);
    if (!fault) {
      return proposal;
    }
    const shorter = shorten(passages, given);
    if (!shorter) {
      throw fault.problem;
    }
    passages = shorter;
  }
}
