/** Bold Inter's advances in ems, rounded up. Any other character counts as a whole em. */
const ADVANCES: [RegExp, number][] = [
  [/[\d$€£¥+−×÷]/, 0.66],
  [/[\s.,'’·fijlrt]/, 0.32],
  [/[a-z]/, 0.64],
  [/[A-LN-VX-Z]/, 0.76],
  [/\p{Cf}/u, 0],
];

/** About how wide a line is, in ems. Measuring would cost a layout pass for every amount on the screen. */
export function widthInEms(text: string): number {
  let ems = 0;
  for (const character of text) {
    ems += ADVANCES.find(([kind]) => kind.test(character))?.[1] ?? 1;
  }
  return ems;
}
