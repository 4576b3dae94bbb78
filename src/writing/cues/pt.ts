import type { Cues } from './cues';
import { list } from './list';

export const PORTUGUESE: Cues = {
  formats: [
    ['full', list(`música completa, canção completa`)],
    ['jingle15', list(`jingle, slogan, vinheta`)],
    [
      'lullaby',
      list(`de ninar, de embalar, acalanto, para dormir, pra dormir`),
    ],
    [
      'jingle15',
      list(`anúncio, propaganda, comercial para, minha marca, nossa marca`),
    ],
    ['shortVideo', list(`vídeo, tiktok, reel, instagram, youtube, vlog`)],
    ['striking', list(`hino, lema, grito de guerra, música chiclete, mantra`)],
    [
      'forSomeone',
      list(`feliz aniversário, parabéns, de aniversário, dedicada a`),
    ],
  ],
  moods: {
    sad: list(`triste, tristeza, coração partido, término, solidão, lágrima, chorar, adeus, despedida,
      luto`),
    playful: list(
      `divertida, engraçada, engraçado, piada, gato, filhote, dinossauro, pirata`,
    ),
    energetic: list(
      `animada, energia, academia, treino, corrida, vitória, festa, hino`,
    ),
    romantic: list(
      `romântica, romântico, amor, apaixonado, apaixonada, casamento, beijo, namorados`,
    ),
    mysterious: list(
      `misteriosa, mistério, fantasma, halloween, escuro, segredo, sombra, bruxa`,
    ),
    nostalgic: list(
      `nostálgica, nostalgia, saudade, lembrança, infância, velhos tempos`,
    ),
    dreamy: list(`sonhadora, sonho, estrela, lua, nuvem, nuvens, espaço`),
    calm: list(`calma, tranquila, suave, relaxante, paz, dormir, chuva`),
    warm: list(
      `carinhosa, carinho, obrigado, obrigada, família, lar, amizade, natal`,
    ),
    happy: list(
      `alegre, feliz, alegria, sol, verão, praia, aniversário, férias`,
    ),
  },
  styles: {
    waltz: ['valsa'],
    march: ['marchinha'],
    playground: ['música infantil', 'cantiga de roda'],
    country: ['sertanejo'],
  },
  negations: list(`não, nada, nunca, sem, nem`),
  dedications:
    list(`para, para a, para o, pra, pro, querida, querido, aniversário, aniversário da,
    aniversário do, aniversário de, dedicada a, parabéns, obrigado, obrigada`),
  namings: list(`chamada, chamado, que se chama`),
  relations:
    list(`mãe, pai, pais, esposa, marido, mulher, namorada, namorado, filho, filha, bebê, bebé,
    menino, menina, irmão, irmã, sobrinho, sobrinha, primo, prima, tio, tia, avó, avô, neto,
    neta, amigo, amiga, colega, chefe, professor, professora, cachorro, cão, gato, gata`),
  familiarNames: list(`mamãe, papai, vovó, vovô, titia, titio`),
  firstNames:
    list(`alice, ana, antônio, arthur, beatriz, bruno, camila, carlos, davi, francisco, gabriel,
    helena, joão, josé, júlia, laura, lucas, luiza, maria, mariana, miguel, paulo, pedro,
    rafael, sofia, tiago`),
  occasions: list(
    `aniversário, casamento, formatura, aposentadoria, parabéns, obrigado, obrigada`,
  ),
  notNames:
    list(`canção, música, feliz, você, natal, páscoa, carnaval, halloween, tiktok, instagram,
    youtube`),
  everydayWords: [],
  musicWords: list('canção, música'),
  leaningWords:
    list(`o, a, os, as, um, uma, meu, minha, meus, teu, tua, seu, sua, nosso, nossa, e, ou, mas,
    de, do, da, dos, das, em, no, na, ao, à, com, por, pelo, pela, para, pra, sem, sobre,
    até, que, como, quando, porque, se, me, te, é`),
  commonWords:
    list(`eu, ele, ela, nós, sou, está, estou, tem, muito, mais, tudo, sempre, hoje, quero, amo,
    vamos, vida, noite, dia, coração, bom, boa`),
};
