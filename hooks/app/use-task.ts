import { useRef, useState } from "react";
import { explain, type Explanation } from "@/libs/errors";
import type { OnProgress } from "@/libs/progress";
import { useServices } from "./use-services";

export type Task<Job = () => Promise<void> | void> = {
  /** Does nothing while an earlier job is running, so a double tap starts one. */
  run(job: Job): void;
  busy: boolean;
  /** Why the last job failed. */
  failure: Explanation | null;
  fail(error: unknown): void;
  clearFailure(): void;
};

/** A job that ends within `graceMs` never shows as busy. */
export function useTask(graceMs = 0): Task {
  const { haptics, logError } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Explanation | null>(null);

  function fail(error: unknown): void {
    logError(error);
    haptics.refuse();
    setFailure(explain(error));
  }

  async function run(job: () => Promise<void> | void): Promise<void> {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    setBusy(graceMs === 0);
    const grace = setTimeout(() => setBusy(true), graceMs);
    try {
      await job();
    } catch (error) {
      fail(error);
    }
    clearTimeout(grace);
    setBusy(false);
    running.current = false;
  }

  return { run, busy, failure, fail, clearFailure: () => setFailure(null) };
}

export type LongTask = Task<(onProgress: OnProgress) => Promise<void>> & {
  /** From 0 to 1 while a job runs, and otherwise null. */
  progress: number | null;
};

export function useLongTask(): LongTask {
  const task = useTask();
  const [progress, setProgress] = useState(0);

  return {
    ...task,
    progress: task.busy ? progress : null,
    run: (job) =>
      task.run(() => {
        setProgress(0);
        return job(setProgress);
      }),
  };
}
