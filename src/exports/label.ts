/** The title, lyrics, cover and marker that an exported audio file carries. */
import { styleName } from '../library/styleName';
import type { Score } from '../music/score/score';
import { oneLine } from '../notation/oneLine';
import type { Label } from '../platform/audioFiles';
import { AI_XMP, audioTags } from './marker';

/** Half of a surrogate pair has no UTF-8 form. */
const tagText = (text: string): string => oneLine(text.replace(/\p{Cs}/gu, ''));

function lyricsOf({ sections }: Score): string {
  return sections
    .map(({ lines }) => lines.map(({ text }) => tagText(text)).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function labelOf(score: Score, cover: string | undefined): Label {
  const lyrics = lyricsOf(score);
  return {
    tags: {
      ...audioTags({ ...score, title: tagText(score.title) }),
      GENRE: styleName(score.styleId),
      ...(lyrics && { LYRICS: lyrics }),
    },
    xmp: AI_XMP,
    cover,
  };
}
