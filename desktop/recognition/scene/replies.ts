/** Asks the language model what a picture shows. Its likeliest reply and the rivals to it grow together, a token at a time. */
import type { Tokenizer } from '@huggingface/tokenizers';
import type { Decoder, Thread } from './decoder';
import { GRID_CELLS } from './layout';

const BEFORE_PICTURE = '<|im_start|>User:<fake_token_around_image><global-img>';
/** Left to start its own answer, the model often just reads out a sign. */
const AFTER_PICTURE = [
  '<fake_token_around_image>What is the main subject of this photo? Answer in a few words.<end_of_utterance>',
  'Assistant: The main subject of this photo is',
].join('\n');
const RIVAL_REPLIES = 2;
const MAX_REPLY_TOKENS = 10;
const REPLY_END = /[.!<\n]/;
const ARTICLE = /^ (an?|the)$/;
/** A reply with none of these is also made to go on with one, which turns "a dog" into "a dog on a beach". */
const PLACE_WORDS = [' on', ' in', ' at'];

export type Reply = {
  /** One that was cut short ends in an ellipsis. */
  text: string;
  /** For each of its tokens and each watched head, the attention paid to each cell of the picture. */
  glances: Float32Array[][];
};

type Growing = { reply: Reply; thread: Thread };

/** The likeliest reply comes first. */
export async function askAboutPicture(
  decode: Decoder,
  tokenizer: Tokenizer,
): Promise<Reply[]> {
  const encode = (text: string): number[] =>
    tokenizer.encode(text, { add_special_tokens: false }).ids;
  const spell = (token: number): string => tokenizer.decode([token]);

  const opening = encode(BEFORE_PICTURE);
  const cells = Array.from(
    { length: GRID_CELLS },
    (_, cell) => cell - GRID_CELLS,
  );
  const [asked] = await decode([
    { tokens: [...opening, ...cells, ...encode(AFTER_PICTURE)] },
  ]);
  const best: Reply = { text: '', glances: [] };
  const replies = [best];

  /** The tokens with which other replies leave the best one, as it takes `next`. */
  function departures(logits: Float32Array, next: number): number[] {
    if (replies.length === 1 && !ARTICLE.test(spell(next))) {
      return likeliest(logits, 1 + RIVAL_REPLIES).slice(1);
    }
    const saysWhere = PLACE_WORDS.some(word => best.text.includes(`${word} `));
    if (REPLY_END.test(spell(next)) && !saysWhere) {
      return PLACE_WORDS.flatMap(encode)
        .sort((a, b) => logits[b] - logits[a])
        .slice(0, 1);
    }
    return [];
  }

  let growing: Growing[] = [{ reply: best, thread: asked }];
  for (let length = 0; length < MAX_REPLY_TOKENS; length++) {
    const choices = growing.map(each => ({
      ...each,
      token: likeliest(each.thread.logits, 1)[0],
    }));
    const [first] = choices;
    if (first.reply === best) {
      for (const token of departures(first.thread.logits, first.token)) {
        const reply = { text: best.text, glances: [...best.glances] };
        replies.push(reply);
        choices.push({ ...first, reply, token });
      }
    }

    const unfinished = choices.filter(
      ({ token }) => !REPLY_END.test(spell(token)),
    );
    if (unfinished.length === 0) {
      return replies;
    }
    const threads = await decode(
      unfinished.map(({ thread, token }) => ({
        after: thread,
        tokens: [token],
      })),
    );
    growing = unfinished.map(({ reply, token }, index) => {
      const thread = threads[index];
      reply.text += spell(token);
      reply.glances.push(
        thread.gaze.map(head =>
          head.slice(opening.length, opening.length + GRID_CELLS),
        ),
      );
      return { reply, thread };
    });
  }
  growing.forEach(({ reply }) => (reply.text += '…'));
  return replies;
}

function likeliest(logits: Float32Array, count: number): number[] {
  let leaders: number[] = [];
  for (let token = 0; token < logits.length; token++) {
    if (leaders.length < count || logits[token] > logits[leaders[count - 1]]) {
      leaders = [...leaders, token]
        .sort((a, b) => logits[b] - logits[a])
        .slice(0, count);
    }
  }
  return leaders;
}
