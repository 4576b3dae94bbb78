/** The qualities that a song can be made in, and the one that a draft starts on. */
import { useEffect, useState } from 'react';
import { useUsual } from '../../learning/queries';
import { QUALITIES } from '../../music/score/proposal';
import type { Quality } from '../../music/score/proposal';
import { usePack } from '../../packs/screens/usePack';
import { isStarted } from '../draft';
import { editDraft, useDraft } from '../draftStore';

export function useQualities(): Quality[] {
  const installed = usePack('quality').state === 'installed';
  return QUALITIES.filter(quality => quality !== 'quality' || installed);
}

/** A new draft takes the user's usual quality, and one whose pack has been removed takes the next best. */
export function useSuitedQuality(): void {
  const offered = useQualities();
  const [isNew] = useState(() => !isStarted(useDraft.getState()));
  const usual = useUsual('quality').find((value): value is Quality =>
    offered.includes(value as Quality),
  );
  const isGone = useDraft(({ quality }) => !offered.includes(quality));
  useEffect(() => {
    if (isNew && usual) {
      editDraft({ quality: usual });
    }
  }, [isNew, usual]);
  useEffect(() => {
    if (isGone) {
      editDraft({ quality: 'standard' });
    }
  }, [isGone]);
}
