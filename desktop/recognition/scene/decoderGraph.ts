/**
 * SmolVLM's language model. The caller gives each token's position and what it may attend to, so
 * that several replies grow in one run. A negative token stands for a cell of the picture,
 * counted from the end.
 */
import path from 'node:path';
import type { Safetensors } from '../../models/safetensors';
import { Graph } from './graph';
import {
  DECODER_FILE,
  GRID_CELLS,
  HEAD_WIDTH,
  KEY_HEADS,
  MAX_POSITIONS,
  TEXT_LAYERS,
  TEXT_WIDTH,
  WATCHED_HEADS,
} from './layout';
import { blockScaledLinear } from './linear';

const QUERIES_PER_KEY = 3;
const NORM_EPSILON = 1e-5;
const ROTARY_BASE = 100_000;
const ROOT = 'model.text_model';

/** What every layer reads besides its input. */
type Context = { graph: Graph; rotary: string[]; mask: string };

export async function writeDecoderGraph(
  checkpoint: Safetensors,
  folder: string,
): Promise<void> {
  const graph = new Graph(checkpoint);
  const context: Context = {
    graph,
    rotary: [
      graph.input('positions', 'INT64', [1, 'new']),
      rotaryTable(graph, Math.cos),
      rotaryTable(graph, Math.sin),
    ],
    mask: graph.input('mask', 'FLOAT', ['new', 'all']),
  };
  const asked = graph.input('asked', 'INT64', ['asked']);

  let state = embed(context);
  const attention: string[] = [];
  for (let layer = 0; layer < TEXT_LAYERS; layer++) {
    const attended = attend(context, layer, state);
    attention.push(attended.shares);
    state = feedForward(context, layer, attended.state);
  }

  const last = normalise(
    context,
    `${ROOT}.norm`,
    graph.op('Gather', [state, asked], { axis: 1 }),
  );
  graph.output('logits', blockScaledLinear(graph, last, 'lm_head.weight'));
  WATCHED_HEADS.forEach(({ layer, head }, index) => {
    const rows = graph.op('Gather', [attention[layer], asked], { axis: 2 });
    const heads = graph.reshape(rows, [KEY_HEADS * QUERIES_PER_KEY, -1]);
    graph.output(
      `gaze_${index}`,
      graph.op('Gather', [heads, graph.integers([head])]),
    );
  });
  await graph.save(path.join(folder, DECODER_FILE));
}

function embed({ graph }: Context): string {
  const tokens = graph.input('tokens', 'INT64', [1, 'new']);
  const cells = graph.input('cells', 'FLOAT', [GRID_CELLS, TEXT_WIDTH]);
  const table = graph.weight(`${ROOT}.embed_tokens.weight`);
  return graph.op('Where', [
    graph.reshape(graph.op('Less', [tokens, graph.integers([0])]), [1, -1, 1]),
    graph.op('Gather', [
      cells,
      graph.op('Min', [tokens, graph.integers([-1])]),
    ]),
    graph.op('Gather', [table, tokens]),
  ]);
}

function attend(
  context: Context,
  layer: number,
  input: string,
): { state: string; shares: string } {
  const { graph, rotary, mask } = context;
  const name = `${ROOT}.layers.${layer}`;
  const project = (part: string, value: string): string =>
    blockScaledLinear(graph, value, `${name}.self_attn.${part}_proj.weight`);
  const rotate = (value: string): string =>
    graph.op('RotaryEmbedding', [value, ...rotary]);
  const remember = (cache: string, value: string): string => {
    const past = graph.input(`past_${cache}`, 'FLOAT', [
      KEY_HEADS,
      1,
      'past',
      HEAD_WIDTH,
    ]);
    const added = graph.permute(
      value,
      [-1, KEY_HEADS, 1, HEAD_WIDTH],
      [1, 2, 0, 3],
    );
    const all = graph.op('Concat', [past, added], { axis: 2 });
    graph.output(cache, all);
    return all;
  };

  const normal = normalise(context, `${name}.input_layernorm`, input);
  const queries = graph.permute(
    rotate(project('q', normal)),
    [-1, KEY_HEADS, QUERIES_PER_KEY, HEAD_WIDTH],
    [1, 2, 0, 3],
  );
  const keys = remember(`keys_${layer}`, rotate(project('k', normal)));
  const values = remember(`values_${layer}`, project('v', normal));
  const scores = graph.op('Mul', [
    graph.op('MatMul', [
      queries,
      graph.op('Transpose', [keys], { perm: [0, 1, 3, 2] }),
    ]),
    graph.constant('FLOAT', [1], async () =>
      Float32Array.of(HEAD_WIDTH ** -0.5),
    ),
  ]);
  const shares = graph.op('Softmax', [graph.op('Add', [scores, mask])]);
  const heads = graph.op('Transpose', [graph.op('MatMul', [shares, values])], {
    perm: [2, 0, 1, 3],
  });
  return {
    state: graph.op('Add', [
      input,
      project('o', graph.reshape(heads, [1, -1, TEXT_WIDTH])),
    ]),
    shares,
  };
}

function feedForward(context: Context, layer: number, input: string): string {
  const { graph } = context;
  const name = `${ROOT}.layers.${layer}`;
  const normal = normalise(context, `${name}.post_attention_layernorm`, input);
  const gate = blockScaledLinear(graph, normal, `${name}.mlp.gate_proj.weight`);
  const inner = graph.op('Mul', [
    graph.op('Mul', [gate, graph.op('Sigmoid', [gate])]),
    blockScaledLinear(graph, normal, `${name}.mlp.up_proj.weight`),
  ]);
  return graph.op('Add', [
    input,
    blockScaledLinear(graph, inner, `${name}.mlp.down_proj.weight`),
  ]);
}

function normalise({ graph }: Context, name: string, value: string): string {
  return graph.op(
    'SimplifiedLayerNormalization',
    [value, graph.weight(`${name}.weight`)],
    {
      axis: -1,
      epsilon: { float: NORM_EPSILON },
    },
  );
}

function rotaryTable(graph: Graph, wave: (angle: number) => number): string {
  const pairs = HEAD_WIDTH / 2;
  const table = Float32Array.from({ length: MAX_POSITIONS * pairs }, (_, at) =>
    wave(Math.floor(at / pairs) * ROTARY_BASE ** (-(at % pairs) / pairs)),
  );
  return graph.constant('FLOAT', [MAX_POSITIONS, pairs], async () => table);
}
