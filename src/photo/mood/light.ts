/** Sums up a thumbnail's light and colour. */
import type { Pixels } from '../../platform/images';

const SHADOW_BELOW = 0.16;

export type Light = {
  /** From 0 for black to 1 for white. */
  brightness: number;
  /** The mean gap between a pixel's strongest and weakest channel: 0 for grey, 0.3 and up for vivid. */
  colour: number;
  /** Red minus blue: above 0.15 in lamplight, below 0 under open sky. */
  warmth: number;
  /** How far the pixels' tints stray from the photo's own: near 0 for black-and-white or sepia. */
  variety: number;
  /** The share of pixels that are nearly black. */
  shadow: number;
};

export function measureLight({ data, width, height }: Pixels): Light {
  const count = width * height;
  let brightness = 0;
  let colour = 0;
  let warmth = 0;
  let greenness = 0;
  let tintSquared = 0;
  let shadow = 0;
  for (let at = 0; at < 4 * count; at += 4) {
    const red = data[at] / 255;
    const green = data[at + 1] / 255;
    const blue = data[at + 2] / 255;
    const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    const greenTint = green - (red + blue) / 2;
    brightness += luma / count;
    colour += (Math.max(red, green, blue) - Math.min(red, green, blue)) / count;
    warmth += (red - blue) / count;
    greenness += greenTint / count;
    tintSquared += ((red - blue) ** 2 + greenTint ** 2) / count;
    shadow += luma < SHADOW_BELOW ? 1 / count : 0;
  }
  const variety = Math.sqrt(
    Math.max(0, tintSquared - warmth ** 2 - greenness ** 2),
  );
  return { brightness, colour, warmth, variety, shadow };
}
