/** Long work that a screen starts, watches and stops. It keeps the phone awake, and stops when the screen goes. */
import { useEffect, useRef, useState } from 'react';
import { useKeepAwake } from '../../surfaces/useKeepAwake';
import type { Task } from '../task';

export type TaskState<Order, Result> =
  | { phase: 'idle' }
  | { phase: 'running'; order: Order; done: number }
  | { phase: 'ended'; result: Result }
  | { phase: 'failed'; order: Order; error: unknown };

type Handle<Order, Result> = {
  state: TaskState<Order, Result>;
  start(order: Order): Promise<void>;
  /** Work that throws on being stopped goes back to idle, with no error. */
  stop(): void;
  /** Stops, and hears no more from the work. */
  abandon(): void;
};

export function useTask<Order, Result>(
  work: (order: Order, task: Task) => Promise<Result>,
): Handle<Order, Result> {
  const [state, setState] = useState<TaskState<Order, Result>>({
    phase: 'idle',
  });
  const running = useRef<AbortController>(null);
  useKeepAwake(state.phase === 'running');
  useEffect(() => () => running.current?.abort(), []);

  async function start(order: Order): Promise<void> {
    if (running.current) {
      return;
    }
    const run = (running.current = new AbortController());
    const show = (next: TaskState<Order, Result>): void => {
      if (running.current === run) {
        running.current = next.phase === 'running' ? run : null;
        setState(next);
      }
    };
    const onProgress = (done: number): void =>
      show({ phase: 'running', order, done });
    onProgress(0);
    try {
      show({
        phase: 'ended',
        result: await work(order, { signal: run.signal, onProgress }),
      });
    } catch (error) {
      show(
        run.signal.aborted
          ? { phase: 'idle' }
          : { phase: 'failed', order, error },
      );
    }
  }

  return {
    state,
    start,
    stop: () => running.current?.abort(),
    abandon() {
      running.current?.abort();
      running.current = null;
      setState({ phase: 'idle' });
    },
  };
}
