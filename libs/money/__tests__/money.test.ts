import * as fc from "fast-check";
import { anyAmount } from "@/test/arbitraries";
import { createMoney } from "../money";

const moneyIn = (tag, symbol = "$") => createMoney({ tag }, symbol);

describe("reading an amount", () => {
  it.each([
    ["en-US", "250.50", 250_50],
    ["en-US", "80.60", 80_60],
    ["en-US", "19.99", 19_99],
    ["en-US", "100", 100_00],
    ["en-US", ".5", 50],
    ["en-US", "12.", 12_00],
    ["en-US", " 007 ", 7_00],
    ["en-US", "12,50", 12_50],
    ["en-US", "1,234", 1234_00],
    ["en-US", "1,234.", 1234_00],
    ["en-US", "$1,234.56", 1234_56],
    ["en-US", "£ 5", 5_00],
    ["en-US", "1.234.567", 1234567_00],
    ["en-US", "99,999,999.99", 99999999_99],
    ["en-US", "0", 0],
    ["de-DE", "1,23", 1_23],
    ["de-DE", "12.50", 12_50],
    ["de-DE", "3.000", 3000_00],
    ["de-DE", "1.234,56 €", 1234_56],
    ["de-CH", "1'234.50", 1234_50],
    ["de-CH", "1’234.50", 1234_50],
    ["fr-FR", "1 234,5", 1234_50],
    ["fr-FR", "1\u202f234,5", 1234_50],
    ["en-IN", "1,23,456.78", 123456_78],
    ["ar-EG", "١٢٫٥٠", 12_50],
    ["hi-IN", "१२९", 129_00],
    ["ja-JP", "￥１，２００", 1200_00],
    ["he-IL", "\u200f12.50\u00a0\u200f₪", 12_50],
  ])("in %s, %j is %d", (tag, typed, minor) => {
    expect(moneyIn(tag).parse(typed)).toEqual({ minor });
  });

  it.each([
    ["en-US", "1.234", "thousands-or-decimals"],
    ["de-DE", "1,234", "thousands-or-decimals"],
    ["en-US", "0,500", "too-precise"],
    ["en-US", "1234,567", "too-precise"],
    ["en-US", "1,234.567", "too-precise"],
    ["fr-FR", "1.234", "thousands-or-decimals"],
    ["en-US", "100000000", "too-large"],
    ["en-US", "9".repeat(400), "too-large"],
    ["en-US", "-5", "negative"],
    ["en-US", "-$5", "negative"],
    ["en-US", "$−5", "negative"],
    ["en-US", " ", "missing"],
    ...[
      "1e3",
      "1.2.3",
      "12 50",
      "5k",
      ".",
      "$",
      "$$5",
      "1,2,3",
      "1,234,56",
      "12,34.50",
      "5²",
      "(5)",
      "1$5",
      "50¢",
    ].map((typed) => ["en-US", typed, "not-an-amount"]),
  ])("in %s, %j is refused as %s", (tag, typed, fault) => {
    expect(moneyIn(tag).parse(typed)).toEqual({ fault });
  });

  it.each([
    ["CHF", "chf 12.50", { minor: 12_50 }],
    ["kr.", "kr.50", { minor: 50_00 }],
    ["kr.", "50 kr.", { minor: 50_00 }],
    ["R$", "R$ 5", { minor: 5_00 }],
    ["kr", "5k", { fault: "not-an-amount" }],
    ["Rs", "Rs.50", { fault: "not-an-amount" }],
    ["", "5", { minor: 5_00 }],
  ])("with the symbol %j, %j gives %j", (symbol, typed, result) => {
    expect(moneyIn("en-US", symbol).parse(typed)).toEqual(result);
  });
});

describe("writing an amount", () => {
  it.each([
    ["en-US", "$", /^\$1,234\.50$/],
    ["de-DE", "€", /^€1\.234,50$/],
    ["de-CH", "CHF", /^CHF\u00a01['’]234\.50$/],
  ])("puts the symbol first in %s", (tag, symbol, written) => {
    expect(moneyIn(tag, symbol).format(1234_50)).toMatch(written);
  });

  it.each([
    ["¥", 980_00, "¥980"],
    ["¥", 12_50, "¥12.50"],
    ["huf", 1000_00, "huf\u00a01,000"],
    ["$", -69_50, "−$69.50"],
    ["د.إ", 5_00, "\u200e\u2068د.إ\u2069\u00a05.00"],
  ])("in %s writes %d as %s", (symbol, minor, written) => {
    expect(moneyIn("en-US", symbol).format(minor)).toBe(written);
  });

  it("keeps every digit of the largest total", () => {
    expect(moneyIn("en-US").format(4_999_999_999_499_99)).toBe(
      "$4,999,999,999,499.99",
    );
  });

  it("follows the marks chosen on the phone over those of its language", () => {
    const money = createMoney(
      { tag: "en-US", decimalMark: ",", groupingMark: "." },
      "€",
    );
    expect(money.format(1234_50)).toBe("€1.234,50");
    expect(money.formatShare(33.3)).toBe("33,3%");
    expect(money.parse("3.000")).toEqual({ minor: 3000_00 });
  });

  it.each([
    "en-US",
    "de-DE",
    "de-CH",
    "de-AT",
    "fr-FR",
    "es-ES",
    "pl-PL",
    "en-IN",
    "ar-EG",
    "fa-IR",
    "bn-BD",
    "my-MM",
  ])("reads back what it wrote in %s", (tag) => {
    fc.assert(
      fc.property(
        anyAmount,
        fc.constantFrom("$", "CHF", "kr.", "R$", "zł", "¥", "د.إ", ""),
        (minor, symbol) => {
          const money = moneyIn(tag, symbol);
          expect(money.parse(money.format(minor))).toEqual({ minor });
          expect(money.parse(money.formatBare(minor))).toEqual({ minor });
        },
      ),
    );
  });
});
