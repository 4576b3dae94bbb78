/** The sounds of one French word. A closing mute e is kept here, since the line decides whether it is sung. */
import { rewriter, wordTable, type Piece } from '../rewrite';
import { syllabify, unplaced, type Sound } from '../sounds';

// prettier-ignore
const rewrite = rewriter('aeiouyàâéèêëîïôùûüœ', [
  // "-ent" is a silent verb ending, but for adverbs and these nouns and adjectives.
  [/(?<=^ai|[aeo]r|cal|[lf]u|[èâ]|ani|pri|sti|nom|cla)ment$/, 'mə'],
  [/(?<=^C+|m|^souv|^[au]rg|^(trans|ap)?par|^cont|^prés|^abs|^tal|^serp|^torr|^différ|^indiffér|^innoc|^acc|^réc|[cvs]id|^ard|^prud|^viol|^excell|^intellig|^contin|^fréqu|^ori|^cli|^(im)?pati|sci?)ent$/, 'ɑ̃'],
  [/(?<=[vt])ient$/, 'jɛ̃'], [/(?<=^(im)?pa)tien(?=[tc])/, 'sjɑ̃'], [/(?<=sc|ér|^or)ien(?=[tc])/, 'jɑ̃'],
  [/(?<=C|[qg]u|y)e(s|nt)?$/, 'ə'], [/(?<=V)e(s|nt)?$|(?<=[iéu])(?<![qg]u)e(?=ment|r(a|ons|ez))/, ''],
  [/(?<=^(m|f|ch|hiv|enf|am|hi|fi|sup|v|univ|trav|env|div|canc))ers?$/, 'ɛʁ'],
  [/e(rs?|z|ds?)$/, 'e'], [/ets?$/, 'ɛ'], [/e(?=mment)/, 'a'],

  [/e?au/, 'o'], [/oin(?!V|[nh])/, 'wɛ̃'], [/oy(?=V)/, 'waj'], [/o[iîy]/, 'wa'],
  // The vowel and the "ll" have separate rules, so that a syllable boundary can fall between them.
  [/((?<=[cg])ue|eu|œ|oe)i(?=llV)/, 'œ'], [/oui(?=llV)/, 'u'], [/ai(?=llV)/, 'a'], [/ei(?=llV)/, 'ɛ'],
  [/(?<=.)i(?=llV)/, 'i'], [/(?<=^(v|m|l|tranqu)i)ll/, 'l'], [/(?<=.i)ll(?=V)/, 'j'],
  [/((?<=[cg])ue|eu|œ|oe)il/, 'œj'], [/ails?$/, 'aj'], [/eils?$/, 'ɛj'],
  [/[ae]i[nm](?!V|[nmh])/, 'ɛ̃'], [/ay(?=V)/, 'ɛj'], [/(?<=.[ei]r)ai$/, 'e'], [/(?<=f)ai(?=s[ao])/, 'ə'],
  [/[ae][iîy]/, 'ɛ'], [/(?<=[iéy])en(?=[st]?$|dr|tôt|ven)/, 'ɛ̃'], [/^(en(?=nu|ivr)|em(?=m))/, 'ɑ̃'],
  [/[ae](n(?!V|[nh])|m(?=[bp]))/, 'ɑ̃'], [/[iîy](n(?!V|[nh]|g$)|m(?=[bp]))/, 'ɛ̃'],
  [/o[nm](?!V|[nmh])/, 'ɔ̃'], [/u(n(?!V|[nh])|m(?=b))/, 'œ̃'], [/um$/, 'ɔm'],
  [/(eu|œu|oeu)(?=[rlfvnpb]|gl)/, 'œ'], [/e[uû]|œu?|oeu/, 'ø'],
  [/(?<![bcdfgptv][lr])ou(?=[aéèêi]|e(?!s?$|nt$|r[aoe]))/, 'w'], [/o[uùûo]/, 'u'],
  [/(?<=u)y(?=V)|(?<=[bcdfgptv][lr])i(?=[aéèo]|e(?!s?$|nt$|r[aoe]))/, 'ij'], [/[iïy](?=[aâéèêou]|e(?!s?$|nt$|ment|r[ao]))/, 'j'],
  [/u(?=[iy])|(?<![bcdfgptv][lr])u(?=[aéè]|e(?!s?$|nt$|r[ao]))/, '^y'],
  [/[iîïy]|ee/, 'i'], [/[uûùü]/, 'y'], [/ô|o(?=[stp]?s?$|sV|tion)/, 'o'], [/o/, 'ɔ'], [/[aàâ]/, 'a'],
  [/é/, 'e'], [/[èêë]/, 'ɛ'], [/(?<=^r)e(?=ss)|e(?=([^x]|[bcdfgptv][lr]|[cpt]h|gn)V)/, 'ə'], [/e/, 'ɛ'],

  [/(?<=n)[cg]t?s?$|(?<=r)fs$|(?<=V.*)(?<![sc])[dtpg]s?$|[sxz]$/, ''],
  [/ch(?=[rnl]|œ|oeu|or|ao)|(?<=^(or|psy))ch|c?qu?|c?k/, 'k'], [/s?ch|sh/, 'ʃ'], [/ph|f+/, 'f'],
  [/c(?=c[eéèêi])/, 'k'], [/s?c(?=[eéèêiîy])|ç|ss/, 's'], [/c+/, 'k'], [/gn/, 'ɲ'],
  [/gu(?=[eéèêiîao])(?!eil)/, 'ɡ'], [/ge(?=[aâo])|g(?=[eéèêiîy])|j/, 'ʒ'], [/g+/, 'ɡ'],
  [/(?<=^(in)?e)x(?=h?V)/, 'ɡz'], [/x(?=ième)/, 'z'], [/x(?=c[eéèi])/, 'k'], [/x/, 'ks'],
  [/(?<=V)s(?=V)|z+/, 'z'], [/s|(?<=..)(?<![sx])t(?=i(on|el|eu|al))/, 's'], [/t+/, 't'], [/r+/, 'ʁ'],
  [/b(?=[st])|p+/, 'p'], [/b+/, 'b'], [/d+/, 'd'], [/l+/, 'l'], [/m+/, 'm'], [/n+/, 'n'], [/v/, 'v'], [/w/, 'w'],
]);

const IRREGULAR =
  wordTable(`les le, des de, mes me, tes te, ses se, ces se, es ɛ, est ɛ, et e, ai e,
  eu y, eus y, eut y, eue y, femme famə, monsieur məsjø, messieurs mesjø, fils fis, pays pei,
  paysage peizaʒə, second səɡɔ̃, seconde səɡɔ̃də, automne otɔnə, sept sɛt, huit ^yit, six sis, dix dis,
  vingt vɛ̃, soixante swasɑ̃tə, doigt dwa, clef kle, gentil ʒɑ̃ti, outil uti, fusil fyzi, sourcil suʁsi,
  ours uʁs, mars maʁs, sens sɑ̃s, hélas elas, jadis ʒadis, bus bys, os ɔs, oasis ɔazis, iris iʁis, lys lis,
  tennis tenis, maïs mais, sud syd, ouest wɛst, net nɛt, chut ʃyt, août ut, cap kap, stop stɔp, top tɔp,
  hop ɔp, pop pɔp, cet sɛt, tabac taba, porc pɔʁ, estomac ɛstɔma, donc dɔ̃k, respect ʁɛspɛ, aspect aspɛ,
  instinct ɛ̃stɛ̃, compte kɔ̃tə, compter kɔ̃te, comptent kɔ̃tə, parfum paʁfœ̃, écho eko, dessus dəsy,
  dessous dəsu, examen ɛɡzamɛ̃, ennemi ɛnəmi, amen amɛn, gaz ɡaz, jean ʒɑ̃, jeanne ʒanə, emma ɛma,
  inès inɛs, agnès aɲɛs, anaïs anais, david david, alex alɛks, max maks, félix feliks, kevin kevin, kévin kevin,
  poêle pwalə, oignon ɔɲɔ̃, oh o, ho o, eh e, ok ɔke, okay ɔke, baby bebi, yeah jɛ, love lɔv, you ju,
  happy api, john dʒɔn, jazz dʒaz, blues bluz, weekend wikɛnd, end ɛnd, foot fut, internet ɛ̃tɛʁnɛt`);

const ONSET = /^([pbfkɡ][lʁ]|[tdv]ʁ|[^^])?([jw]|\^y)?$/;

/** What is left of "le", "ce" or "jusque" before an apostrophe. */
function elidedPieces(letters: string): Piece[] {
  return letters ? rewrite(`${letters.replace(/'/g, '')}e`).slice(0, -1) : [];
}

export function soundOut(word: string): Sound[] {
  const start = word.lastIndexOf("'") + 1;
  const own = word.slice(start);
  const known = IRREGULAR.get(own) ?? IRREGULAR.get(own.replace(/s$/, ''));
  const pieces = known ? [{ said: known, at: 0 }] : rewrite(own);
  const sounds = syllabify(
    [
      ...elidedPieces(word.slice(0, start)),
      ...pieces.map(({ said, at }) => ({ said, at: start + at })),
    ],
    ONSET,
  );
  return known ? unplaced(sounds) : sounds;
}
