/** Seeded fuzzing of the TypeScript parsers: any input gives a result or a Problem, and never another exception. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { anyMutatedJson, anyText } from '../../test/anyText';
import { CHORUS, composeScore } from '../../test/scores';
import { emptyDraft, readSeconds, readTempo } from '../create/draft';
import { loadDraft, replaceDraft, useDraft } from '../create/draftStore';
import { withText } from '../create/lyrics/stanzas';
import { findErrors, proposalOf } from '../create/order';
import { writeAbc } from '../exports/abc';
import { writeLrc } from '../exports/lrc';
import { readSongJson } from '../exports/readSongJson';
import { arrange } from '../music/arranger/arrange';
import { runAtOnce } from '../music/composer/runAtOnce';
import { splitPoem } from '../music/lyrics/passages';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import { keyName, parseKey } from '../music/score/key';
import {
  FORMATS,
  LANGUAGES,
  MOODS,
  SECTION_KINDS,
} from '../music/score/proposal';
import { createVocalClips } from '../music/singer/perform';
import { findStyle } from '../music/styles/catalogue';
import { Problem } from '../problem';
import { readLink, WAYS } from '../surfaces/link';
import { guessBrief } from '../writing/brief';
import { cleanLines } from '../writing/clean';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../test/asyncStorage').createAsyncStorage(),
);

/** Fails on any exception from `check` except a Problem. */
function fuzz(arbitrary, runCount, check) {
  const property = fc.asyncProperty(arbitrary, async input => {
    try {
      await check(input);
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
    }
  });
  return fc.assert(property, { seed: 1, numRuns: runCount });
}

test('pasted lyrics give passages of known kinds, made of single lines', () =>
  fuzz(anyText, 1000, text => {
    for (const { kind, lines } of splitPoem(text)) {
      expect(SECTION_KINDS).toContain(kind);
      lines.forEach(line => expect(line).toMatch(/^.+$/));
    }
  }));

test.each(LANGUAGES)(
  'the %s pronouncer gives each word a vowel',
  async code => {
    const pronouncer = await loadPronouncer(code);
    await fuzz(anyText, 500, text => {
      for (const { syllables } of pronouncer.words(text)) {
        expect(syllables[0].vowel).toMatch(/./);
      }
    });
  },
);

test('a sentence gives a brief with valid choices', () =>
  fuzz(anyText, 300, text => {
    const { format, mood, language, styleId } = guessBrief(text);
    expect(FORMATS).toContain(format);
    expect(MOODS).toContain(mood);
    expect(LANGUAGES).toContain(language);
    expect(findStyle(styleId)).toBeDefined();
  }));

test('a language model’s answer gives only non-blank lines', () =>
  fuzz(anyText, 1000, text => {
    cleanLines(text).forEach(line => expect(line).toMatch(/^\S.*$/));
  }));

test('a deep link opens a known capture mode or nothing', () =>
  fuzz(anyText, 1000, text => {
    expect([...WAYS, undefined]).toContain(readLink(`linnet://create${text}`));
  }));

test('a typed key is rejected or survives a round trip', () =>
  fuzz(
    fc.stringMatching(/^[a-hA-H][#b♯♭ ]{0,2}(m|M|maj|minor|x)?$/),
    500,
    text => {
      const key = parseKey(text);
      expect(key && parseKey(keyName(key))).toEqual(key);
    },
  ));

test.each([readSeconds, readTempo])('%p gives a whole number or none', read =>
  fuzz(anyText, 1000, text => {
    expect(Number.isInteger(read(text) || 0)).toBe(true);
  }),
);

test('whatever is typed into a draft gives a proposal or worded errors', () => {
  const typed = fc.record(
    { title: anyText, key: anyText, tempo: anyText, durationSec: anyText },
    { requiredKeys: [] },
  );
  return fuzz(fc.record({ text: anyText, typed }), 200, async input => {
    const draft = {
      ...withText(emptyDraft(1), input.text),
      typed: input.typed,
    };
    const errors = await findErrors(await proposalOf(draft, 'paste'));
    expect(Object.values(errors).join()).not.toMatch(/NaN|undefined/);
  });
});

describe('a stored draft', () => {
  async function restartWith(storedJson) {
    replaceDraft(emptyDraft(2));
    await AsyncStorage.setItem('draft', storedJson);
    await loadDraft();
    return useDraft.getState();
  }

  async function storeDraft(draft) {
    replaceDraft(draft);
    return AsyncStorage.getItem('draft');
  }

  test('survives a restart with any text', () =>
    fuzz(anyText, 200, async text => {
      const draft = withText(emptyDraft(1), text);
      expect(await restartWith(await storeDraft(draft))).toEqual(draft);
    }));

  test('that is truncated gives an empty draft', async () => {
    const json = await storeDraft(withText(emptyDraft(1), 'One\nTwo'));
    await fuzz(fc.nat(json.length - 1), 100, async length => {
      expect(await restartWith(json.slice(0, length))).toEqual(emptyDraft(2));
    });
  });
});

describe('a mutated song.json that is accepted', () => {
  const mutations = anyMutatedJson({
    score: composeScore({
      passages: [{ ...CHORUS, lines: CHORUS.lines.slice(0, 1) }],
      durationSec: 15,
    }),
    quality: 'light',
    gains: { vocalsDb: 3, bandDb: -1 },
    about: 'a lantern',
  });

  test.each([
    ['sung', score => runAtOnce(createVocalClips(score, 'light'))],
    ['arranged', score => runAtOnce(arrange(score, 'light'))],
    ['written as ABC', score => runAtOnce(writeAbc(score))],
    ['written as LRC', writeLrc],
  ])('can be %s', (_, convertScore) =>
    fuzz(mutations, 300, ({ getJson }) => {
      const { score } = readSongJson(getJson(), 'song.json');
      expect(convertScore(score)).toBeTruthy();
    }),
  );
});
