/** Decoding, cropping and encoding pictures. Paths are as in `Files`; every file written is a JPEG with no metadata. */

export type Size = { width: number; height: number };

/** In pixels, from the picture's top left. */
export type Rect = Size & { x: number; y: number };

/** A picture in the app's folder: upright, opaque and of a bounded size. */
export type Picture = Size & { path: string };

/** Four bytes a pixel: red, green, blue, alpha. */
export type Pixels = Size & { data: Uint8Array };

/** Line art on a square. `path` is SVG path data; a shape without `strokeWidth` is filled. */
export type Drawing = {
  side: number;
  background: string;
  shapes: { path: string; colour: string; strokeWidth?: number }[];
};

export interface Images {
  /** Copies a photo from outside the app, reduced to `maxPixels`. Throws a `Problem` for a file that is no whole picture. */
  keep(sourceUri: string, path: string, maxPixels: number): Promise<Picture>;
  /** The picture reduced to fit a square of `maxSide`. */
  pixels(path: string, maxSide: number): Promise<Pixels>;
  crop(from: string, square: Rect, side: number, to: string): Promise<void>;
  draw(drawing: Drawing, path: string): Promise<void>;
}
