/**
 * An instrumental's sections have no lines, and the singer's melody is in their `tune`, so whatever
 * reads a Score finds no words in it. The sung sections are kept aside, for the words to come back.
 */
import type { Note, Score } from './score';

export function isInstrumental(score: Score): boolean {
  return score.asSung !== undefined;
}

export function withVoice({ asSung, ...score }: Score): Score {
  return { ...score, sections: asSung ?? score.sections };
}

/** Rap has no tune to hand to an instrument, so its verses leave the groove bare. */
export function withoutVoice(score: Score): Score {
  const { sections } = withVoice(score);
  const melody = sections
    .flatMap(({ lines, tune }) => [
      ...tune,
      ...lines.flatMap(line => (line.spoken ? [] : line.notes)),
    ])
    .map(({ beat, beats, pitchMidi }): Note => ({ beat, beats, pitchMidi }))
    .sort((a, b) => a.beat - b.beat);
  return {
    ...score,
    asSung: sections,
    sections: sections.map(section => ({
      ...section,
      lines: [],
      tune: melody.filter(
        ({ beat }) =>
          beat >= section.beat && beat < section.beat + section.beats,
      ),
    })),
  };
}

/** What the band reads: it rises and falls with an instrumental's verses and choruses as if they were sung. */
export function withVocalCues(score: Score): Score {
  const { sections } = withVoice(score);
  return {
    ...score,
    sections: score.sections.map((section, index) => ({
      ...section,
      lines: sections[index].lines,
    })),
  };
}
