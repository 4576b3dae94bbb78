import { audition } from './audition';
import { cli } from './cli';
import { common } from './common';
import { create } from './create';
import { generation } from './generation';
import { hum } from './hum';
import { library } from './library';
import { music } from './music';
import { notebook } from './notebook';
import { photo } from './photo';
import { photoStep } from './photoStep';
import { player } from './player';
import { writing } from './writing';

export const en = {
  audition,
  cli,
  common,
  create,
  generation,
  hum,
  library,
  music,
  notebook,
  photo,
  photoStep,
  player,
  writing,
} as const;
