import { useEffect, useState } from 'react';
import type { ProgressCallback } from './importFormat';

/** The longest time that a task computes before the screen paints and handles touches. */
const TIME_SLICE_MS = 80;

type ProgressTask<Result> = (onProgress: ProgressCallback) => Promise<Result>;

interface TaskState<Result> {
  isRunning: boolean;
  fraction: number;
  /** From the last task that finished; it stays while the next one runs. */
  outcome: { result: Result; error?: never } | { error: Error; result?: never } | null;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in time slices whenever its identity changes, and stops the previous run at its next report. */
export function useProgressTask<Result>(task: ProgressTask<Result>): TaskState<Result> {
  const [fraction, setFraction] = useState(0);
  const [finished, setFinished] = useState<{
    task: ProgressTask<Result>;
    outcome: TaskState<Result>['outcome'];
  }>();

  useEffect(() => {
    let isCanceled = false;
    let sliceStartTime = -Infinity;

    async function reportProgress(completedFraction: number): Promise<void> {
      if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
      setFraction(completedFraction);
      await yieldToEventLoop();
      if (isCanceled) throw new Error('Task was canceled');
      sliceStartTime = Date.now();
    }

    reportProgress(0)
      .then(() => task(reportProgress))
      .then(
        (result) => ({ result }),
        (error: Error) => ({ error }),
      )
      .then((outcome) => {
        if (!isCanceled) setFinished({ task, outcome });
      });
    return () => {
      isCanceled = true;
    };
  }, [task]);

  return { isRunning: finished?.task !== task, fraction, outcome: finished?.outcome ?? null };
}
