/** What a version is called among the others of its song. */
import { i18n } from '../i18n';
import { styleName } from '../library/styleName';
import type { Song } from '../storage/records';
import { clockTime } from '../ui/figures';

/** `index` is its place in the group, from 0. */
export function versionName(song: Song, index: number): string {
  const { versionKind, instrumental } = song;
  const kind =
    versionKind === 'workshop' && instrumental ? 'instrumental' : versionKind;
  return i18n.t(`versions.names.${kind}`, {
    number: index + 1,
    line: (song.editedLine ?? 0) + 1,
    moment: clockTime(song.redoFromSec ?? 0),
    length: clockTime(song.durationSec),
    quality: i18n.t(`versions.qualities.${song.quality}`),
    style: styleName(song.styleId),
  });
}
