import { checkLength } from '../checks';
import { deriveBrief, emptyDraft, hasWords, readSeconds } from '../draft';
import {
  awaitsProposal,
  modeOf,
  poemOf,
  stanzasOf,
  withPoem,
  withProposal,
  withStanzas,
  withText,
} from '../lyrics/stanzas';
import { draftFromOrder, findErrors, orderOf, proposalOf } from '../order';

const POEM =
  'The tide is low\n  the boats lie still \n\nCome home\ncome home\n\nThe lamp is lit\nupon the hill\n\nCome home\ncome home';
const OFFER = {
  title: 'Rain',
  passages: [{ kind: 'verse', lines: ['Rain on the roof'] }],
};
const from = text => withText(emptyDraft(7), text);

test('a poem typed as the source is the lyrics, byte for byte', async () => {
  const draft = from(POEM);
  expect(modeOf(draft, true)).toBe('paste');
  const { passages } = await proposalOf(draft, 'paste');
  expect(passages.map(({ kind }) => kind)).toEqual([
    'verse',
    'chorus',
    'verse',
    'chorus',
  ]);
  expect(passages.map(({ lines }) => lines.join('\n')).join('\n\n')).toBe(POEM);
});

test('a word in a poem is not a request for a format', () => {
  expect(
    deriveBrief(from('I hear the harness jingle\nall along the lane')).format,
  ).toBe('full');
});

test('a choice outlives a change to the sentence, and a guess follows it', () => {
  const draft = withText(
    { ...from('a jingle'), chosen: { styleId: 'rock' } },
    'a lullaby',
  );
  expect(deriveBrief(draft)).toMatchObject({
    format: 'lullaby',
    styleId: 'rock',
  });
});

test('a kind that the user chose outlives edits to the poem', () => {
  const [first, ...rest] = stanzasOf(from(POEM), 'paste');
  const relabelled = withStanzas(from(POEM), 'paste', [
    { ...first, kind: 'bridge', kindChosen: true },
    ...rest,
  ]);
  const longer = withPoem(
    relabelled,
    `A new verse\nto begin\n\n${poemOf(relabelled)}`,
  );
  expect(stanzasOf(longer, 'paste')[1]).toMatchObject({
    kind: 'bridge',
    text: first.text,
  });
});

test('each mode keeps its own words', () => {
  const mine = [{ kind: 'verse', text: 'My own line' }];
  const draft = withPoem(
    withProposal(withStanzas(from('rain'), 'steps', mine), OFFER, 1),
    POEM,
  );
  expect(stanzasOf(draft, 'steps')).toEqual(mine);
  expect(stanzasOf(draft, 'propose')[0].text).toBe('Rain on the roof');
  expect(hasWords(withText(draft, ''))).toBe(true);
});

test('a changed sentence asks the model again, unless its lyrics were edited', () => {
  const proposed = withProposal(from('rain'), OFFER, 1);
  const edited = withStanzas(proposed, 'propose', [
    { kind: 'verse', text: 'Rain on my roof' },
  ]);
  expect(awaitsProposal(proposed)).toBe(false);
  expect(awaitsProposal(withText(proposed, 'snow'))).toBe(true);
  expect(awaitsProposal(withText(edited, 'snow'))).toBe(false);
});

test.each([
  {},
  { title: 'Tide', key: 'f#m', tempo: '88', durationSec: '1:40' },
])(
  'a cancelled order comes back as a draft that makes the same order: %j',
  async typed => {
    const order = await orderOf({ ...from(POEM), typed }, 'paste');
    const draft = await draftFromOrder(order);
    expect(await orderOf(draft, modeOf(draft, true))).toEqual(order);
    expect(Object.keys(draft.typed)).toEqual(Object.keys(typed));
  },
);

test('lengths are read as people type them', () => {
  expect([' 90 ', '90s', '1:30', '９０', '', 'soon'].map(readSeconds)).toEqual([
    90,
    90,
    90,
    90,
    undefined,
    NaN,
  ]);
  expect(
    checkLength({ ...from('rain'), typed: { durationSec: 'soon' } })
      .durationSec,
  ).toMatch('15 to 360');
});

test.each(['0', '300', 'fast'])(
  'a tempo of %s is refused beside its field alone',
  async tempo => {
    const proposal = await proposalOf(
      { ...from(POEM), typed: { tempo } },
      'paste',
    );
    expect(await findErrors(proposal)).toEqual({
      tempo: expect.stringContaining('40 to 220'),
    });
  },
);

test('words written by hand are sung in their own language, unless one was chosen', async () => {
  const pasted = withPoem(
    from('a song for my mother'),
    'Mi madre canta por la mañana\ncon el corazón en la ventana',
  );
  expect((await proposalOf(pasted, 'paste')).language).toBe('es');
  expect(
    (await proposalOf({ ...pasted, chosen: { language: 'en' } }, 'paste'))
      .language,
  ).toBe('en');

  const asking = from('a lullaby for my niece in Spanish');
  expect(deriveBrief(asking).language).toBe('es');
  expect((await proposalOf(asking, 'steps')).language).toBe('en');
});
