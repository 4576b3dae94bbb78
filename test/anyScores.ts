/** Real Scores of any style, key, tempo and singer, for property tests of what reads them. */
import fc from 'fast-check';
import { SAMPLE_WORDS } from './sampleWords';
import { CHORUS, composeScore } from './scores';
import { requestsOf } from './wholeSong';
import { checkProposal } from '../src/music/composer/check';
import { compose } from '../src/music/composer/compose';
import { naturalLength } from '../src/music/composer/length';
import { runAtOnce } from '../src/music/composer/runAtOnce';
import { loadPronouncer } from '../src/music/lyrics/pronouncer';

const ENGLISH =
  'I the strengths, river beautiful “tomorrow!” well-known 1999 🎉'.split(' ');

export async function scoresIn(language) {
  const pronouncer = await loadPronouncer(language);
  const proposals = requestsOf(SAMPLE_WORDS[language] ?? ENGLISH)
    .map(request => {
      const proposal = { ...request, title: 'Anna', language };
      proposal.durationSec ??= naturalLength(proposal, pronouncer);
      return proposal;
    })
    .filter(proposal => checkProposal(proposal, pronouncer).length === 0);
  return fc
    .noShrink(proposals)
    .map(proposal => runAtOnce(compose(proposal, pronouncer, 1)));
}

export const sungNotes = score =>
  score.sections.flatMap(({ lines }) => lines.flatMap(({ notes }) => notes));

let model;

/** One verse on one chord, with a one-syllable word on each `[beat, beats, pitchMidi, word]`. */
export function scoreOfNotes(
  notes,
  { chord = 'C', bars = 2, ...changes } = {},
) {
  model ??= composeScore({ key: 'C', passages: [CHORUS], durationSec: 30 });
  const beats = bars * (changes.beatsPerBar ?? 4);
  const line = { text: '', words: [], notes: [] };
  notes.forEach(([beat, length, pitchMidi = 67, text = 'la'], wordIndex) => {
    const from = line.text.length;
    line.text += `${text} `;
    line.words.push({
      text,
      from,
      to: from + text.length,
      syllables: [{ text }],
    });
    line.notes.push({
      beat,
      beats: length,
      pitchMidi,
      wordIndex,
      syllableIndex: 0,
    });
  });
  return {
    ...model,
    sections: [{ kind: 'verse', beat: 0, beats, lines: [line], tune: [] }],
    chords: [{ beat: 0, beats, symbol: chord }],
    ...changes,
  };
}
