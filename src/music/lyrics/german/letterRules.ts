/** The sounds of one part of a German word. Its first vowel is full, and a later e is weak. */
import { rewriter, wordTable, type Rule } from '../rewrite';
import { syllabify, unplaced, type Sound } from '../sounds';

/** A vowel is long before h, ß or one consonant, and before the b or g of a stem with its ending. */
const LONG = '(h(?!V)|(?=ß|h|[^x]?(V|$)|[bg](s?t|s$)|gn|tm))';
const VOWELS = wordTable(
  'a ɑː a, e eː ɛ, i iː ɪ, o oː ɔ, u uː ʊ, ä ɛː ɛ, ö øː œ, [üy] yː y',
);

// prettier-ignore
const rewrite = rewriter('aeiouäöüy', [
  [/[ae][iy]/, 'I'], [/au/, 'W'], [/[eä]u/, 'Y'], [/(?<=V.*)tion/, 'ʦjˈoːn'], [/(?<=V.*)ie(?=r)/, 'ˈiː'],
  [/ie/, 'iː'], [/aa/, 'ɑː'], [/ee/, 'eː'], [/oo/, 'oː'], [/(?<=V.*t)ä(?=t$)/, 'ˈɛː'],
  [/(?<=V.*)er(?=[nst]?[dt]?$|C)/, 'ɐ'], [/(?<=V.*)e(?=ll|tt|nt|nz|kt|ss)/, 'ˈɛ'], [/(?<=V.*)(?<!^qu)e/, 'ə'],
  [/(?<=V.*)ig(?!V)/, 'ɪç'], [/(?<=V.*)i(?=[gnsk]|$)(?!$)/, 'ɪ'], [/(?<=V.*)i(?=[ao])|y(?=V)/, 'j'], [/(?<=V.*)y$/, 'iː'],
  [/(?<=V.*)a$/, 'a'], [/(?<=V.*)u(?=[sm]$)/, 'ʊ'],
  // Long against the rule.
  [/(?<=^(n|spr|br|st))a(?=ch(e|en)?$)|(?<=^[zb]?)a(?=rt)|(?<=^w)a(?=rs?t$)|(?<=^m)a(?=l)/, 'ɑː'],
  [/(?<=^(pf|h)?)e(?=rd|rst)|(?<=^(sch)?w)e(?=r[td])/, 'eː'], [/(?<=^m)o(?=nd)|(?<=^h)o(?=ch$|l[ts])|(?<=^tr)o(?=st)/, 'oː'],
  [/(?<=^([bstk]|fl))u(?=ch(?!t$))|(?<=^r)u(?=f)|(?<=^t)u(?=st)/, 'uː'], [/(?<=^[mn])ä(?=[dr]ch|chst)/, 'ɛː'],
  [/(?<=^(h|st|sch|l|schw))ö(?=[rns]s?t)/, 'øː'], [/(?<=^[bt])ü(?=ch)|(?<=^[wd])ü(?=st)|(?<=^sp)ü/, 'yː'],
  ...[...VOWELS].flatMap(([letter, sounds]): Rule[] => [
    [new RegExp(letter + LONG), sounds.split(' ')[0]], [new RegExp(letter), sounds.split(' ')[1]],
  ]),

  [/tsch/, 'ʧ'], [/sc?h|^s(?=[pt])/, 'ʃ'], [/(?<=^(se|wa|wä|we|fu|o))chs|x/, 'ks'], [/^ch(?=[aolr])|ck|k+/, 'k'],
  [/(?<=[ao]|(?<![eä])u)ch/, 'x'], [/ch/, 'ç'], [/t?z+|[dt]s(?!t)|c(?=[eiä])/, 'ʦ'], [/c/, 'k'], [/qu?/, 'kv'],
  [/ng|n(?=k)/, 'ŋ'], [/ss+|ß/, 's'], [/(?<![ptkbfg]|ch)s(?=V)/, 'z'], [/s/, 's'],
  [/b+(?=V|[lr]V)/, 'b'], [/[bp]+(?!h)/, 'p'], [/d+(?=V|[lrn]V)/, 'd'], [/[dt]+h?/, 't'],
  [/g+(?=V|[lrn]V)/, 'ɡ'], [/g/, 'k'], [/w|(?<=V)v(?=V)|^v(?=as|i[^e]|ul)/, 'v'], [/ph|f+|v/, 'f'],
  [/(?<!V)h(?=V)|h(?=[ao])/, 'h'], [/r+h?(?=V)/, 'ʁ'], [/(?<=a|ah)r+/, ''], [/r+/, '^ɐ'],
  [/j/, 'j'], [/l+/, 'l'], [/m+/, 'm'], [/n+/, 'n'],
]);

const IRREGULAR =
  wordTable(`be bə, ge ɡə, ver fɛ^ɐ, zer ʦɛ^ɐ, das das, was vas, es ɛs, des dɛs, in ɪn,
  im ɪm, an an, am am, ab ap, man man, mit mɪt, um ʊm, un ʊn, von fɔn, vom fɔm, bin bɪn, bis bɪs,
  hat hat, hin hɪn, ob ɔp, zum ʦʊm, nis nɪs, drin dʁɪn, dran dʁan, bus bʊs, emp ɛmp, vierzig fˈɪ^ɐʦɪç,
  warum vaʁˈʊm, darum daʁˈʊm, daran daʁˈan, darauf daʁˈWf, dabei dabˈI, dafür dafˈyː^ɐ, damit damˈɪt,
  davon dafˈɔn, dazu daʦˈuː, daheim dahˈIm, dahin dahˈɪn, danach danˈɑːx, wohin voːhˈɪn, woher voːhˈeː^ɐ,
  vorbei foː^ɐbˈI, hinaus hɪnˈWs, hinein hɪnˈIn, hinauf hɪnˈWf, heraus hɛʁˈWs, herein hɛʁˈIn,
  herum hɛʁˈʊm, zurück ʦuːʁˈyk, zusammen ʦuːzˈamən, zuhause ʦuːhˈWzə, zuerst ʦuːˈeː^ɐst,
  zufrieden ʦuːfʁˈiːdən, allein alˈIn, vielleicht fiːlˈIçt, sofort zoːfˈɔ^ɐt, sogar zoːɡˈɑː, egal eːɡˈɑːl,
  abenteuer ˈɑːbəntYɐ, häuschen hˈYsçən, mäuschen mˈYsçən, etwas ˈɛtvas, unendlich ʊnˈɛntlɪç, april apʁˈɪl,
  august Wɡˈʊst, september zɛptˈɛmbɐ, oktober ɔktˈoːbɐ, november noːvˈɛmbɐ, dezember deːʦˈɛmbɐ,
  sowohl zoːvˈoːl, soweit zoːvˈIt, öffent ˈœfənt, modern moːdˈɛ^ɐn, person pɛ^ɐzˈoːn, persön pɛ^ɐzˈøːn,
  obwohl ɔpvˈoːl, jedoch jeːdˈɔx, einander Inˈandɐ, lebendig leːbˈɛndɪç, musik muːzˈiːk,
  melodie meːloːdˈiː, fantasie fantazˈiː, magie maɡˈiː, energie eːnɛ^ɐɡˈiː, harmonie hamoːnˈiː,
  familie famˈiːljə, ferien fˈeːʁjən, natur natˈuː^ɐ, natür natˈyː^ɐ, minute miːnˈuːtə,
  sekunde zeːkˈʊndə, idee iːdˈeː, problem pʁoːblˈeːm, paradies paʁadˈiːs, planet planˈeːt,
  million mɪljˈoːn, gitarre ɡiːtˈaʁə, laterne latˈɛ^ɐnə, schokolade ʃoːkoːlˈɑːdə, berlin bɛ^ɐlˈiːn,
  hotel hoːtˈɛl, cafe kafˈeː, chance ʃˈɔŋsə, gebet ɡəbˈeːt, geburt ɡəbˈuː^ɐt, geburts ɡəbˈuː^ɐʦ, mama mˈama, papa pˈapa, montag mˈoːntɑːk,
  marie maʁˈiː, maria maʁˈiːa, sophie zoːfˈiː, ok oːkˈeː, okay oːkˈeː, baby bˈeːbiː, yeah jɛː, hey heː,
  love laf, you juː, happy hˈɛpiː, cool kuːl, team tiːm, handy hˈɛndiː, john ʧɔn, job ʧɔp, jazz ʧɛs`);

const ONSET = /^(ʃ[pt]?ʁ?|ʃ[lmnv]|[pbfkɡ][lʁ]|[td]ʁ|[kʦ]v|[^^ŋ]j?)?$/;

function irregular(part: string): string | undefined {
  const [, stem, ending] = /^(.{5,}?)(e?n|e)$/.exec(part) ?? [];
  const inflected = IRREGULAR.get(stem)?.replace(/\^ɐ$/, 'ʁ');
  return (
    IRREGULAR.get(part) ??
    (inflected && inflected + ending.replace('e', 'ə')) ??
    (ending === 'en' ? IRREGULAR.get(`${stem}e`)?.concat('n') : undefined)
  );
}

export function isIrregular(part: string): boolean {
  return irregular(part) !== undefined;
}

/** Only a stress that is not on the first syllable is marked. */
export function soundOutPart(part: string): Sound[] {
  const said = irregular(part);
  const sounds = syllabify(said ? [{ said, at: 0 }] : rewrite(part), ONSET);
  return said && sounds.length > 1 ? unplaced(sounds) : sounds;
}
