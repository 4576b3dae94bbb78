/** Ways of looking into what a band plays. */
import { arrange } from '../src/music/arranger/arrange';
import { findStyle } from '../src/music/styles/catalogue';
import { runInSlices } from '../src/music/work';

/** More than any player strays from the beat. */
export const LOOSE_SEC = 0.03;

export const play = (score, quality = 'standard') =>
  runInSlices(arrange(score, quality));
export const notesOf = ({ parts }) => parts.flatMap(part => part.notes);
export const within = (notes, { startSec, durSec }) =>
  notes.filter(
    note =>
      note.startSec + LOOSE_SEC >= startSec &&
      note.startSec + LOOSE_SEC < startSec + durSec,
  );

export function partsIn(score, { parts }, ...roles) {
  const { core, extras } = findStyle(score.styleId).band;
  const names = [...core, ...extras]
    .filter(({ role }) => roles.includes(role))
    .map(player => player.name ?? player.sound.name);
  return parts.filter(({ name }) => names.includes(name));
}
