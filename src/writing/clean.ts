/** Finds the lyrics in a language model's answer, among its preambles, headings, markup and loops. */
import { splitPoem, wordsKey } from '../music/lyrics/passages';
import { capitalise, plainWords, typedWords, unquote } from './words';

const THOUGHT = /<think>[\s\S]*?(?:<\/think>|$)/g;
const MARKUP = /[*_`~]|\p{Extended_Pictographic}|[\uFE0F\u200D]/gu;
const LABEL =
  /^(?:[-–•>]+|\d+[.):、]|(?:line|vers[eo]|chorus|bridge|title|coro|estribillo|refrain|couplet|strophe|ritornello|refrão|título|titre|titel|titolo|タイトル|サビ|歌名|副歌|제목|후렴|शीर्षक)\s*\d*\s*[:：])\s*/i;
/** "(8 syllables)", "[softly]" */
const ASIDE = /[(（][^(（)）]*[)）]|[[【][^[\]【】]*[\]】]/g;
const NOT_LYRICS = [
  /^(?:idea|about|note):|, in (?:English|Spanish|French|German|Italian|Portuguese|Japanese|Chinese|Korean|Hindi)\.$/i,
  /^#|[:：]$|[{}[\]<>=|\\]|^(?:json|text|markdown)$/i,
  /^¡?(?:sure|certainly|of course|absolutely|claro|bien sûr ?|natürlich|gerne|certo|もちろん(?:です)?|当然|물론이죠)[!.！。]/i,
  /歌詞|歌词|가사(?:입니다|예요)/,
  /^here(?:['’]s| is| are) .*\b(?:song|lines?|title|lullaby|jingle)\b/i,
  /\b(?:lyrics|syllables|stanza|rhyming lines|(?:this|first|second) (?:verse|chorus)|let me know if|hope this helps)\b/i,
];
const REFUSAL =
  /^(?:sorry|as an? (?:ai|language model)|i(?:['’]m| am) (?:sorry|unable|not able)|i (?:apologi[sz]e|can['’]?t|cannot|won['’]t))\b.*\b(?:assist|help (?:you )?with|requests?|content|lyrics|(?:write|create|generate|provide) (?:that|this|a song|songs))\b/i;
/** Elsewhere, a refusal is an apology that goes on to speak of helping or of the request. */
const OTHER_REFUSAL =
  /^(?:lo siento|(?:je suis )?désolée?|(?:es )?tut mir leid|mi dispiace|desculpe|sinto muito|申し訳|すみません|很?抱歉|对不起|죄송|मुझे खेद|क्षमा).*(?:ayudar|solicitud|aider|demande|helfen|anfrage|aiutar|richiesta|ajudar|pedido|お手伝い|リクエスト|作成|帮助|请求|提供|요청|도와|मदद|अनुरोध)/i;
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{Lo}/u;
/** A line with fewer different words than this share of its length is a loop. */
const LEAST_VARIETY = 0.35;

export function isRefusal(answer: string): boolean {
  return [REFUSAL, OTHER_REFUSAL].some(each => each.test(answer.trim()));
}

function tidy(line: string): string {
  return capitalise(
    unquote(
      typedWords(line.trim().replace(LABEL, '').replace(ASIDE, '')).join(' '),
    ),
  );
}

function isLyric(line: string): boolean {
  const words = plainWords(line);
  return (
    new Set(words).size > LEAST_VARIETY * words.length &&
    !NOT_LYRICS.some(pattern => pattern.test(line))
  );
}

/** Among lines in another script, one in Latin letters is a translation or a guide to saying them. */
function inOneScript(lines: string[]): string[] {
  const own = lines.filter(line => OTHER_SCRIPT.test(line));
  return 3 * own.length >= lines.length ? own : lines;
}

/** The answer's lines, each once, leaving out any that is among `known`. */
export function cleanLines(
  answer: string,
  known: readonly string[] = [],
): string[] {
  const seen = new Set(known.map(wordsKey));
  const isNew = (line: string): boolean =>
    seen.size < seen.add(wordsKey(line)).size;
  const text = answer
    .replace(THOUGHT, '')
    .replace(MARKUP, '')
    .replace(/ \/ |(?<=[。।])(?= ?\p{L})/gu, '\n');
  return inOneScript(
    splitPoem(text)
      .flatMap(({ lines }) => lines.map(tidy))
      .filter(isLyric),
  ).filter(isNew);
}
