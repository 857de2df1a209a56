import { useState } from "react";

/** Keeps a value on its screen while that screen slides away after removing it. */
export function useLastKnown<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}

/** The record that a route's `id` names. */
export function useRecord<T extends { id: string }>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  const record = useLastKnown(
    id ? records.find((candidate) => candidate.id === id) : undefined,
  );
  return record?.id === id ? record : undefined;
}
