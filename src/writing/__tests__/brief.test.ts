import fc from 'fast-check';
import { FORMATS, MOODS } from '../../music/score/proposal';
import { findStyle } from '../../music/styles/catalogue';
import { guessBrief, guessMood } from '../brief';

test.each([
  ['a lullaby for my niece', 'lullaby', ''],
  ['A Lullaby For My Niece Wanjiru', 'lullaby', 'Wanjiru'],
  ['A LULLABY FOR MY LITTLE NIECE', 'lullaby', ''],
  ['lullaby for mia', 'lullaby', 'Mia'],
  ['Zoë’s 30th birthday', 'forSomeone', 'Zoë'],
  ['Today is Kofi’s birthday', 'forSomeone', 'Kofi'],
  ['It’s Kofi’s birthday', 'forSomeone', 'Kofi'],
  ['happy birthday tom', 'forSomeone', 'Tom'],
  ['Anna birthday', 'forSomeone', 'Anna'],
  ['a wedding song for Ines and Tariq', 'forSomeone', 'Ines and Tariq'],
  ['something for my dog called biscuit', 'forSomeone', 'Biscuit'],
  ['a song for my mum', 'forSomeone', 'Mum'],
  [
    'a jingle for Joe’s Pizza, “a slice of home”',
    'jingle15',
    'Joe’s Pizza, a slice of home',
  ],
  ['happy 40th to my brother Dave!!', 'forSomeone', 'Dave'],
  ['happy bday priyanka 🎂', 'forSomeone', 'Priyanka'],
  ['HAPPY BIRTHDAY KOFI', 'forSomeone', 'Kofi'],
  ['a happy birthday rap', 'forSomeone', ''],
  ['happy birthday to you', 'forSomeone', ''],
  ['Kofi turns 40 tomorrow', 'forSomeone', 'Kofi'],
  ['congrats on the new job Lee!', 'forSomeone', 'Lee'],
  ['congrats on the new job', 'full', ''],
  ['for my 2 year old son Finn', 'forSomeone', 'Finn'],
  ['a song for mum and dad', 'forSomeone', 'Mum and Dad'],
  ['happy 4th of July', 'full', ''],
  ['waiting for Godot', 'full', ''],
  ["jingle for joe's pizza", 'jingle15', "Joe's Pizza"],
  ["JINGLE FOR JOE'S PIZZA", 'jingle15', "Joe's Pizza"],
  ['I love you Sarah', 'forSomeone', 'Sarah'],
  ['get well soon nan', 'forSomeone', 'Nan'],
  ['happy anniversary mum and dad', 'forSomeone', 'Mum and Dad'],
  ['farewell to our boss Karen', 'forSomeone', 'Karen'],
  ['put my daughter to sleep', 'lullaby', ''],
  ['paper clip blues', 'full', ''],
  ['an advert for my bakery', 'jingle15', ''],
  ['music for a TikTok of my cat', 'shortVideo', ''],
  ['an anthem that goes "we were here"', 'striking', 'we were here'],
  ['a song for Christmas', 'full', ''],
  ['a song about Paris', 'full', ''],
  ['waiting for the bus with my brother', 'full', ''],
  ['', 'full', ''],
])('“%s” is a %s with the answer “%s”', (sentence, format, answer) => {
  expect(guessBrief(sentence)).toMatchObject({ sentence, format, answer });
});

test.each([
  ['a sad rock song about trains', 'sad', 'rock'],
  ['some funny hip hop about socks', 'playful', 'trap'],
  ['our old house on the rock', 'happy', 'pop'],
  ['rip grandpa', 'sad', 'piano-ballad'],
  ['a reggae lullaby', 'calm', 'reggae'],
  ['a lullaby, not too sad', 'calm', 'music-box'],
])('“%s” is %s %s', (sentence, mood, styleId) => {
  expect(guessBrief(sentence)).toMatchObject({ mood, styleId });
});

test('the mood with the most cues wins, and there may be none', () => {
  expect(guessMood('rain, then stars and a moon among the clouds')).toBe(
    'dreamy',
  );
  expect(guessMood('a wheelbarrow')).toBeUndefined();
});

test('choices are kept and steer the guess', () => {
  expect(
    guessBrief('for Mia', { format: 'lullaby', mood: undefined }),
  ).toMatchObject({
    answer: 'Mia',
    mood: 'calm',
    styleId: 'music-box',
  });
});

test('any text gives a usable brief', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), sentence => {
      const { format, mood, styleId } = guessBrief(sentence);
      expect(FORMATS).toContain(format);
      expect(MOODS).toContain(mood);
      expect(findStyle(styleId)).toBeDefined();
    }),
    { seed: 1 },
  );
});
