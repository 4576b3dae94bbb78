import type { Cues } from './cues';
import { list } from './list';

export const ITALIAN: Cues = {
  formats: [
    ['full', list(`canzone completa`)],
    ['jingle15', list(`jingle, slogan`)],
    ['lullaby', list(`ninna nanna, ninnananna, per dormire, per addormentare`)],
    ['jingle15', list(`pubblicità, uno spot, mio marchio, nostro marchio`)],
    ['shortVideo', list(`video, tiktok, reel, instagram, youtube, vlog`)],
    ['striking', list(`inno, tormentone, motto, coro da stadio, mantra`)],
    [
      'forSomeone',
      list(`buon compleanno, tanti auguri, canzone di compleanno, dedicata a`),
    ],
  ],
  moods: {
    sad: list(`triste, tristezza, cuore spezzato, solitudine, lacrime, piangere, addio, mi manchi,
      lutto`),
    playful: list(
      `divertente, buffa, spiritosa, scherzo, gatto, cucciolo, dinosauro, pirati`,
    ),
    energetic: list(
      `energica, energia, palestra, correre, gara, vittoria, festa, inno`,
    ),
    romantic: list(
      `romantica, romantico, amore, innamorato, innamorata, matrimonio, bacio, san valentino`,
    ),
    mysterious: list(
      `misteriosa, mistero, fantasma, halloween, buio, segreto, ombra, nebbia, strega`,
    ),
    nostalgic: list(
      `nostalgica, nostalgia, ricordo, ricordi, infanzia, vecchi tempi`,
    ),
    dreamy: list(`sognante, sogno, sogni, stelle, luna, nuvole, spazio`),
    calm: list(`calma, tranquilla, dolce, rilassante, pace, dormire, pioggia`),
    warm: list(`affettuosa, tenera, grazie, famiglia, casa, amicizia, natale`),
    happy: list(
      `allegra, felice, gioia, sole, estate, spiaggia, compleanno, vacanze`,
    ),
  },
  styles: {
    waltz: ['valzer'],
    march: ['marcia'],
    playground: ['filastrocca'],
  },
  negations: list(`non, niente, mai, senza`),
  dedications:
    list(`per, cara, caro, compleanno, compleanno di, matrimonio di, dedicata a, auguri, auguri a,
    grazie`),
  namings: list(`chiamata, chiamato, di nome, che si chiama`),
  relations:
    list(`madre, padre, genitori, moglie, marito, ragazza, ragazzo, fidanzata, fidanzato, figlio,
    figlia, bambino, bambina, bimbo, bimba, fratello, sorella, nipote, nipotina, nipotino,
    cugino, cugina, zio, zia, amico, amica, collega, capo, maestra, cane, gatto`),
  familiarNames: list(`mamma, papà, babbo, nonna, nonno`),
  firstNames:
    list(`alessandro, alice, andrea, anna, antonio, davide, elena, francesca, francesco, giorgia,
    giovanni, giulia, giuseppe, laura, leonardo, lorenzo, luca, marco, maria, martina,
    matteo, paolo, sara, sofia`),
  occasions: list(
    `compleanno, anniversario, matrimonio, laurea, pensione, auguri, grazie`,
  ),
  notNames:
    list(`canzone, ninna, nanna, buon, tanti, natale, pasqua, capodanno, halloween, tiktok,
    instagram, youtube`),
  everydayWords: [],
  musicWords: list('canzone'),
  leaningWords:
    list(`il, lo, la, i, gli, le, un, uno, una, mio, mia, miei, tuo, tua, nostro, nostra, e, o, ma,
    di, del, della, dei, a, al, alla, da, dal, in, nel, nella, con, su, sul, sulla, per, tra,
    senza, che, come, quando, perché, se, mi, ti, si, è`),
  commonWords:
    list(`io, tu, noi, sono, sei, siamo, ho, più, molto, tutto, sempre, oggi, voglio, amo, bene,
    vita, notte, giorno, cuore, buona`),
};
