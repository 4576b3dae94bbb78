/** The machine-readable "made with AI" marker, in IPTC's vocabulary. */
import type { Score } from '../music/score/score';

export const AI_SOURCE_TYPE =
  'http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia';

export const AI_NOTE = 'Made with AI in Linnet';

/** For a format whose only place for the marker is a comment. */
export const AI_COMMENT = `${AI_NOTE}. DigitalSourceType: ${AI_SOURCE_TYPE}`;

export const AI_XMP = `<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/">
   <Iptc4xmpExt:DigitalSourceType>${AI_SOURCE_TYPE}</Iptc4xmpExt:DigitalSourceType>
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`;

export function audioTags(score: Score): Record<string, string> {
  return {
    TITLE: score.title,
    BPM: String(score.tempo),
    COMMENT: AI_COMMENT,
    DIGITALSOURCETYPE: AI_SOURCE_TYPE,
  };
}
