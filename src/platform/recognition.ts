/** What a photo shows and says. Adapters return raw findings; `photo/` makes every judgement. */
import type { Language } from '../music/score/proposal';
import type { Picture, Rect } from './images';

/** In the picture's pixels, from its top left. */
export type Point = { x: number; y: number };

/** One run of writing. Confidences run from 0 to 1. */
export type TextBox = {
  text: string;
  confidence: number;
  /** Clockwise from the corner where the writing starts, above its first letter. */
  corners: [Point, Point, Point, Point];
  /** Where the recogniser rates single words. */
  words?: { text: string; confidence: number }[];
};

export type Scene = {
  /** A classifier's labels, with confidences from 0 to 1. */
  labels: { text: string; confidence: number }[];
  /** A language model's replies when asked for the main subject, likeliest first; none without a model that sees. */
  descriptions: string[];
  salient?: Rect;
};

export interface Recognition {
  /** Without a language, any of the ten languages' scripts is read. */
  findText(picture: Picture, language?: Language): Promise<TextBox[]>;
  findScene(picture: Picture): Promise<Scene>;
}
