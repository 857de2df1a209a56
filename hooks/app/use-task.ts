import { useRef, useState } from "react";
import { explain, type Explanation } from "@/libs/errors";
import type { OnProgress } from "@/libs/progress";
import { haptics } from "@/state/haptics";

type Task<Job> = {
  /** Does nothing while an earlier job is running, so a double tap starts one. */
  run(job: Job): void;
  /** Why the last job failed. */
  failure: Explanation | null;
};

export function useTask(): Task<() => Promise<void>> {
  const running = useRef(false);
  const [failure, setFailure] = useState<Explanation | null>(null);

  async function run(job: () => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    try {
      await job();
    } catch (error) {
      haptics.refuse();
      setFailure(explain(error));
    }
    running.current = false;
  }

  return { run, failure };
}

export type LongTask = Task<(onProgress: OnProgress) => Promise<void>> & {
  /** From 0 to 1 while a job runs, and otherwise null. */
  progress: number | null;
};

export function useLongTask(): LongTask {
  const { run, failure } = useTask();
  const [progress, setProgress] = useState<number | null>(null);

  return {
    progress,
    failure,
    run: (job) =>
      run(() => {
        setProgress(0);
        return job(setProgress).finally(() => setProgress(null));
      }),
  };
}
