/** The language model, as Create uses it: whether there is one, and the proposal that it is writing. */
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { describeError } from '../../i18n';
import { MAX_SEED } from '../../music/random';
import type { Language, Passage } from '../../music/score/proposal';
import { useServices } from '../../navigation/servicesContext';
import type { Availability } from '../../platform/languageModel';
import { propose } from '../../writing/propose';
import { deriveBrief, draftName } from '../draft';
import { editDraft, useDraft } from '../draftStore';
import { withProposal } from './stanzas';

type Attempt = {
  /** The lines so far, for as long as the model is writing. */
  arriving?: Passage[];
  error?: string;
};

export type Writer = Attempt & {
  /** Undefined until the model has said. */
  availability: Availability | undefined;
  /** The draft changes only when a whole proposal has arrived. */
  start(): void;
  stop(): void;
};

export function useWriter(language: Language): Writer {
  const { languageModel } = useServices().platform;
  const { data, isError } = useQuery({
    queryKey: ['availability', language],
    queryFn: () => languageModel.availability(language),
    staleTime: 0,
  });
  const [attempt, setAttempt] = useState<Attempt>({});
  const running = useRef<AbortController>(null);
  const failures = useRef(0);

  const stop = useCallback(() => {
    running.current?.abort();
    setAttempt({});
  }, []);
  useEffect(() => stop, [stop]);

  const start = useCallback(async () => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (next: Attempt): void => {
      if (!signal.aborted) {
        setAttempt(next);
      }
    };
    const draft = useDraft.getState();
    const brief = deriveBrief(draft);
    // Someone who brought a poem and then asks for a proposal gets one on its first line.
    const sentence = brief.sentence || (brief.subject ? '' : draftName(draft));
    // The next seed takes the next angle, and a retry never asks the very same questions.
    const seed = (draft.seed + 1 + failures.current) % MAX_SEED;
    show({ arriving: [] });
    try {
      const proposal = await propose(
        languageModel,
        { ...brief, sentence },
        {
          seed,
          signal,
          onProgress: passages => show({ arriving: passages }),
        },
      );
      if (!signal.aborted) {
        editDraft(latest => withProposal(latest, proposal, seed));
      }
      failures.current = 0;
      show({});
    } catch (error) {
      failures.current++;
      show({ error: describeError(error) });
    }
  }, [languageModel]);

  return { ...attempt, availability: isError ? 'notReady' : data, start, stop };
}
