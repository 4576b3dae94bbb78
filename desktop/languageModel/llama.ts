/** Runs a GGUF model with llama.cpp's prebuilt library. */
import { availableParallelism, cpus } from 'node:os';
import { setTimeout as wait } from 'node:timers/promises';
import type { LlamaModel, Token } from 'node-llama-cpp';
import type { Question } from '../../src/platform/languageModel';

const CONTEXT_TOKENS = 4096;
/** One core is left for the app. */
const MOST_THREADS = Math.min(4, Math.max(1, availableParallelism() - 1));
const IDLE_WATCH_MS = 80;
/** A prompt is read in pieces of this size, so that an abort takes effect between them. */
const READ_TOKENS = 32;
/** A token is drawn only if it is at least this likely, relative to the likeliest. */
const LEAST_RELATIVE_CHANCE = 0.15;

const HEADING = /^\s*[#*[(]|:\s*$/;

/** Answers one question at a time. */
export type Writer = (
  question: Question,
  signal: AbortSignal,
) => Promise<string>;

/** The chat template's tokens before, between and after the instructions and the prompt. */
async function readChatFrame(model: LlamaModel): Promise<Token[][]> {
  const source = model.fileInfo.metadata.tokenizer.chat_template;
  if (!source) {
    throw new Error('it has no chat template');
  }
  const { Template } = await import('@huggingface/jinja');
  const gap = '\uE000';
  return new Template(source)
    .render({
      messages: ['system', 'user'].map(role => ({ role, content: gap })),
      add_generation_prompt: true,
      enable_thinking: false,
      bos_token: model.tokens.bosString ?? '',
      eos_token: model.tokens.eosString ?? '',
    })
    .split(gap)
    .map(part => model.tokenize(part, true));
}

/** llama.cpp's threads wait on each other, so on a busy machine one is far quicker than several. */
async function spareThreads(): Promise<number> {
  const idleMs = (): number =>
    cpus().reduce((sum, { times }) => sum + times.idle, 0);
  const before = idleMs();
  await wait(IDLE_WATCH_MS);
  const idleCores = Math.round((idleMs() - before) / IDLE_WATCH_MS);
  return Math.max(1, Math.min(MOST_THREADS, idleCores));
}

function finishedLines(text: string): number {
  return text
    .split('\n')
    .slice(0, -1)
    .filter(line => line.trim() && !HEADING.test(line)).length;
}

export async function loadWriter(file: string): Promise<Writer> {
  const { getLlama, LlamaLogLevel } = await import('node-llama-cpp');
  const llama = await getLlama({
    gpu: { type: 'auto', exclude: ['cuda', 'vulkan'] },
    build: 'never',
    skipDownload: true,
    logLevel: LlamaLogLevel.disabled,
    maxThreads: MOST_THREADS,
  });
  const model = await llama.loadModel({ modelPath: file });
  const [before, between, after] = await readChatFrame(model);
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    threads: MOST_THREADS,
  });
  const sequence = context.getSequence();

  /** Only the part that differs from the last question is read again. */
  async function read(tokens: Token[], signal: AbortSignal): Promise<void> {
    await sequence.adaptStateToTokens(tokens, false);
    for (
      let at = sequence.nextTokenIndex;
      at < tokens.length;
      at += READ_TOKENS
    ) {
      signal.throwIfAborted();
      await sequence.evaluateWithoutGeneratingNewTokens(
        tokens.slice(at, at + READ_TOKENS),
      );
    }
  }

  return async (question, signal) => {
    const { maxTokens, maxLines = Infinity, temperature, seed } = question;
    // Only the frame may hold special tokens: the user's words stay text.
    const tokens = [
      ...before,
      ...model.tokenize(question.instructions, false),
      ...between,
      ...model.tokenize(question.prompt, false),
      ...after,
      ...model.tokenize(question.answerSoFar ?? '', false),
    ];
    llama.maxThreads = await spareThreads();
    await read(tokens.slice(0, -1), signal);
    const written: Token[] = [];
    let text = '';
    for await (const token of sequence.evaluate(tokens.slice(-1), {
      temperature,
      seed,
      minP: LEAST_RELATIVE_CHANCE,
    })) {
      signal.throwIfAborted();
      written.push(token);
      text = model.detokenize(written);
      if (written.length >= maxTokens || finishedLines(text) >= maxLines) {
        // Whatever follows the last line end was cut off in the middle.
        return text.slice(0, text.lastIndexOf('\n') + 1) || text;
      }
    }
    return text;
  };
}
