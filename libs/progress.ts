/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** How many records a long job handles between two chances for the screen to draw. */
export const BATCH_SIZE = 2_500;

/** Returns a function to call with the size of each finished part of `total`. A job of one batch is over too soon to report. */
export function trackProgress(
  total: number,
  onProgress?: OnProgress,
): (count: number) => void {
  let done = 0;
  return (count) => {
    done += count;
    if (total > BATCH_SIZE) onProgress?.(done / total);
  };
}

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
