import { useRef, useState } from "react";
import { explain, type Explanation } from "@/libs/errors";
import type { OnProgress } from "@/libs/progress";
import { haptics } from "./haptics";

export type Task = {
  /** Does nothing while an earlier job is running, so a double tap starts one. */
  run(job: (onProgress: OnProgress) => Promise<void>): void;
  /** From 0 to 1 while a job runs, and otherwise null. */
  progress: number | null;
  /** Why the last job failed. */
  failure: Explanation | null;
};

export function useTask(): Task {
  const running = useRef(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<Explanation | null>(null);

  async function run(
    job: (onProgress: OnProgress) => Promise<void>,
  ): Promise<void> {
    if (running.current) return;
    running.current = true;
    setProgress(0);
    setFailure(null);
    try {
      await job(setProgress);
    } catch (error) {
      haptics.refuse();
      setFailure(explain(error));
    } finally {
      running.current = false;
      setProgress(null);
    }
  }

  return { run, progress, failure };
}
