/** What the app has learned, as screens read and change it. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { LISTS } from '../library/queries';
import { useServices } from '../navigation/servicesContext';
import type { SongOrder } from '../storage/records';
import type { Field, Learned, SignalKind, Signals } from '../storage/signals';
import { recordListens } from './listens';

const LEARNED = ['learned'];

export function useLearned(): UseQueryResult<Learned> {
  const { signals } = useServices();
  return useQuery({ queryKey: LEARNED, queryFn: signals.read });
}

export function useSignalOn(kind: SignalKind): boolean {
  return !useLearned().data?.off.includes(kind);
}

/** The values that the user has made songs with, the most used first. */
export function useUsual(field: Field): string[] {
  return (useLearned().data?.choices ?? [])
    .filter(choice => choice.field === field)
    .map(({ value }) => value);
}

export function useListenCount(): UseQueryResult<number> {
  const { signals } = useServices();
  return useQuery({
    queryKey: [...LISTS, 'listens'],
    queryFn: signals.countListens,
  });
}

function useChange<Given>(
  change: (signals: Signals, given: Given) => Promise<void>,
): UseMutationResult<void, Error, Given> {
  const { signals } = useServices();
  const client = useQueryClient();
  return useMutation({
    scope: { id: 'signals' },
    mutationFn: given => change(signals, given),
    onSettled: () =>
      Promise.all(
        [LEARNED, LISTS].map(queryKey =>
          client.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

export function useSwitch(
  kind: SignalKind,
): UseMutationResult<void, Error, boolean> {
  return useChange((signals, on) => signals.setEnabled(kind, on));
}

export function useForget(): UseMutationResult<void, Error, SignalKind> {
  return useChange((signals, kind) => signals.forget(kind));
}

export function useNoteOrder(): UseMutationResult<void, Error, SongOrder> {
  return useChange((signals, { proposal, quality }) =>
    signals.noteChoices({
      style: proposal.styleId,
      mood: proposal.mood,
      singer: proposal.voiceId,
      format: proposal.format,
      quality,
    }),
  );
}

/** Counts listens for as long as it is mounted. */
export function useListens(): void {
  const { signals } = useServices();
  const client = useQueryClient();
  useEffect(
    () =>
      recordListens(signals, () =>
        client.invalidateQueries({ queryKey: LISTS }),
      ),
    [signals, client],
  );
}
