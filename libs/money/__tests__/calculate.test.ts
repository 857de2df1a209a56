import { calculate, withOperator } from "../calculate";
import { createMoney } from "../money";

const calculated = (typed, tag = "en-US", symbol = "$") =>
  calculate(typed, createMoney({ tag }, symbol));

it.each([
  [["84/3"], 28_00],
  [["80×4.50"], 360_00],
  [["12 + 3.5"], 15_50],
  [["278−69.50"], 208_50],
  [["10+2*3"], 16_00],
  [["10-2*3+1"], 5_00],
  [["100÷3"], 33_33],
  [["100÷3×3"], 100_00],
  [["2.01/2"], 1_01],
  [["19.99×"], 19_99],
  [["1.200+49,9", "de-DE", "€"], 1249_90],
  [["1000÷3", "ja-JP", "¥"], 333_00],
  [["12.50+", "ja-JP", "¥"], 12_50],
  [["S/ 5", "es-PE", "S/"], 5_00],
])("works out %j as %d", (input, minor) => {
  expect(calculated(...input).minor).toBe(minor);
});

it.each([
  ["12-50", "negative"],
  ["5÷0", "division-by-zero"],
  ["99999999×2", "too-large"],
  ["×5", "not-an-amount"],
  ["5++5", "not-an-amount"],
  ["5×1.234", "thousands-or-decimals"],
  ["1÷3".repeat(5000), "not-an-amount"],
])("refuses sum %#", (typed, fault) => {
  expect(calculated(typed)).toEqual({ fault });
});

it("lets one operator's key correct another, and ignores one in an empty field", () => {
  expect(["80", "80+", ""].map((typed) => withOperator(typed, "×"))).toEqual([
    "80×",
    "80×",
    "",
  ]);
});
