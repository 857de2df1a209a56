/** Counts characters as SQLite does, so that an emoji is one and not two. */
export function fitsLength(text: string, max: number): boolean {
  return (
    text.length <= max || (text.length <= max * 2 && [...text].length <= max)
  );
}
