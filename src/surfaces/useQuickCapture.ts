/** Takes a link into Create. It never discards anything unasked, and never starts the microphone. */
import { StackActions, useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isStarted } from '../create/draft';
import { editDraft, useDraft } from '../create/draftStore';
import type { Routes } from '../navigation/routes';
import { useServices } from '../navigation/servicesContext';
import { readLink, type Way } from './link';

/** What stands between a link and its screen. */
type Obstacle = { kind: 'draft'; way: Way } | { kind: 'denied' | 'absent' };

export type QuickCapture = {
  obstacle?: Obstacle;
  follow(url: string): void;
  /** Opens the way with the draft as it is. */
  open(way: Way): void;
  dismiss(): void;
};

export function useQuickCapture(): QuickCapture {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { camera } = useServices().platform;
  const client = useQueryClient();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const dismiss = (): void => setObstacle(undefined);
  const isCreating = (): boolean =>
    navigation.getState()?.routes.some(({ name }) => name === 'Create');

  async function openCamera(): Promise<void> {
    const access = await camera.requestAccess();
    if (access === 'granted') {
      navigation.navigate('Camera');
    } else {
      setObstacle({ kind: access });
    }
  }

  function open(way: Way): void {
    dismiss();
    navigation.dispatch(
      isCreating() ? StackActions.popTo('Create') : StackActions.push('Create'),
    );
    editDraft({ step: 'source' });
    if (way === 'hum') {
      navigation.navigate('Hum');
    } else if (way === 'capture') {
      navigation.navigate('Capture');
    } else if (way === 'photo' && useDraft.getState().photo) {
      navigation.navigate('Photo');
    } else if (way === 'photo') {
      openCamera().catch(() => setObstacle({ kind: 'absent' }));
    }
  }

  return {
    obstacle,
    follow(url) {
      const way = readLink(url);
      // Leaving a screen gives up the recording that it is making or reading.
      if (!way || (isCreating() && client.isMutating())) {
        return;
      }
      if (isStarted(useDraft.getState())) {
        setObstacle({ kind: 'draft', way });
      } else {
        open(way);
      }
    },
    open,
    dismiss,
  };
}
