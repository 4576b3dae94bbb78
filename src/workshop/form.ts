/** What the Workshop's fields ask for, and what stands in its way. */
import { readTempo } from '../create/draft';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { isInstrumental, withVoice } from '../music/score/instrumental';
import type { Score } from '../music/score/score';
import type { Workshop } from '../music/versions/change';
import { tempoRange } from '../music/versions/length';
import { lyricsOf, fitLines } from '../music/versions/newLyrics';
import { atTempo, inFeelOf } from '../music/versions/restyle';
import { runInSlices } from '../music/work';
import { Problem } from '../problem';

export type Form = {
  styleId: string;
  /** As typed. Until it is, the tempo follows the style's metre. */
  tempo?: string;
  lyrics: string;
  instrumental: boolean;
};

export type Findings = {
  /** The tempo that keeps the song's pace. */
  tempo: number;
  tempoRange: { min: number; max: number };
  tempoFault?: Problem;
  lyricsFaults: Problem[];
};

export function formOf(score: Score): Form {
  return {
    styleId: score.styleId,
    lyrics: lyricsOf(withVoice(score)),
    instrumental: isInstrumental(score),
  };
}

export function hasNewLyrics(score: Score, form: Form): boolean {
  return form.lyrics.trim() !== formOf(score).lyrics.trim();
}

export function changeOf(score: Score, form: Form): Workshop {
  const { styleId, lyrics, instrumental } = form;
  return {
    kind: 'workshop',
    styleId,
    tempo: readTempo(form.tempo),
    lyrics: !instrumental && hasNewLyrics(score, form) ? lyrics : undefined,
    instrumental,
  };
}

export function changesNothing(score: Score, change: Workshop): boolean {
  return (
    change.styleId === score.styleId &&
    (change.tempo ?? score.tempo) === score.tempo &&
    change.lyrics === undefined &&
    change.instrumental === isInstrumental(score)
  );
}

function asProblem(error: unknown): Problem {
  if (error instanceof Problem) {
    return error;
  }
  throw error;
}

export async function tryOut(
  score: Score,
  change: Workshop,
): Promise<Findings> {
  const sung = withVoice(score);
  let tried = inFeelOf(sung, change);
  const findings: Findings = {
    tempo: tried.tempo,
    tempoRange: tempoRange(tried),
    lyricsFaults: [],
  };
  try {
    tried = atTempo(tried, change.tempo);
  } catch (error) {
    findings.tempoFault = asProblem(error);
  }
  if (change.lyrics !== undefined) {
    const pronouncer = await loadPronouncer(score.language);
    findings.lyricsFaults = await runInSlices(
      fitLines(tried, change.lyrics, pronouncer),
    ).then(
      ({ misfits }) => misfits,
      error => [asProblem(error)],
    );
  }
  return findings;
}
