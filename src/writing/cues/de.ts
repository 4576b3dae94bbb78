import type { Cues } from './cues';
import { list } from './list';

export const GERMAN: Cues = {
  formats: [
    ['full', list(`ganzes lied, ganzer song`)],
    ['jingle15', list(`jingle, slogan, werbejingle, werbespruch`)],
    [
      'lullaby',
      list(
        `schlaflied, wiegenlied, gutenachtlied, gute nacht lied, einschlaflied, zum einschlafen`,
      ),
    ],
    [
      'jingle15',
      list(
        `werbung, werbespot, werbesong, werbelied, meine marke, unsere marke`,
      ),
    ],
    [
      'shortVideo',
      list(`video, kurzvideo, tiktok, reel, instagram, youtube, vlog`),
    ],
    ['striking', list(`hymne, ohrwurm, motto, schlachtruf, fangesang, mantra`)],
    [
      'forSomeone',
      list(
        `geburtstagslied, geburtstagssong, zum geburtstag, ständchen, gewidmet`,
      ),
    ],
  ],
  moods: {
    sad: list(`trauriges, traurig, trauriger, traurigen, liebeskummer, trennung, einsam, tränen,
      abschied, vermisse, trauer`),
    playful:
      list(`lustiges, lustig, lustiger, lustigen, witziges, albern, katze, welpe, dinosaurier,
      piraten`),
    energetic: list(
      `energiegeladenes, energie, sport, training, rennen, sieg, party, hymne`,
    ),
    romantic: list(
      `romantisches, romantisch, liebeslied, liebe, verliebt, hochzeit, kuss, valentinstag`,
    ),
    mysterious:
      list(`geheimnisvolles, geheimnis, gruseliges, gespenst, halloween, dunkel, schatten, nebel,
      hexe`),
    nostalgic: list(
      `nostalgisches, erinnerung, erinnerungen, kindheit, früher, damals, heimat, heimweh`,
    ),
    dreamy: list(`verträumtes, traum, träume, sterne, mond, wolken, weltall`),
    calm: list(
      `ruhiges, ruhig, ruhiger, ruhigen, sanftes, leise, entspannt, schlafen, regen`,
    ),
    warm: list(
      `herzliches, gemütlich, danke, dankbar, familie, zuhause, freundschaft, weihnachten`,
    ),
    happy: list(
      `fröhliches, fröhlich, glücklich, freude, sonne, sommer, strand, geburtstag, urlaub`,
    ),
  },
  styles: {
    waltz: ['walzer'],
    march: ['marsch', 'blasmusik'],
    playground: ['kinderlied'],
  },
  negations: list(`nicht, kein, keine, keinen, nie, ohne`),
  dedications: list(
    `für, liebe, lieber, geburtstag, geburtstag von, hochzeit von, danke, glückwunsch`,
  ),
  namings: list(`namens`),
  relations:
    list(`mutter, vater, eltern, frau, mann, freundin, freund, freunde, sohn, tochter, baby, kind,
    kinder, bruder, schwester, nichte, neffe, neffen, cousin, cousine, tante, onkel, enkel,
    enkelin, kollegin, kollegen, chef, chefin, lehrer, lehrerin, nachbarn, hund, katze,
    kater`),
  familiarNames: list(`mama, mami, mutti, papa, papi, oma, omi, opa, opi`),
  firstNames:
    list(`andreas, anna, ben, elias, emilia, emma, felix, finn, hannah, jan, jonas, julia, klaus,
    laura, lea, lena, leon, lina, lisa, lukas, marie, max, mia, michael, noah, paul, peter,
    sabine, sophie, thomas`),
  occasions:
    list(`geburtstag, geburtstagslied, hochzeit, hochzeitstag, jahrestag, abschluss, ruhestand,
    glückwunsch, danke`),
  notNames:
    list(`lied, song, schlaflied, alles, gute, dich, sie, leute, menschen, montag, freitag,
    sonntag, regentage, weihnachten, ostern, silvester, halloween, tiktok, instagram,
    youtube`),
  everydayWords: [],
  musicWords: list('lied, song, schlaflied'),
  leaningWords:
    list(`der, die, das, den, dem, des, ein, eine, einen, einem, einer, mein, meine, meinen,
    meiner, dein, deine, unser, unsere, und, oder, aber, von, vom, in, im, an, am, auf, zu,
    zum, zur, für, mit, bei, aus, nach, über, unter, durch, wie, wenn, weil, dass, ich, wir,
    ist`),
  commonWords:
    list(`du, er, es, mich, mir, dir, uns, bin, bist, sind, habe, auch, noch, nur, sehr, immer,
    heute, nacht, morgen, guten, herz, leben, hallo`),
};
