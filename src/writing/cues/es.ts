import type { Cues } from './cues';
import { list } from './list';

export const SPANISH: Cues = {
  formats: [
    ['full', list(`canción completa`)],
    ['jingle15', list(`jingle, eslogan, slogan`)],
    [
      'lullaby',
      list(`canción de cuna, una nana, nana para, arrullo, para dormir`),
    ],
    [
      'jingle15',
      list(
        `anuncio, publicidad, cuña, comercial para, mi marca, nuestra marca`,
      ),
    ],
    ['shortVideo', list(`vídeo, tiktok, reel, instagram, youtube, vlog`)],
    ['striking', list(`himno, lema, cántico, grito de guerra, mantra`)],
    ['forSomeone', list(`feliz cumpleaños, canción de cumpleaños, dedicada a`)],
  ],
  moods: {
    sad: list(`triste, tristeza, desamor, ruptura, soledad, lágrima, llorar, adiós, despedida,
      te extraño, murió`),
    playful: list(
      `divertida, divertido, graciosa, gracioso, chiste, gato, cachorro, dinosaurio, pirata`,
    ),
    energetic: list(
      `enérgica, energía, gimnasio, correr, carrera, victoria, fiesta, himno`,
    ),
    romantic: list(
      `romántica, romántico, amor, enamorado, enamorada, boda, beso, san valentín`,
    ),
    mysterious: list(
      `misteriosa, misterio, fantasma, halloween, oscura, secreto, sombra, bruja`,
    ),
    nostalgic: list(
      `nostálgica, nostalgia, recuerdo, infancia, viejos tiempos, mi pueblo`,
    ),
    dreamy: list(`soñadora, sueño, estrella, luna, nube, espacio`),
    calm: list(
      `tranquila, tranquilo, calma, suave, relajante, paz, dormir, lluvia`,
    ),
    warm: list(
      `cálida, tierna, cariño, gracias, familia, hogar, amistad, navidad`,
    ),
    happy: list(
      `alegre, feliz, alegría, sol, verano, playa, cumpleaños, vacaciones`,
    ),
  },
  styles: {
    waltz: ['vals'],
    march: ['marcha militar'],
    playground: ['canción infantil'],
  },
  negations: list(`no, nada, nunca, sin, ni`),
  dedications:
    list(`para, querida, querido, cumpleaños, cumpleaños de, cumple de, boda de, dedicada a,
    gracias, felicidades`),
  namings: list(`llamada, llamado, que se llama`),
  relations:
    list(`madre, padre, padres, esposa, esposo, marido, mujer, novia, novio, hijo, hija, bebé,
    niño, niña, hermano, hermana, sobrino, sobrina, primo, prima, tío, tía, nieto, nieta,
    amigo, amiga, jefe, jefa, profesor, profesora, maestra, vecino, vecina, perro, perra,
    gato, gata`),
  familiarNames: list(
    `mamá, mami, papá, papi, abuela, abuelo, abuelita, abuelito`,
  ),
  firstNames:
    list(`alejandro, ana, antonio, camila, carlos, carmen, daniel, david, diego, elena, javier,
    jorge, josé, juan, laura, lucía, luis, manuel, maría, marta, martín, mateo, miguel,
    pablo, paula, pedro, sara, sofía, valentina`),
  occasions: list(
    `cumpleaños, cumple, aniversario, boda, graduación, jubilación, felicidades, gracias`,
  ),
  notNames: list(
    `canción, feliz, nana, navidad, año nuevo, halloween, tiktok, instagram, youtube`,
  ),
  everydayWords: [],
  musicWords: list('canción, cancion'),
  leaningWords:
    list(`el, la, los, las, un, una, mi, mis, tu, tus, su, sus, nuestro, nuestra, y, o, pero, de,
    del, a, al, en, con, por, para, sin, sobre, entre, hasta, desde, que, como, cuando,
    donde, porque, si, me, te, se, es`),
  commonWords:
    list(`yo, tú, él, ella, está, estoy, soy, eres, hay, muy, más, todo, hoy, quiero, tengo, vamos,
    vida, noche, día, corazón, hola, buenos, buenas, días, noches`),
};
