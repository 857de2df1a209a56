export type Markup = { markup: string };
export type Content = string | number | Markup | Markup[] | null;

function render(content: Content | undefined): string {
  if (content === null || content === undefined) return "";
  if (Array.isArray(content)) return content.map(render).join("");
  if (typeof content === "object") return content.markup;
  return String(content).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every value, except markup that it made itself. */
export function html(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  // Added and not joined, which would copy a long table once for each tag around it.
  return {
    markup: parts.reduce(
      (markup, part, index) => markup + render(values[index - 1]) + part,
    ),
  };
}
