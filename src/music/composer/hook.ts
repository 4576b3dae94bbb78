/** Which lines a song should be remembered by, and where its format promises to put them. */
import { hasWords, type Brief, type Lyric, type Stanza } from './brief';

/** A longer passage returns only in part. */
export const MOST_REPEATED_LINES = 8;
const REFRAIN_LINES = 4;

const isFeatured = ({ featured }: Lyric): boolean => featured >= 0;

export const opensOnHook = ({ format }: Brief): boolean =>
  format === 'striking' || format === 'shortVideo';

/** The written chorus or, where there is none, the lines that will serve as one. */
export function refrainOf({
  stanzas,
  format,
}: Pick<Brief, 'format' | 'stanzas'>): Lyric[] {
  const chorus = stanzas.find(({ kind }) => kind === 'chorus');
  if (chorus && chorus.lyrics.length <= MOST_REPEATED_LINES) {
    return chorus.lyrics;
  }
  const verses = stanzas.filter(({ kind }) => kind === 'verse');
  const source =
    chorus ??
    verses.find(({ lyrics }) => lyrics.some(isFeatured)) ??
    verses[0] ??
    stanzas[0];
  const lyrics = source.lyrics.filter(hasWords);
  const featured = Math.max(0, lyrics.findIndex(isFeatured));
  const start =
    format === 'striking' ? featured : featured - (featured % REFRAIN_LINES);
  return lyrics.slice(start, start + REFRAIN_LINES);
}

/** The short formats have no time to work up to a chorus, so a stanza becomes one. */
export function withChorus(brief: Brief): Brief {
  const { format, stanzas } = brief;
  const hook =
    format === 'jingle15'
      ? stanzas.at(-1)
      : format === 'shortVideo'
        ? stanzas[0]
        : undefined;
  if (stanzas.some(({ kind }) => kind === 'chorus')) {
    return brief;
  }
  return {
    ...brief,
    stanzas: stanzas.map((stanza): Stanza =>
      stanza === hook ? { ...stanza, kind: 'chorus' } : stanza,
    ),
  };
}

/** A jingle ends on its brand. A short video opens on its hook, as does a striking song, whose line also leads each chorus. */
export function withHookPlaced(brief: Brief): Brief {
  const { format, stanzas } = brief;
  const lines = stanzas.flatMap(({ lyrics }) => lyrics.filter(hasWords));
  const featured = lines.filter(isFeatured).at(-1);
  if (format === 'jingle15' && featured && featured !== lines.at(-1)) {
    return {
      ...brief,
      stanzas: [...stanzas, { kind: 'outro', lyrics: [featured] }],
    };
  }
  if (!opensOnHook(brief)) {
    return brief;
  }
  const hook = featured ?? refrainOf(brief).find(hasWords)!;
  const leads = ({ lyrics }: Stanza): boolean => {
    const first = lyrics.find(hasWords)!;
    return first === hook || isFeatured(first);
  };
  const led = stanzas.map(stanza =>
    featured && stanza.kind === 'chorus' && !leads(stanza)
      ? { ...stanza, lyrics: [hook, ...stanza.lyrics] }
      : stanza,
  );
  return {
    ...brief,
    stanzas: leads(led[0]) ? led : [{ kind: 'intro', lyrics: [hook] }, ...led],
  };
}
