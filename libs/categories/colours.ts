export const SWATCHES = {
  Indigo: "#5B5BD6",
  Blue: "#2F7DE1",
  Cyan: "#0E9AB5",
  Teal: "#12A594",
  Green: "#2E9E5B",
  Olive: "#7C9A1E",
  Gold: "#B98900",
  Orange: "#E8710A",
  Red: "#E5534B",
  Pink: "#D6409F",
  Purple: "#9A4FD1",
  Brown: "#A18072",
} as const;

/** Two colours this far apart are told apart at a glance. Cyan and Teal are about 60 apart. */
const DISTINCT = 150;

export function channelsOf(hex: string): number[] {
  const digits = hex.length === 4 ? hex.replace(/\w/g, "$&$&") : hex;
  return (digits.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16));
}

/** Weighs red, green and blue roughly as the eye does. */
export function colourDistance(a: string, b: string): number {
  const others = channelsOf(b);
  const [red = 0, green = 0, blue = 0] = channelsOf(a).map(
    (value, index) => value - (others[index] ?? 0),
  );
  return Math.sqrt(2 * red ** 2 + 4 * green ** 2 + 3 * blue ** 2);
}

/** The swatch that stands furthest from its neighbours in an event, and then from every other category. */
export function distinctColour(
  neighbours: readonly string[],
  all: readonly string[],
): string {
  const gap = (colour: string, others: readonly string[]): number =>
    Math.min(
      DISTINCT,
      ...[...new Set(others)].map((other) => colourDistance(colour, other)),
    );
  const scored = Object.values(SWATCHES).map((colour) => ({
    colour,
    score:
      2 * gap(colour, neighbours) +
      gap(colour, all) -
      all.filter((used) => used === colour).length,
  }));
  return scored.reduce((best, next) => (next.score > best.score ? next : best))
    .colour;
}
