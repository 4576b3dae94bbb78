import { notesOf, partsIn, play } from '../../../../test/arrangements';
import { sketchScore } from '../../../../test/sketches';
import { STYLES } from '../../styles/catalogue';

const MAX_JACCARD_INDEX = 0.5;
/** Distinguishes sixteenths from triplets and swung eighths. */
const TICKS_PER_BEAT = 12;

function computeJaccardIndex(first, second) {
  const sharedCount = [...first].filter(item => second.has(item)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

/** `featureSets` holds one set per style, in the order of STYLES. */
function findSimilarPairs(featureSets) {
  return STYLES.flatMap((first, firstIndex) =>
    STYLES.filter(
      (_, secondIndex) =>
        secondIndex > firstIndex &&
        computeJaccardIndex(featureSets[firstIndex], featureSets[secondIndex]) >
          MAX_JACCARD_INDEX,
    ).map(second => `${first.id} and ${second.id}`),
  );
}

function getInstruments({ band }) {
  return new Set(
    band.core.map(({ sound }) => JSON.stringify(sound.instrument)),
  );
}

/** Onsets are in ticks, so tempo has no effect. Each drum is a lane of its own; keys and guitars share one. */
async function getOnsets(style) {
  const score = sketchScore(style, {
    tempo: style.tempo.min,
    form: ['verse', 'chorus'],
  });
  const arrangement = await play(score, 'light');
  const listOnsets = (roles, getLane) =>
    notesOf({ parts: partsIn(score, arrangement, ...roles) }).map(
      note =>
        `${getLane(note)}/${Math.round((TICKS_PER_BEAT * note.startSec * score.tempo) / 60)}`,
    );
  return new Set([
    ...listOnsets(['drums'], note => note.pitchMidi),
    ...listOnsets(['bass'], () => 'bass'),
    ...listOnsets(['keys', 'guitar'], () => 'chords'),
  ]);
}

test('no two styles share more than half of their instruments', () => {
  expect(findSimilarPairs(STYLES.map(getInstruments))).toEqual([]);
});

test('no two styles share more than half of their onsets', async () => {
  expect(findSimilarPairs(await Promise.all(STYLES.map(getOnsets)))).toEqual(
    [],
  );
});
