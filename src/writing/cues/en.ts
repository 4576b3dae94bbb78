import type { Cues } from './cues';
import { list } from './list';

export const ENGLISH: Cues = {
  formats: [
    ['full', list('full song, full length, jingle bells')],
    ['jingle15', list('jingle, slogan, tagline')],
    [
      'lullaby',
      list(`lullaby, lullabies, lullabye, cradle song, bedtime song, sleep song,
      baby to sleep, son to sleep, daughter to sleep, kids to sleep, fall asleep to`),
    ],
    [
      'jingle15',
      list(
        'advert, advertisement, ad for, radio ad, commercial for, promo for, our brand, my brand',
      ),
    ],
    [
      'shortVideo',
      list(`short video, my video, our video, video of, video about, for a video,
      tiktok, tik tok, for a reel, for my reel, for our reel, reels, instagram, youtube, vlog,
      video clip, clip of, for a clip, for my clip`),
    ],
    [
      'striking',
      list(
        'striking, anthem, earworm, chant, catchphrase, motto, mantra, battle cry',
      ),
    ],
    [
      'forSomeone',
      list('happy birthday, birthday song, dedicated to, song for someone'),
    ],
  ],
  moods: {
    sad: list(`sad, heartbreak, heartbroken, broken heart, breakup, break up, broke up, lonely,
      grief, tears, crying, goodbye, farewell, funeral, died, passed away, rest in peace, rip, miss you, missing, melancholy`),
    playful: list(
      'playful, funny, silly, goofy, cheeky, joke, quirky, fun, cat, kitten, puppy, dinosaur, pirate',
    ),
    energetic: list(
      'energetic, workout, gym, running, race, hype, victory, epic, angry, party, anthem, road trip',
    ),
    romantic: list(
      'romantic, romance, love song, love you, in love, wedding, valentine, anniversary, kiss, crush, marry, first date',
    ),
    mysterious: list(
      'mysterious, mystery, spooky, haunted, ghost, halloween, dark, eerie, secret, shadow, fog, witch',
    ),
    nostalgic: list(
      'nostalgic, nostalgia, remember, memory, memories, childhood, old days, hometown, growing up, years ago, homesick',
    ),
    dreamy: list(
      'dreamy, dream, star, moon, moonlight, cloud, floating, galaxy, space',
    ),
    calm: list(
      'calm, peaceful, quiet, gentle, relaxing, soothing, chill, lazy, sleep, sleepy, rain, rainy',
    ),
    warm: list(
      'warm, cosy, cozy, heartfelt, tender, thank, grateful, family, home, friendship, christmas',
    ),
    happy: list(
      'happy, cheerful, joy, joyful, upbeat, bright, sunny, sunshine, summer, beach, birthday, celebrate, holiday',
    ),
  },
  negations: list('not, no, nothing, never, without'),
  dedications: list(
    'for, dear, birthday, birthday to, dedicated to, song to, thank you, thanks, congratulations, goodnight, congrats, anniversary, get well soon, welcome home, farewell to, love you, marry me',
  ),
  namings: list('named, called'),
  relations:
    list(`mother, father, parents, wife, husband, partner, girlfriend, boyfriend, fiancé, fiancée,
    son, daughter, baby, child, kids, boy, girl, brother, sister, niece, nephew, cousin, aunt, uncle,
    grandmother, grandfather, grandson, granddaughter, godson, goddaughter, friend, friends, bestie, roommate,
    colleague, coworker, boss, teacher, coach, neighbour, neighbor, dog, cat`),
  familiarNames: list(
    'mum, mom, mummy, mommy, mama, dad, daddy, papa, grandma, granny, gran, nan, nana, grandpa, grandad, auntie',
  ),
  firstNames:
    list(`aaron, adam, ahmed, aisha, alex, ali, alice, amelia, amy, ana, andrew, anna, anne, ava,
    ben, carlos, charlie, charlotte, chloe, chris, claire, dan, daniel, dave, david, elena, ella,
    ellie, emily, emma, eric, ethan, eva, fatima, freya, george, hannah, harry, henry, isabella,
    isla, jacob, jake, james, jane, jason, jen, jenny, jess, jessica, jim, joe, john, jose, josh,
    juan, julia, kate, katie, kevin, laura, leo, liam, linda, lisa, liz, lucas, lucy, luis, luke,
    luna, maria, mary, matt, maya, megan, mia, michael, mike, mohammed, nina, noah, nora, oliver,
    olivia, omar, oscar, paul, pete, peter, priya, rachel, raj, rebecca, richard, robert, ryan,
    sam, sara, sarah, sofia, sophia, sophie, steve, susan, theo, thomas, tim, tom, william, zoe,
    alfie, archie, arlo, arthur, beth, elijah, evie, finn, greg, helen, isaac, josie, karen, lauren,
    layla, logan, mila, molly, nathan, owen, phoebe, samantha, simon, tyler, zach, zara`),
  occasions: list(
    'birthday, anniversary, wedding, graduation, retirement, valentine, congratulations, congrats, thank you, get well, good luck, farewell',
  ),
  notNames: list(`i, it, he, she, we, that, let, today, tomorrow,
    me, you, us, him, them, someone, everyone, happy, song, jingle, lullaby, birthday,
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mondays, fridays, sundays,
    january, february, march, july, september, october, november, december, spring, summer, autumn, winter,
    christmas, easter, halloween, thanksgiving, diwali, eid, hanukkah, valentine, new year, mother, father,
    tiktok, instagram, youtube`),
  everydayWords:
    list(`house, rock, trap, pop, folk, country, island, baby, sleep, nursery, club, band,
    beat, radio, chart, lounge, slow, loud, dance, latin, strings, soul, metal, swing, garage, march,
    blues, funk, punk, disco, gospel, salsa, drill, trance, ambient, calypso, piano, guitar, dub,
    electronic, 808, fifties, sixties, seventies, eighties, 50s, 60s, 70s, 80s, 1950s, 1980s, oldies,
    hardcore, thrash, boogie, jive, jig, shanty, pirate, sailor, cowboy, western, nashville,
    broadway, funky, groovy, soulful, worship, spiritual, praise, church, old school, freestyle,
    grime, rave, new wave, new age, jungle, two-step, two-tone, meditation, atmospheric, ethereal,
    tropical, carnival, afro, anime, epic, trailer, soundtrack, orchestra, ballroom, fairy tale,
    fanfare, military, parade, kids, children, toddler, preschool, cartoon, sing-along, celtic,
    irish, scottish, appalachian, brazilian, cuban, colombian, mexican, argentine, jamaican,
    caribbean, african, west african, south african, nigerian, ghanaian, congolese, korean,
    japanese, chinese, indian, desi, viennese`),
  musicWords: list(
    `song, track, tune, music, style, beat, vibe, number, ballad, anthem, jingle, lullaby, roll`,
  ),
  leaningWords:
    list(`a, an, the, my, your, his, her, our, their, its, and, or, but, so, of, in, on, at, to,
    for, from, with, by, about, as, like, into, under, over, through, who, that, which, when, where,
    while, because, if, i, we, is, are`),
  commonWords:
    list(`this, these, they, be, been, am, was, were, have, has, had, do, don, did, will, can,
    all, what, how, why, there, here, up, down, out, just, now, go, come, get, got, make, write, sing,
    want, know, love, good, little, old, new, day, night, time, life, man, oh`),
};
