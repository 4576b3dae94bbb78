/** Proposes a whole song for a brief: the language model writes the words, and we shape and check them. */
import { checkProposal } from '../music/composer/check';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { createRandom } from '../music/random';
import { MAX_SENTENCE_LENGTH } from '../music/score/limits';
import type { Passage, Proposal } from '../music/score/proposal';
import type { LanguageModel } from '../platform/languageModel';
import { Problem } from '../problem';
import { suitedStyles, type Brief } from './brief';
import { proposalFromLyrics, type Fixed } from './fromLyrics';
import { givenWords } from './givenWords';
import { writeLyrics, writeTitle } from './lyrics';
import { withinTune } from './onTune';
import { OPEN_SUBJECTS } from './plans';
import { describeSong } from './prompts';
import { holdsPhrase } from './words';

export type ProposeOptions = {
  seed: number;
  signal?: AbortSignal;
  /** Called after each stanza, with the lyrics so far in the song's order. */
  onProgress?: (passages: Passage[]) => void;
  fixed?: Fixed;
};

/** A tune alone is given something to be about. */
function withSubject(brief: Brief, seed: number): Brief {
  const { sentence, subject = '', answer, title = '' } = brief;
  const texts = [sentence, subject, answer, title];
  if (texts.some(text => text.length > MAX_SENTENCE_LENGTH)) {
    throw new Problem('writing.briefTooLong', { max: MAX_SENTENCE_LENGTH });
  }
  if (texts.join('').trim()) {
    return brief;
  }
  if (!brief.tune) {
    throw new Problem('writing.nothingToWriteAbout');
  }
  return { ...brief, subject: OPEN_SUBJECTS[seed % OPEN_SUBJECTS.length] };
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
  const song = describeSong(withSubject(asked, seed));
  const brief = asked.styleIsOpen
    ? {
        ...asked,
        styleId: createRandom(seed, 'style').pick(suitedStyles(asked)),
      }
    : asked;
  const pronouncer = await loadPronouncer(brief.language);
  const { tune } = brief;
  const fitted = (lines: string[]): string[] =>
    tune ? lines.flatMap(line => withinTune(line, tune, pronouncer)) : lines;
  const given = fitted(givenWords(brief));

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

  const desk = {
    model,
    signal,
    language: brief.language,
    pronouncer,
    song,
    seed,
  };
  let passages = (await writeLyrics(desk, brief, onProgress)).map(
    ({ kind, lines }) => ({ kind, lines: fitted(lines) }),
  );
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
