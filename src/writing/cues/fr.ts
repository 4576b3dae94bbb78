import type { Cues } from './cues';
import { list } from './list';

export const FRENCH: Cues = {
  formats: [
    ['full', list(`chanson complète`)],
    ['jingle15', list(`jingle, slogan`)],
    ['lullaby', list(`berceuse, pour dormir, pour endormir, pour s endormir`)],
    ['jingle15', list(`publicité, une pub, ma marque, notre marque`)],
    ['shortVideo', list(`vidéo, tiktok, reels, instagram, youtube, vlog`)],
    ['striking', list(`hymne, devise, cri de guerre, mantra`)],
    [
      'forSomeone',
      list(
        `joyeux anniversaire, bon anniversaire, chanson d anniversaire, dédiée à`,
      ),
    ],
  ],
  moods: {
    sad: list(`triste, tristesse, chagrin, rupture, solitude, larme, pleurer, adieu, tu me manques,
      deuil`),
    playful: list(
      `drôle, amusante, rigolote, blague, chat, chaton, chiot, dinosaure, pirate`,
    ),
    energetic: list(
      `énergique, énergie, sport, courir, course, victoire, fête, hymne`,
    ),
    romantic: list(
      `romantique, amour, amoureux, amoureuse, mariage, baiser, saint valentin`,
    ),
    mysterious: list(
      `mystérieuse, mystère, fantôme, halloween, sombre, secret, ombre, sorcière`,
    ),
    nostalgic: list(
      `nostalgique, nostalgie, souvenir, enfance, autrefois, bon vieux temps`,
    ),
    dreamy: list(`rêveuse, rêve, étoile, lune, nuage, espace`),
    calm: list(`calme, douce, paisible, tranquille, apaisante, dormir, pluie`),
    warm: list(
      `chaleureuse, tendre, tendresse, merci, famille, maison, amitié, noël`,
    ),
    happy: list(
      `joyeuse, joyeux, gaie, joie, bonheur, soleil, plage, anniversaire, vacances`,
    ),
  },
  styles: {
    waltz: ['valse'],
    march: ['marche militaire'],
    playground: ['comptine'],
  },
  negations: list(`pas, non, jamais, sans, rien`),
  dedications:
    list(`pour, cher, chère, anniversaire, anniversaire de, anniversaire d, anniversaire à,
    mariage de, dédiée à, merci, bravo`),
  namings: list(`appelée, appelé, nommée, nommé, qui s appelle`),
  relations:
    list(`mère, père, parents, femme, mari, copine, copain, fils, fille, bébé, enfant, enfants,
    frère, sœur, soeur, nièce, neveu, cousin, cousine, tante, oncle, ami, amie, collègue,
    patron, prof, maîtresse, voisin, voisine, chien, chienne, chat`),
  familiarNames: list(
    `maman, papa, mamie, papi, papy, mémé, pépé, tata, tonton`,
  ),
  firstNames:
    list(`alice, antoine, camille, chloé, emma, gabriel, hugo, inès, jean, jeanne, jules, julie,
    julien, léa, léo, louis, louise, lucas, lucie, manon, marie, nicolas, paul, sophie, théo,
    thomas, zoé`),
  occasions: list(
    `anniversaire, mariage, diplôme, retraite, félicitations, merci`,
  ),
  notNames: list(
    `chanson, berceuse, joyeux, noël, pâques, halloween, tiktok, instagram, youtube`,
  ),
  everydayWords: [],
  musicWords: list('chanson, berceuse'),
  leaningWords:
    list(`le, la, les, un, une, des, du, mon, ma, mes, ton, ta, tes, son, sa, ses, notre, nos, ce,
    cette, et, ou, mais, de, à, au, aux, en, dans, sur, sous, avec, pour, par, sans, chez,
    que, qui, quand, comme, si, je, tu, il, ne, est`),
  commonWords:
    list(`elle, nous, vous, moi, toi, suis, sont, très, tout, toujours, veux, aime, vie, nuit,
    jour, cœur, bonjour, bonne`),
};
