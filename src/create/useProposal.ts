/** The draft as a Proposal, with its faults. Fitting the music to the words takes a moment, so it waits for a pause in the typing. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Proposal } from '../music/score/proposal';
import type { Draft, Errors, LyricsMode } from './draft';
import { findErrors, proposalOf } from './order';

const PAUSE_MS = 300;

export function useProposal(
  draft: Draft,
  mode: LyricsMode,
): UseQueryResult<{ proposal: Proposal; faults: Errors }> {
  const [settled, setSettled] = useState(draft);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(draft), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  return useQuery({
    queryKey: ['proposal', settled, mode],
    queryFn: async () => {
      const proposal = await proposalOf(settled, mode);
      return { proposal, faults: await findErrors(proposal) };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
