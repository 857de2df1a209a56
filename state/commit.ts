import type { LogError } from "@/libs/ports";
import type { OnProgress } from "@/libs/progress";
import { createQueue } from "@/libs/queue";
import type { Changes, Repository } from "@/libs/repository";

/** The one way that screens write. It resolves once everything in memory shows the change. */
export type Commit = (
  changes: Changes,
  onProgress?: OnProgress,
) => Promise<void>;

export type ChangeListener = (changes: Changes) => Promise<void> | void;

export function createCommit(
  repository: Repository,
  listeners: ChangeListener[],
  logError: LogError,
): Commit {
  // One at a time, so that each refresh starts from the result of the last.
  const enqueue = createQueue();

  return (changes, onProgress) =>
    enqueue(async () => {
      await repository.write(changes, onProgress);
      // The write stands, so a listener's failure must not be reported as its own.
      const heard = listeners.map(async (listen) => listen(changes));
      await Promise.all(heard.map((outcome) => outcome.catch(logError)));
    });
}
