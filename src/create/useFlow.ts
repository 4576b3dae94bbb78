/** Moving through Create: back, next once a step is in order, and at last the job. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { describeError } from '../i18n';
import { useNoteOrder } from '../learning/queries';
import { useServices } from '../navigation/servicesContext';
import type { Job } from '../storage/records';
import { hasErrors } from './checks';
import type { Draft, Errors, LyricsMode } from './draft';
import { discardDraft, editDraft, useDraft } from './draftStore';
import { findErrors, orderOf } from './order';
import { STEPS } from './steps/steps';

/** Why the last try at going on was refused. It is shown until the draft changes. */
type Refusal = { draft: Draft; errors: Errors; failure?: string };

export type Flow = {
  refusal: Refusal | undefined;
  index: number;
  starting: boolean;
  back(): void;
  next(): void;
  generate(): void;
};

export function useFlow(
  draft: Draft,
  mode: LyricsMode,
  onStarted: (job: Job) => void,
): Flow {
  const { jobs } = useServices();
  const { mutate: noteOrder } = useNoteOrder();
  const [refusal, setRefusal] = useState<Refusal>();
  const index = STEPS.findIndex(step => step.name === draft.step);

  const start = useMutation({
    mutationFn: async () => {
      const order = await orderOf(draft, mode);
      const errors = await findErrors(order.proposal);
      if (hasErrors(errors)) {
        editDraft({ step: 'proposal' });
        setRefusal({ draft: useDraft.getState(), errors });
        return;
      }
      onStarted(await jobs.start(order));
      noteOrder(order);
      // Words typed while the job was starting are not in it, so they stay.
      if (useDraft.getState() === draft) {
        discardDraft();
      }
    },
    onError: error =>
      setRefusal({
        draft: useDraft.getState(),
        errors: {},
        failure: describeError(error),
      }),
  });

  return {
    refusal: refusal?.draft === draft ? refusal : undefined,
    index,
    starting: start.isPending,
    back: () => editDraft({ step: STEPS[index - 1].name }),
    next() {
      Keyboard.dismiss();
      const errors = STEPS[index].check?.(draft, mode) ?? {};
      if (hasErrors(errors)) {
        setRefusal({ draft, errors });
      } else {
        editDraft({ step: STEPS[index + 1].name });
      }
    },
    generate() {
      Keyboard.dismiss();
      setRefusal(undefined);
      start.mutate();
    },
  };
}
