/** The machine-readable "made with AI" marker, in IPTC's vocabulary. */
import type { Score } from '../music/score/score';

const AI_SOURCE_TYPE =
  'http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia';

export function audioTags(score: Score): Record<string, string> {
  return {
    TITLE: score.title,
    BPM: String(score.tempo),
    COMMENT: 'Made with AI in Linnet',
    DIGITALSOURCETYPE: AI_SOURCE_TYPE,
  };
}
