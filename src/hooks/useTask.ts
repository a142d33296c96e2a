import { atom, useSetAtom, type Atom } from 'jotai';
import { useEffect, useState } from 'react';

import type { TaskOptions } from '../services/analysis/sessionSnapshot';

type Task<Result> = (options: TaskOptions) => Promise<Result>;

export interface TaskState<Result> {
  status: 'running' | 'completed' | 'failed' | 'cancelled';
  /** The last completed run's result. It stays while a newer run is in progress. */
  result: Result | undefined;
  /** From 0 to 1. An atom, so that progress re-renders only its indicator. */
  progressAtom: Atom<number>;
  cancel: () => void;
  restart: () => void;
}

interface Run<Result> {
  task: Task<Result> | null;
  status: TaskState<Result>['status'];
}

/** Runs `task` whenever another function is passed, and aborts the run before it. Null waits. */
export function useTask<Result>(task: Task<Result> | null): TaskState<Result> {
  const [run, setRun] = useState<Run<Result>>({ task, status: 'running' });
  const [result, setResult] = useState<Result>();
  const [progressAtom] = useState(() => atom(0));
  const setProgress = useSetAtom(progressAtom);
  const restart = (): void => setRun({ task, status: 'running' });
  if (run.task !== task) restart();

  useEffect(() => {
    if (run.task === null || run.status !== 'running') return;
    const controller = new AbortController();
    const { signal } = controller;
    setProgress(0);
    run.task({ signal, onProgress: (fraction) => signal.aborted || setProgress(fraction) }).then(
      (value) => {
        if (signal.aborted) return;
        setResult(value);
        setRun((current) => (current === run ? { ...run, status: 'completed' } : current));
      },
      () => setRun((current) => (current === run ? { ...run, status: 'failed' } : current)),
    );
    return () => controller.abort();
  }, [run, setProgress]);

  return {
    status: run.status,
    result,
    progressAtom,
    cancel: () => setRun({ task, status: 'cancelled' }),
    restart,
  };
}
