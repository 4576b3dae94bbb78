/** Italian writes its stress only on a last syllable. These say when it is not on the one before. */
import { byPlainSpelling } from '../alphabetic';

/** Stems, without their last vowel, with the accent that a dictionary would give them. */
const ACCENTED = byPlainSpelling(`
àbit àcid àlber àlit àngel ànim ànatr àquil àrab àrid àsin àttim àtom àugur àvid bàlsam bàrbar
brìvid càlic càmer càndid càpit càrcer cèlebr céner chiàcchier còdic còller còmod cómpit
consìder crédit cùmul débol dècim dèdic dèmon desìder diàlog diffìcil dìssero dódic dòllar dòmin
èbbero elìmin èpoc èsit èster èvit fàcil fàscin fécero fégat fémmin fèrtil fìsic fòrbic fóssero
fràgil fùlmin gèlid gèner gióvan gómit gràndin ìmpet immàgin immòbil illùmin ìndic ìntim
inùtil ìsol làcrim làmpad lètter lìber lìmit lìmpid lìne lìquid lìvid lùcid màcchin màrgin
màscher màssim mèrit mètod mìnim mìser mòbil mòrbid mórmor nòbil nòmad nùmer òccup ocèan òper
órdin òrgan òspit òttim pàgin pàllid pàlpebr pàlpit pàsser pècor pèssim pèttin pòlver pòver
prìncip pròssim quattórdic quìndic ràpid rècit rìgid rìpid róndin rùvid sàbat scìvol sédic
sémplic sìllab sìmil sòffic sòlid sòlit spìrit splèndid stòmac stùpid sùbit sùper sùpplic
telèfon tènebr tèner tèrmin tièpid tìmid trédic trèpid ùltim ùmid ùmil ùndic uòmin ùtil vàlid
vèner vérgin vìsit vìttim vòrtic zìngar zùccher dàvid césar stéfan nàpol gènov pàdov èlen
dèbor èrcol giàcom amìc amìch antìc antìch nemìc nemìch fatìc fatìch formìc formìch
paròl viòl consól aiuòl capriòl lontàn italiàn umàn romàn divàn vulcàn gabbiàn uragàn capitàn
sovràn anziàn quotidiàn cristiàn americàn milàn invàn villàn toscàn perdón abbandón avér sapér
volér potér dovér vedér tenér cadér piacér godér temér sedér rimanér tacér parér valér ottenér
accadér sincér leggèr sevèr intér davvér mistèr primavèr frontièr richiàm legàm esàm regàl
allegrì armonì bugì compagnì energì fantasì follì fotografì gelosì magì malinconì malattì marì
lucì sofì melodì nostalgì pazzì poesì polizì simpatì sinfonì ironì periferì ferrovì manì
agonì euforì filosofì teorì utopì scì addì oblì mormorì fruscì pendì ronzì paùr baùl aiùt
aère cièl idè poèt dòrm piòv tròv bèn èr èss èsser prèg tèmp sèmpr brèv vècchi spècchi mègli pèggi lègg mèzz pèzz sètt adèss spéss
stéss quést quéll stéll capéll déntr méntr sénz vérd cérc férm strétt détt trént còs ròs
pòc pòch còr òr tesòr mòd nòv òcch òcchi òggi dònn nònn nòstr vòstr pòss tròpp vòlt fòrz còrp
pòrt ricòrd stòri glòri memòri piòggi giòi vògli fògli sótt rótt fórs giórn ritórn intórn`);

const THIRD_FROM_END = new RegExp(
  `(${[
    '[aiu]bil[ei]|evol[ei]|(issim|esim)[aeio]|([aiu]g+|ud)in[ei]|(olog|ograf|ometr)[aio]',
    '[aeiou].*[^aeiou]i(c[aio]|che)|[aeiou].*[^u]ol[aeio]',
    // Verbs: "cantano", "vivere", "fossero", and those that carry a pronoun, as "guardami".
    '[aeiou].*(ano|[^u]ono)|[aeiou].*[^i]ere|gliere|(bb|ss)ero',
    '[ae]ndo([mtscv]i|l[aeio]|ne)|[aeiou].*([ai]mi|al[oa]|at[e](mi|ci|vi|l[oa]))|[rm][mtsc]e(l[aeio]|ne)',
  ].join('|')})$`,
);

/** The same letters, with an accent where the word is a known one. */
export function withAccent(word: string): string {
  const [, elided, own] = /^(.*'|)(.*)$/.exec(word)!;
  for (const ending of [/$/, /[aeio]$/, /h[ei]$/, /[ao]no$/]) {
    const cut = own.search(ending);
    const stem = cut > 0 && ACCENTED.get(own.slice(0, cut));
    if (stem) {
      return elided + stem + own.slice(cut);
    }
  }
  return word.replace(/(?<=..(?:er|log|graf))i(?=[ae]$)/, 'ì');
}

/** Counted from the end. */
export function stressedSyllable(word: string): number {
  const own = word.replace(/.*'/, '');
  if (THIRD_FROM_END.test(own)) {
    return 3;
  }
  // "Sarai", and words that a poet has clipped: "amor", "andiam".
  return /([aeou]i|[aeiou][rlnm])$/.test(own) ? 1 : 2;
}
