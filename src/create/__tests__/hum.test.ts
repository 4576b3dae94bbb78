import { tuneOf, TWINKLE } from '../../../test/scores';
import { checkLyrics, checkSource, hasErrors } from '../checks';
import { emptyDraft } from '../draft';
import {
  awaitsProposal,
  modeOf,
  withProposal,
  withText,
} from '../lyrics/stanzas';
import { draftFromOrder, findErrors, orderOf } from '../order';

const hum = { tune: TWINKLE, path: 'draft-hum/take.wav' };
const hummed = (text = '') => withText({ ...emptyDraft(7), hum }, text);

test('a hum alone is enough for a song, and is its source', async () => {
  const draft = hummed();
  expect([modeOf(draft, true), modeOf(draft, false)]).toEqual([
    'propose',
    'steps',
  ]);
  expect(
    hasErrors({ ...checkSource(draft), ...checkLyrics(draft, 'steps') }),
  ).toBe(false);
  const { proposal, source } = await orderOf(draft, 'steps');
  expect(source).toMatchObject({ kind: 'hum', mediaPath: hum.path });
  expect(proposal.tune).toEqual(TWINKLE);
  expect(await findErrors(proposal)).toEqual({});
});

test('the sentence is broken to fit, and a cancelled job gives the same order again', async () => {
  const order = await orderOf(
    hummed('My cat is sleeping again on the warm laundry basket'),
    'steps',
  );
  expect(order.proposal.passages[0].lines).toEqual([
    'My cat is sleeping again',
    'on the warm laundry basket',
  ]);
  const draft = await draftFromOrder(order, undefined, hum);
  expect(draft.typed).toEqual({});
  expect(await orderOf(draft, 'steps')).toEqual(order);
});

test('a poem with too long a line is refused over the lyrics', async () => {
  const { proposal } = await orderOf(
    hummed(`Little bird\n${'fly '.repeat(16)}`),
    'paste',
  );
  expect((await findErrors(proposal)).passages).toMatch(
    /^Line 2.*2 words don't fit/,
  );
});

test('another tune calls for another proposal', () => {
  const draft = withProposal(
    hummed('rain'),
    { title: 'Rain', passages: [] },
    1,
  );
  const retaken = { ...draft, hum: { ...hum, tune: tuneOf('C4 D4 E4 F4') } };
  expect([draft, retaken].map(awaitsProposal)).toEqual([false, true]);
});

test('an imported song is the order’s source, and keeps its name and part', async () => {
  const stretch = { from: 0, to: 900, sung: true };
  const original = { kind: 'import', name: 'Fado', frames: 9000, stretch };
  expect(
    await orderOf({ ...hummed(), hum: { ...hum, original } }, 'steps'),
  ).toMatchObject({
    source: { kind: 'import', mediaPath: hum.path },
    original,
  });
});
