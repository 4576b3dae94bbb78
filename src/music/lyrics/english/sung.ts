/** Where singers part from the dictionary. */
import type { Phones } from './arpabet';

/** Syllables that singers drop, the likelier reading in a lyric, sung noises, and names that defeat the rules. */
const ENTRIES = `
every EH1 V R IY0, everything EH1 V R IY0 TH IH2 NG, different D IH1 F R AH0 N T,
difference D IH1 F R AH0 N S, favorite F EY1 V R IH0 T, family F AE1 M L IY0,
favourite F EY1 V R IH0 T, camera K AE1 M R AH0, interesting IH1 N T R AH0 S T IH0 NG, our AW1 R, ours AW1 R Z,
hour AW1 R, hours AW1 R Z, and AE1 N D, was W AH1 Z, the DH AH0, n AH0 N, em AH0 M,
live L IH1 V, wind W IH1 N D, tear T IH1 R, tears T IH1 R Z, read R IY1 D, lead L IY1 D,
bass B EY1 S, record R EH1 K ER0 D, perfect P ER1 F IH0 K T, cause K AH1 Z, cuz K AH1 Z,
gonna G AA1 N AH0, ya Y AH1, o'er AO1 R, e'er EH1 R, ne'er N EH1 R, thro TH R UW1,
fiery F AY1 R IY0, dr D AA1 K T ER0, st S EY1 N T, vs V ER1 S AH0 S, xmas K R IH1 S M AH0 S,
nyc EH2 N W AY2 S IY1, uk Y UW2 K EY1, ai EY2 AY1, omg OW2 EH2 M JH IY1, pm P IY2 EH1 M,
diy D IY2 AY2 W AY1, bbq B AA1 R B IH0 K Y UW2, xo EH1 K S OW2, xoxo EH1 K S OW0 EH1 K S OW0,
bday B IY1 D EY2, im AY1 M, dont D OW1 N T, pls P L IY1 Z, plz P L IY1 Z, thx TH AE1 NG K S,
mm M AH1 M, hm HH AH1 M, hmm HH AH1 M, mhm AH0 M HH AH1 M, sh SH AH1 SH, shh SH AH1 SH,
zz Z AH1 Z, brr B ER1, grr G ER1, psst P S IH1 S T, oo UW1, aa AA1, aah AA1, ahh AA1,
ohh OW1, woah W OW1, da D AA1, ba B AA1, ta T AA1, doo D UW1,
siobhan SH IH0 V AO1 N, saoirse S IH1 R SH AH0, niamh N IY1 V, aoife IY1 F AH0,
caoimhe K IY1 V AH0, eoin OW1 IH0 N, oisin AH0 SH IY1 N, tadhg T AY1 G, zoe Z OW1 IY0`;

export const SUNG_PHONES = new Map<string, Phones>(
  ENTRIES.split(',').map(entry => {
    const [word, ...phones] = entry.trim().split(' ');
    return [word, phones];
  }),
);

/** Words of one syllable that a phrase passes over. */
export const WEAK_WORDS = new Set(
  `a an the and but or nor if as than that so n cause cuz til till at by for from in of on to
  with i me my you your ya he him his she her it its we us our they them their em thy thee thou
  ye am is are was were be been has have had do does did can could shall should will would
  i'm i'll i've i'd you're you'll you've you'd he's he'll he'd she's she'll she'd it's we're
  we'll we've we'd they're they'll they've they'd that's there's when where while who some
  just like`.split(/\s+/),
);
