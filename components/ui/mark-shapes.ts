/** Three pennants on a string. The screens and `npm run icons` both draw from this. */
export const MARK = {
  width: 160,
  height: 88,
  string: { path: "M6 6Q80 40 154 6", width: 4 },
  /** Stroked in their own colour at this width, which rounds their corners. */
  rounding: 6,
  pennants: [
    { path: "M17 17L51 26L25 68Z", colour: "#E8710A" },
    // The middle one takes the accent colour, which differs by scheme.
    { path: "M62 29H98L80 80Z", colour: null },
    { path: "M109 26L143 17L135 68Z", colour: "#D6409F" },
  ],
} as const;
