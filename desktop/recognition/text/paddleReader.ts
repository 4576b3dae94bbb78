/** PaddleOCR's recogniser knows only Chinese and unaccented Latin letters, but reads them on signs and in handwriting too. */
import fs from 'node:fs';
import { widthInEms } from '../../../src/photo/page/lettering';
import { type Grey, paint, shadeAt } from './grey';
import { paddleFile, runPaddle } from './paddleModels';
import { overallConfidence, type Reading } from './reading';

const MODEL = 'ch_PP-OCRv4_rec_infer.onnx';
const HEIGHT_PX = 48;
const MIN_WIDTH_PX = 96;
/** The network rates nonsense at 0.8; raised to this power, its confidences compare with Tesseract's. */
const CONFIDENCE_POWER = 3;
/** It passes over letters that it doesn't know, so a text that fills less of its line than this is incomplete. */
const FULL_COVERAGE = { chinese: 0.95, latin: 0.5 };

let alphabet: string[] | undefined;

export async function readWithPaddle(line: Grey): Promise<Reading> {
  // The network's first class is "no letter here" and its last is the space.
  alphabet ??= [
    '',
    ...fs
      .readFileSync(paddleFile('ppocr_keys_v1.txt'), 'utf8')
      .split('\n')
      .filter(Boolean),
    ' ',
  ];
  const step = line.height / HEIGHT_PX;
  const scaled = paint(
    Math.max(MIN_WIDTH_PX, Math.round(line.width / step)),
    HEIGHT_PX,
    (x, y) => shadeAt(line, (x + 0.5) * step, (y + 0.5) * step),
  );
  const area = scaled.data.length;
  const planes = new Float32Array(3 * area).map(
    (_, index) => scaled.data[index % area] / 127.5 - 1,
  );
  const { data, dims } = await runPaddle(MODEL, planes, scaled);

  const letters: Reading['words'] = [];
  let previous = 0;
  for (let start = 0; start < data.length; start += dims[2]) {
    let best = 0;
    for (let index = 1; index < dims[2]; index++) {
      best = data[start + index] > data[start + best] ? index : best;
    }
    if (best !== 0) {
      const held = best === previous ? letters.pop() : undefined;
      letters.push({
        text: alphabet[best],
        confidence: Math.max(
          data[start + best] ** CONFIDENCE_POWER,
          held?.confidence ?? 0,
        ),
      });
    }
    previous = best;
  }
  const reading = asReading(letters);
  const coverage = widthInEms(reading.text) / (line.width / line.height);
  const full =
    FULL_COVERAGE[/\p{Script=Han}/u.test(reading.text) ? 'chinese' : 'latin'];
  return {
    ...reading,
    confidence: reading.confidence * Math.min(1, coverage / full),
  };
}

/** A word is as sure as its least sure letter; each Chinese character is a word. */
function asReading(letters: Reading['words']): Reading {
  const text = letters.map(letter => letter.text).join('');
  const words = [...text.matchAll(/[!-\u024f]+|\S/gu)].map(
    ({ 0: word, index }) => ({
      text: word,
      confidence: Math.min(
        1,
        ...letters
          .slice(index, index + word.length)
          .map(letter => letter.confidence),
      ),
    }),
  );
  return {
    text: text.trim(),
    confidence: overallConfidence(
      letters.filter(letter => letter.text !== ' '),
    ),
    words,
  };
}
