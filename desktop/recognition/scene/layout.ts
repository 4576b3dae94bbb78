/** SmolVLM-256M's dimensions and the files that set-up makes of it, shared by the code that builds them and the code that runs them. */

/** The size that the model was trained on. Smaller tiles are quicker, but it then takes cats for dogs. */
export const TILE_PX = 512;
/** The language model sees the tile as a grid of this many cells a side, one token each. */
export const GRID_SIDE = 8;
export const GRID_CELLS = GRID_SIDE * GRID_SIDE;

export const TEXT_WIDTH = 576;
export const TEXT_LAYERS = 30;
export const KEY_HEADS = 3;
export const HEAD_WIDTH = 64;
export const MAX_POSITIONS = 256;

/** The encoder is cut into stages, so that only one is in memory at a time. */
export const VISION_FILES = [1, 2, 3, 4].map(stage => `vision-${stage}.onnx`);
export const DECODER_FILE = 'decoder.onnx';
export const TOKENIZER_FILE = 'tokenizer.json';

/** The decoder's memory: it takes each of these with `past_` in front, and returns it grown. */
export const CACHE_NAMES = Array.from({ length: TEXT_LAYERS }, (_, layer) => [
  `keys_${layer}`,
  `values_${layer}`,
]).flat();

/** The attention heads that stay most closely on whatever is being named. */
export const WATCHED_HEADS = [
  { layer: 4, head: 0 },
  { layer: 8, head: 0 },
  { layer: 8, head: 1 },
  { layer: 23, head: 1 },
  { layer: 28, head: 2 },
];
