import fc from 'fast-check';
import { composeScore } from '../../../../test/scores';
import { expectWholeSong, proposals } from '../../../../test/wholeSong';
import { english } from '../../lyrics/english/english';
import { checkProposal } from '../check';

test('whatever passes the check is sung whole, in range and in its length', () => {
  let composed = 0;
  fc.assert(
    fc.property(proposals, fc.nat(), (asked, seed) => {
      const [fault] = checkProposal(asked, english);
      fc.pre(!fault || fault.problem.key === 'music.needsMoreTime');
      const proposal = {
        ...asked,
        durationSec: fault?.problem.values.needed ?? asked.durationSec,
      };
      expectWholeSong(proposal, composeScore(proposal, seed));
      composed++;
    }),
    { seed: 21, numRuns: 60 },
  );
  expect(composed).toBe(60);
});
