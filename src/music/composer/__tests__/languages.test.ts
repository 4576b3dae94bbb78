import fc from 'fast-check';
import { SAMPLE_WORDS } from '../../../../test/sampleWords';
import { expectWholeSong, requestsOf } from '../../../../test/wholeSong';
import { loadPronouncer } from '../../lyrics/pronouncer';
import { checkProposal } from '../check';
import { compose } from '../compose';
import { naturalLength } from '../length';
import { runAtOnce } from '../runAtOnce';

test.each(Object.keys(SAMPLE_WORDS).map((language, seed) => [language, seed]))(
  'whatever passes the check in %s is sung whole, in range and in its length',
  async (language, seed) => {
    const pronouncer = await loadPronouncer(language);
    fc.assert(
      fc.property(requestsOf(SAMPLE_WORDS[language]), request => {
        const proposal = { ...request, title: 'Anna', language };
        proposal.durationSec ??= naturalLength(proposal, pronouncer);
        const [fault] = checkProposal(proposal, pronouncer);
        fc.pre(!fault || fault.problem.key === 'music.needsMoreTime');
        proposal.durationSec =
          fault?.problem.values.needed ?? proposal.durationSec;
        expectWholeSong(
          proposal,
          runAtOnce(compose(proposal, pronouncer, seed)),
        );
      }),
      { seed, numRuns: 6 },
    );
  },
);
