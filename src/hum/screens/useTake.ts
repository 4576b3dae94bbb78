/** One try at a tune: recorded, read, and made the draft's. A try that holds no tune leaves the draft as it was. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { DraftTune } from '../../create/draft';
import { editDraft } from '../../create/draftStore';
import { useServices } from '../../navigation/servicesContext';
import { player } from '../../player/playerStore';
import { useKeepAwake } from '../../surfaces/useKeepAwake';
import type { Moment } from '../liveTrack';
import { record, type Ending } from '../record';
import { discardHumFile, newHumPath } from './draftHum';

export type Take = {
  phase: 'idle' | 'recording' | 'reading';
  moments: Moment[];
  /** How the last try ended, or why it could not start. */
  outcome?: Ending | 'denied' | 'absent';
  error: Error | null;
  start(): void;
  stop(): void;
};

export function useTake(read: (path: string) => Promise<DraftTune>): Take {
  const { platform } = useServices();
  const [moments, setMoments] = useState<Moment[]>([]);
  const [reading, setReading] = useState(false);
  const end = useRef<(ending: Ending) => void>(undefined);
  const onScreen = useRef(false);

  async function run(): Promise<Take['outcome']> {
    const asked = new Promise<Ending>(resolve => (end.current = resolve));
    const access = await platform.recorder.requestAccess();
    if (access !== 'granted') {
      return access;
    }
    player.pause();
    const path = await newHumPath(platform.files, 'wav');
    // Not sooner: on Android, the question about access sends the app to the background too.
    const leaving = AppState.addEventListener(
      'change',
      state => state === 'background' && end.current?.('interrupted'),
    );
    let kept = false;
    try {
      const ending = await record(platform, path, asked, fresh =>
        setMoments(earlier => earlier.concat(fresh)),
      );
      // Going back while recording is how a try is given up.
      if (onScreen.current) {
        setReading(true);
        editDraft({ hum: await read(path) });
        kept = true;
      }
      return ending;
    } finally {
      leaving.remove();
      if (!kept) {
        discardHumFile(platform.files, path);
      }
    }
  }
  const { mutate, data, error, isPending } = useMutation({ mutationFn: run });
  useKeepAwake(isPending);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
      end.current?.('stopped');
    };
  }, []);

  return {
    phase: !isPending ? 'idle' : reading ? 'reading' : 'recording',
    moments,
    outcome: data,
    error,
    start() {
      setMoments([]);
      setReading(false);
      mutate();
    },
    stop: () => end.current?.('stopped'),
  };
}
