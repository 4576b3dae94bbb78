import fc from 'fast-check';
import { CHORUS, composeScore } from '../../../../test/scores';
import { songOf } from '../../versions/songOf';
import { playSolo } from '../playedSections';
import { runAtOnce } from '../runAtOnce';

test('every note of a slow, swung solo has a positive duration', () => {
  const score = composeScore({
    styleId: 'doo-wop',
    tempo: 75,
    passages: [CHORUS],
  });
  const part = { kind: 'bridge', plays: 'solo', bars: 2 };
  fc.assert(
    fc.property(fc.nat(), seed => {
      const { tune } = runAtOnce(playSolo(songOf(score, seed), part, 0));
      expect(tune.filter(({ beats }) => beats <= 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
