/** The language model, as the Notebook uses it. */
import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { newSeed } from '../music/random';
import type { Language } from '../music/score/proposal';
import { useServices } from '../navigation/servicesContext';
import { whatAbout } from '../storage/orders';
import type { WholeSong } from '../storage/records';
import { suggestIdea } from '../writing/idea';

/** Worded for the user. Nothing while ideas can be had, or until the model has said. */
export function useWhyNoIdea(language: Language): string | undefined {
  const { t } = useTranslation();
  const { languageModel } = useServices().platform;
  const { data = 'available', isError } = useQuery({
    queryKey: ['availability', language],
    queryFn: () => languageModel.availability(language),
    staleTime: 0,
  });
  const availability = isError ? 'notReady' : data;
  return availability === 'available'
    ? undefined
    : t(`notebook.noModel.${availability}`);
}

/** Each idea differs from those before it. Leaving the screen stops the model. */
export function useIdea(
  { score, sourceId }: WholeSong,
  line: number,
  onIdea: (text: string) => void,
): UseMutationResult<string, Error, void> {
  const { platform, library } = useServices();
  const seen = useRef<string[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  return useMutation({
    async mutationFn() {
      const { signal } = (running.current = new AbortController());
      return suggestIdea(platform.languageModel, {
        score,
        line,
        signal,
        about: whatAbout(await library.getSource(sourceId)),
        seed: newSeed(),
        seen: seen.current,
      });
    },
    onSuccess(idea) {
      seen.current.push(idea);
      onIdea(idea);
    },
  });
}
