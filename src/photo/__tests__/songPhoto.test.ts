import fc from 'fast-check';
import { deriveBrief, emptyDraft } from '../../create/draft';
import {
  modeOf,
  stanzasOf,
  withPhoto,
  withStanzas,
  withText,
} from '../../create/lyrics/stanzas';
import { draftFromOrder, orderOf } from '../../create/order';
import { MAX_ZOOM, moved } from '../screens/crop';
import { centreSquare } from '../cover';
import { offerOf, retyped } from '../songPhoto';

const PICTURE = { path: 'a.jpg', width: 1200, height: 900 };
const AROUND_DOG = { x: 300, y: 0, width: 900, height: 900 };
const DOG = {
  picture: PICTURE,
  proposes: true,
  scene: { subjects: ['a dog on a beach'], mood: 'playful', cover: AROUND_DOG },
  page: { lines: [] },
  edits: {},
};
const VERSE =
  'Come home\nto me\n\nThe lamp is lit\nupon the hill\n\nCome home\nto me';
const POEM = {
  ...DOG,
  scene: { ...DOG.scene, subjects: ['a page'] },
  page: {
    title: 'Harbour',
    language: 'en',
    lines: VERSE.split('\n\n').flatMap((words, stanza) =>
      words.split('\n').map(text => ({
        text,
        stanza,
        kept: true,
        doubtful: [],
        outlines: [],
      })),
    ),
  },
};
const from = (photo, text = '') =>
  withPhoto(withText(emptyDraft(7), text), photo);

test('a choice outranks the sentence, and the sentence outranks the photo', () => {
  expect(deriveBrief(from(DOG, 'Biscuit'))).toMatchObject({
    sentence: 'Biscuit',
    subject: 'a dog on a beach',
    mood: 'playful',
  });
  const sad = from(DOG, 'a sad goodbye');
  expect(deriveBrief(sad).mood).toBe('sad');
  expect(deriveBrief({ ...sad, chosen: { mood: 'calm' } }).mood).toBe('calm');
});

test('with no language model, neither cover nor mood is proposed, and verse is still sung', () => {
  expect(offerOf({ ...POEM, proposes: false })).toMatchObject({
    cover: centreSquare(PICTURE),
    mood: undefined,
    lyrics: VERSE,
  });
});

test('a photographed poem is ordered unchanged, and comes back whole from a cancelled job', async () => {
  const draft = withPhoto({ ...emptyDraft(7), mode: 'propose' }, POEM);
  const order = await orderOf(draft, modeOf(draft, true));
  expect(order).toMatchObject({
    proposal: {
      title: 'Harbour',
      passages: [{ kind: 'chorus' }, { kind: 'verse' }, { kind: 'chorus' }],
    },
    source: { kind: 'photo', ocrText: VERSE },
    coverSquare: AROUND_DOG,
  });
  const back = await draftFromOrder(order, order.photo);
  expect([modeOf(back, true), back.typed]).toEqual(['photo', {}]);
  expect(await orderOf(back, 'photo')).toEqual(order);
});

test('edited lyrics outlive a new crop, and go with their photo', () => {
  const mine = [{ kind: 'verse', text: 'My own line' }];
  const draft = withStanzas(from(POEM), 'photo', mine);
  const cropped = withPhoto(draft, { ...POEM, edits: { cover: AROUND_DOG } });
  const retaken = withPhoto(draft, {
    ...POEM,
    picture: { ...PICTURE, path: 'b.jpg' },
  });
  expect(stanzasOf(cropped, 'photo')).toEqual(mine);
  expect(stanzasOf(retaken, 'photo')).toHaveLength(3);
});

test.each([
  ['The lamp is Iit', ['Iit']],
  ['Tbe old lamp is Iit', ['Tbe', 'Iit']],
  ['Tbe lamp is Iitten', ['Tbe']],
  ['', []],
])(
  'retyped as "%s", a line keeps the doubts that still apply',
  (text, words) => {
    const line = {
      text: 'Tbe lamp is Iit',
      doubtful: [
        { start: 0, end: 3 },
        { start: 12, end: 15 },
      ],
    };
    expect(
      retyped(line, text).doubtful.map(({ start, end }) =>
        text.slice(start, end),
      ),
    ).toEqual(words);
  },
);

test('no run of moves takes the cover out of the picture', () => {
  const side = fc.integer({ min: 16, max: 8000 });
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const move = fc.record({
    across: between(-3, 3),
    down: between(-3, 3),
    zoom: between(0.1, 10),
  });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.array(move),
      (size, moves) => {
        const widest = centreSquare(size);
        const { x, y, width, height } = moves.reduce(
          (square, next) => moved(square, next, size),
          widest,
        );
        expect(height).toBe(width);
        expect(width).toBeGreaterThanOrEqual(widest.width / MAX_ZOOM);
        expect(
          Math.min(x, y, size.width - width - x, size.height - height - y),
        ).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 4 },
  );
});
