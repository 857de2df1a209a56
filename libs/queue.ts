/** Runs a job once every job before it has ended. */
export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  const forget = (): void => {};
  return (job) => {
    const result = last.then(job);
    last = result.then(forget, forget);
    return result;
  };
}
