import { isolated } from "./characters";

const wholeNumber = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun.replace(/ry$/, "rie")}s`;
}

/** "1 expense", "3 categories". */
export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${nounFor(count, noun)}`;
}

/** "a", "a and b", "a, b and c". */
export function listed(parts: string[]): string {
  return parts.length > 1
    ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`
    : parts.join("");
}

type Part = string | null | undefined | false;

/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: Part[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(" · ");
}

/** A person's own words, inside a sentence of the app's. */
export function quoted(text: string): string {
  return `“${isolated(text)}”`;
}

/** The same for a screen reader, which pauses at commas. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(", ");
}
