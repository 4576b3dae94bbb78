import { audition } from './audition';
import { cli } from './cli';
import { common } from './common';
import { covers } from './covers';
import { create } from './create';
import { exporting } from './exporting';
import { generation } from './generation';
import { hum } from './hum';
import { library } from './library';
import { music } from './music';
import { notation } from './notation';
import { notebook } from './notebook';
import { packs } from './packs';
import { photo } from './photo';
import { photoStep } from './photoStep';
import { player } from './player';
import { playlists } from './playlists';
import { settings } from './settings';
import { storage } from './storage';
import { surfaces } from './surfaces';
import { versions } from './versions';
import { writing } from './writing';

export const en = {
  audition,
  cli,
  common,
  covers,
  create,
  exporting,
  generation,
  hum,
  library,
  music,
  notation,
  notebook,
  packs,
  photo,
  photoStep,
  player,
  playlists,
  settings,
  storage,
  surfaces,
  versions,
  writing,
} as const;
