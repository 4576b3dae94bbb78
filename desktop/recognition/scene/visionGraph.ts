/** SmolVLM's picture encoder: a tile's pixels in, one embedding for each cell of the grid out. */
import path from 'node:path';
import type { Safetensors } from '../../models/safetensors';
import { Graph } from './graph';
import { GRID_CELLS, GRID_SIDE, TILE_PX, VISION_FILES } from './layout';
import { blockScaledLinear, exactLinear, rowScaledLinear } from './linear';

const WIDTH = 768;
const LAYERS = 12;
const HEADS = 12;
const NORM_EPSILON = 1e-6;
const CHANNELS = 3;
const PATCH_PX = 16;
const PATCH_SIDE = TILE_PX / PATCH_PX;
const PATCHES = PATCH_SIDE * PATCH_SIDE;
const ROOT = 'model.vision_model';

export async function writeVisionGraphs(
  checkpoint: Safetensors,
  folder: string,
): Promise<void> {
  const stageLayers = LAYERS / VISION_FILES.length;
  for (const [stage, file] of VISION_FILES.entries()) {
    const graph = new Graph(checkpoint);
    let state =
      stage === 0
        ? embedPatches(graph)
        : graph.input('input', 'FLOAT', [1, PATCHES, WIDTH]);
    for (let layer = 0; layer < stageLayers; layer++) {
      state = encoderLayer(
        graph,
        `${ROOT}.encoder.layers.${stage * stageLayers + layer}`,
        state,
      );
    }
    graph.output(
      'output',
      stage === VISION_FILES.length - 1 ? mergeIntoCells(graph, state) : state,
    );
    await graph.save(path.join(folder, file));
  }
}

function embedPatches(graph: Graph): string {
  const pixels = graph.input('input', 'FLOAT', [1, TILE_PX, TILE_PX, CHANNELS]);
  const patches = graph.op(
    'Conv',
    [
      graph.op('Transpose', [pixels], { perm: [0, 3, 1, 2] }),
      graph.weight(`${ROOT}.embeddings.patch_embedding.weight`),
      graph.weight(`${ROOT}.embeddings.patch_embedding.bias`),
    ],
    { strides: [PATCH_PX, PATCH_PX] },
  );
  return graph.op('Add', [
    graph.permute(patches, [1, WIDTH, PATCHES], [0, 2, 1]),
    graph.weight(`${ROOT}.embeddings.position_embedding.weight`),
  ]);
}

function encoderLayer(graph: Graph, layer: string, input: string): string {
  const linear = (
    name: string,
    value: string,
    multiply = rowScaledLinear,
  ): string =>
    graph.op('Add', [
      multiply(graph, value, `${layer}.${name}.weight`),
      graph.weight(`${layer}.${name}.bias`),
    ]);

  const normal = normalise(graph, `${layer}.layer_norm1`, input);
  const attended = graph.op(
    'MultiHeadAttention',
    ['q', 'k', 'v'].map(part => linear(`self_attn.${part}_proj`, normal)),
    { num_heads: HEADS },
  );
  const mixed = graph.op('Add', [
    input,
    linear('self_attn.out_proj', attended),
  ]);
  const inner = linear(
    'mlp.fc1',
    normalise(graph, `${layer}.layer_norm2`, mixed),
  );
  // These inputs have outliers beside which 8 bits would lose the rest.
  return graph.op('Add', [
    mixed,
    linear('mlp.fc2', graph.op('FastGelu', [inner]), exactLinear),
  ]);
}

function mergeIntoCells(graph: Graph, state: string): string {
  const cellSide = PATCH_SIDE / GRID_SIDE;
  const normal = normalise(graph, `${ROOT}.post_layernorm`, state);
  const cells = graph.permute(
    normal,
    [GRID_SIDE, cellSide, GRID_SIDE, cellSide * WIDTH],
    [0, 2, 1, 3],
  );
  return blockScaledLinear(
    graph,
    graph.reshape(cells, [GRID_CELLS, -1]),
    'model.connector.modality_projection.proj.weight',
  );
}

function normalise(graph: Graph, name: string, value: string): string {
  return graph.op(
    'LayerNormalization',
    [value, graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)],
    { epsilon: { float: NORM_EPSILON } },
  );
}
