/** Lyrics as people paste or save them must give the same song as clean ones. */
import { emptyDraft } from '../create/draft';
import { withText } from '../create/lyrics/stanzas';
import { orderOf } from '../create/order';
import { writeScore } from '../generation/makeSong';
import { runAtOnce } from '../music/composer/runAtOnce';
import { createVocalClips } from '../music/singer/perform';

const CHORUS = `Carry the lantern over the water
Don't let it fall before we're there
Carry the lantern over the water
Leave it burning on the stair`;
const VERSES = [
  `The ferry leaves at half past seven
The café shutters rattle down
A gull is standing on the railing
And watching everyone in town
A crate of apples on the gangway
A woman in a yellow gown`,
  // The only mood word lies just inside the part of the lyrics that the mood is guessed from.
  `The ticket man has lost his whistle
The engine mutters to the tide
I count the windows on the island
The channel here is very wide
I never knew that it could be
So lonely on the other side`,
];
const STANZAS = [VERSES[0], CHORUS, VERSES[1], CHORUS];
const CLEAN = STANZAS.join('\n\n');

const addHeadings = headings =>
  STANZAS.map((stanza, index) => `${headings[index]}\n${stanza}`).join('\n\n');
const replaceLastChorus = chorus =>
  [...STANZAS.slice(0, 3), chorus].join('\n\n');

/** Everything that determines the audio: the score without its spellings, and the vocal clips. */
async function describeAudio(lyrics) {
  const draft = withText(emptyDraft(1), lyrics);
  const score = await writeScore(await orderOf(draft, 'paste'));
  return {
    ...score,
    sections: score.sections.map(section => ({
      ...section,
      lines: section.lines.map(line => line.notes),
    })),
    vocals: runAtOnce(createVocalClips(score, 'light')),
  };
}

let expectedAudio;

beforeAll(async () => {
  expectedAudio = await describeAudio(CLEAN);
});

test('the clean lyrics set the mood', () => {
  expect(expectedAudio.mood).toBe('sad');
});

test.each([
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['trailing spaces', CLEAN.replaceAll('\n', '   \n')],
  ['indentation', CLEAN.replace(/^/gm, '\t    ')],
  ['double spaces', CLEAN.replaceAll(' ', '  ')],
  ['non-breaking spaces', CLEAN.replaceAll(' ', '\u00A0')],
  ['zero-width spaces', CLEAN.replaceAll('\n', '\u200B\n')],
  ['soft hyphens', CLEAN.replace('lonely', 'lone\u00ADly')],
  ['extra blank lines', `\n\n${CLEAN.replaceAll('\n\n', '\n\n\n\n')}\n\n`],
  ['double spacing', CLEAN.replaceAll('\n', '\n\n')],
  ['curly apostrophes', CLEAN.replaceAll("'", '’')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    'bracketed headings',
    addHeadings(['[Verse 1]', '[Chorus]', '[Verse 2]', '[Chorus]']),
  ],
  [
    'headings with colons',
    addHeadings(['Verse 1:', 'Chorus:', 'Verse 2:', 'Chorus:']),
  ],
  ['a chorus repeated in capitals', replaceLastChorus(CHORUS.toUpperCase())],
  [
    'a chorus repeated with other punctuation',
    replaceLastChorus(
      CHORUS.replace(/$/gm, '!').replace('lantern', 'lantern,'),
    ),
  ],
])('lyrics with %s give the same song', async (_, lyrics) => {
  expect(await describeAudio(lyrics)).toEqual(expectedAudio);
});
