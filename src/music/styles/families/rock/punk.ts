/** Flat-out downstrokes on power chords. */
import type { Groove } from '../../band';
import { FILLS } from '../../library/fills';
import { ROCK_HARMONY } from '../../library/harmonies/rock';
import { answers, lead } from '../../library/players';
import { BACKBEAT } from '../../library/rhythms';
import { KITS, SOUNDS } from '../../library/sounds';
import type { Style } from '../../style';

const GROOVE: Groove = { kick: 'X x X x', snare: '. X . Xx', floorTom: 'xo' };

export const PUNK: Style = {
  id: 'punk',
  name: 'Punk',
  about: 'Fast, loud and simple',
  keywords: ['punk rock', 'pop punk', 'emo', 'hardcore', 'skate punk'],
  tempo: { min: 160, max: 190 },
  beatsPerBar: 4,
  swing: 0.5,
  harmony: ROCK_HARMONY,
  melody: { syncopation: 0.35, pace: 3.6, pentatonic: 0.5, melisma: 0.05 },
  vocal: {
    register: 'lower',
    vibrato: 0.08,
    scoop: 0.4,
    breathiness: 0.05,
    reverb: 0.18,
    echo: 0.1,
  },
  band: {
    roomSec: 0.9,
    openers: ['guitar'],
    tag: 'X. X. X. XX',
    core: [
      {
        role: 'drums',
        sound: KITS.studio,
        channel: { gainDb: -5.5 },
        plays: {
          1: GROOVE,
          2: { ...GROOVE, kick: 'Xx .x Xx ..', pedal: 'x' },
          3: { kick: 'X x X x', snare: '.X', openHat: 'x' },
          4: { kick: 'X Xx.. X Xx..', snare: '.X', ride: 'X' },
        },
        fills: FILLS.toms,
        trimDb: { openHat: -2, ride: -2, crash: -2, kick: 2 },
      },
      {
        role: 'bass',
        sound: SOUNDS.pickedBass,
        channel: { gainDb: 1, drive: 0.3 },
        centre: 37,
        plays: { 0: 'X - - -', 1: 'Xx' },
      },
      {
        role: 'guitar',
        sound: SOUNDS.distortedGuitar,
        channel: { gainDb: -4.5, pan: -0.55, lowPassHz: 3800 },
        grip: 'power',
        plays: {
          0: 'X - - -',
          1: ['mm', 'Xm mm mm mm'],
          2: 'Xm mX mm Xx',
          3: 'Xx',
        },
      },
      lead(SOUNDS.distortedGuitar, 69),
    ],
    extras: [
      {
        role: 'guitar',
        sound: SOUNDS.drivenGuitar,
        channel: { gainDb: -6.5, pan: 0.7, lowPassHz: 3800 },
        grip: 'power',
        plays: { 2: 'X - - -', 3: 'X- xx -x xx', 4: 'Xx' },
      },
      answers(SOUNDS.drivenGuitar, 69),
      {
        role: 'drums',
        sound: KITS.percussion,
        channel: { gainDb: -13, pan: 0.3 },
        plays: { 4: { clap: BACKBEAT, tambourine: 'xo' } },
      },
    ],
  },
};
