/** Converts a SmolLM checkpoint to a quantised GGUF file, a few rows at a time. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { openSafetensors, type Safetensors } from '../models/safetensors';
import { writeWhole } from '../models/writeWhole';
import { encodeGguf, field, type Metadata, type Tensor } from './gguf';
import { F32, Q4_0, Q8_0 } from './quantise';

/** What llama.cpp needs to know of a model that its checkpoint doesn't say. */
export type Family = {
  architecture: string;
  preTokenizer: string;
  chatTemplate: string;
};

type Config = Record<string, number>;
type Tokenizer = {
  model: { vocab: Record<string, number>; merges: (string | string[])[] };
  added_tokens: { id: number; content: string }[];
};

const TOKEN_TYPE = { normal: 1, control: 3 };
const TENSOR_NAMES: Record<string, string> = {
  embed_tokens: 'token_embd',
  norm: 'output_norm',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  q_proj: 'attn_q',
  k_proj: 'attn_k',
  v_proj: 'attn_v',
  o_proj: 'attn_output',
  gate_proj: 'ffn_gate',
  up_proj: 'ffn_up',
  down_proj: 'ffn_down',
};

function headSize(config: Config): number {
  return config.hidden_size / config.num_attention_heads;
}

function describeNetwork(config: Config, architecture: string): Metadata {
  const fields = {
    block_count: field.integer(config.num_hidden_layers),
    context_length: field.integer(config.max_position_embeddings),
    embedding_length: field.integer(config.hidden_size),
    feed_forward_length: field.integer(config.intermediate_size),
    'attention.head_count': field.integer(config.num_attention_heads),
    'attention.head_count_kv': field.integer(config.num_key_value_heads),
    'attention.layer_norm_rms_epsilon': field.float(config.rms_norm_eps),
    'rope.freq_base': field.float(config.rope_theta),
    'rope.dimension_count': field.integer(headSize(config)),
  };
  return Object.fromEntries([
    ['general.architecture', field.text(architecture)],
    ...Object.entries(fields).map(([key, value]) => [
      `${architecture}.${key}`,
      value,
    ]),
  ]);
}

function describeTokenizer(
  tokenizer: Tokenizer,
  config: Config,
  family: Family,
): Metadata {
  const tokens = new Array<string>(config.vocab_size);
  const types = new Array<number>(config.vocab_size).fill(TOKEN_TYPE.normal);
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) {
    tokens[id] = token;
  }
  // As control tokens, none of the added ones can be spelled by the user's text.
  for (const { id, content } of tokenizer.added_tokens) {
    tokens[id] = content;
    types[id] = TOKEN_TYPE.control;
  }
  return {
    'tokenizer.ggml.model': field.text('gpt2'),
    'tokenizer.ggml.pre': field.text(family.preTokenizer),
    'tokenizer.ggml.tokens': field.texts(tokens),
    'tokenizer.ggml.token_type': field.integers(types),
    'tokenizer.ggml.merges': field.texts(
      tokenizer.model.merges.map(merge => [merge].flat().join(' ')),
    ),
    'tokenizer.ggml.bos_token_id': field.integer(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': field.integer(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': field.flag(false),
    'tokenizer.chat_template': field.text(family.chatTemplate),
  };
}

/** Checkpoints keep a head's two rotary halves apart; llama.cpp wants their rows in turn. */
function interleaveHalves(head: Float32Array, width: number): Float32Array {
  const mixed = new Float32Array(head.length);
  const half = head.length / 2;
  for (let at = 0; at < half; at += width) {
    mixed.set(head.subarray(at, at + width), 2 * at);
    mixed.set(head.subarray(half + at, half + at + width), 2 * at + width);
  }
  return mixed;
}

function convertTensor(
  shard: Safetensors,
  source: string,
  config: Config,
): Tensor {
  const layer = /\d+/.exec(source)?.[0];
  const role = TENSOR_NAMES[source.split('.').slice(-2)[0]];
  const shape = shard.shape(source);
  const [rows, width = 1] = shape;
  // The embedding doubles as the output layer, where four bits cost the most.
  const matrixType = role === 'token_embd' ? Q8_0 : Q4_0;
  return {
    name: `${layer ? `blk.${layer}.` : ''}${role}.weight`,
    shape,
    type: shape.length === 1 ? F32 : matrixType,
    async *pieces() {
      for (let row = 0; row < rows; row += headSize(config)) {
        const count = Math.min(headSize(config), rows - row);
        const piece = await shard.read(source, row * width, count * width);
        yield role === 'attn_q' || role === 'attn_k'
          ? interleaveHalves(piece, width)
          : piece;
      }
    },
  };
}

export async function convertCheckpoint(
  folder: string,
  family: Family,
  target: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const read = (name: string): Promise<string> =>
    readFile(path.join(folder, name), 'utf8');
  const config: Config = JSON.parse(await read('config.json'));
  const metadata = {
    ...describeNetwork(config, family.architecture),
    ...describeTokenizer(
      JSON.parse(await read('tokenizer.json')),
      config,
      family,
    ),
  };
  const shards = await Promise.all(
    (await readdir(folder))
      .filter(name => name.endsWith('.safetensors'))
      .map(name => openSafetensors(path.join(folder, name))),
  );
  try {
    const tensors = shards.flatMap(shard =>
      shard.names.map(name => convertTensor(shard, name, config)),
    );
    await writeWhole(target, encodeGguf(metadata, tensors, onProgress));
  } finally {
    await Promise.all(shards.map(shard => shard.close()));
  }
}
