import { aBackup, aPickedFile } from "@/test/builders";
import { addSheet } from "@/test/spreadsheet";
import { readBackup } from "../../backup/read";
import { sumBy } from "../../collections";
import { explain } from "../../errors";
import { owedOn, sumOf } from "../../money/totals";
import { readTable, readTableFile } from "../table";

const PLAIN = `Date,Name,Category,Amount,Note
2026-11-14,Hall,Venue,1250.00,
2026-12-03,Café tasting,food & drink,12.05,"Two, shared"
2026-12-03,Tram,Transport,2.40,
2026-12-03,Tram,Transport,2.40,`;

const SHEETS = {
  "release 1.0's": `\ufeff${PLAIN.replaceAll("\n", "\r\n")}`,
  "an old Mac's": PLAIN.replaceAll("\n", "\r"),
  "a headless": PLAIN.replace(/.*\n/, ""),
  "a German": `sep=;
Sommerfest 2026;;;
;;;
Datum;Posten;Art;Betrag
14.11.2026;Hall;Venue;1.250,00 €
03.12.2026;Café tasting;Food & Drink;12,05 €
;Tram;Transport;2,40 €
;Tram;Transport;2,40 €
;;;
;Summe;;1.266,85 €`,
  "a pasted": `Hall\t$1,250.00\tNov 14, 2026
Café tasting\t$12.05\tThursday 3rd December 2026
Tram\t$2.40\t3-Dec-26
Tram\t$2.40\t46359`,
  "a bank's": `DATE,DESCRIPTION,AMOUNT,BALANCE
14/11/2026,Hall,-1250.00,750.00
03/12/2026,Café tasting,-12.05,737.95
03/12/2026,Tram,-2.40,735.55
03/12/2026,Tram,-2.40,733.15`,
  "a numbered and summed": `1\t11/14/26\tHall\t1,250\t1,250
2\t12/3/26 9:30 AM\tCafé tasting\t1,262.05\t12.05
3\t\tTram\t1,264.45\t2.4
4\t\tTram\t1,266.85\t2.4
\t\tIn all\t\t1,266.85`,
  "a planner's": `Our wedding
When,Item,Qty,Unit price,Estimated cost,Actual cost ($),Paid by
2026/11/14,Hall,1,1250,1000,USD 1250,Me
2026/12/3,Café tasting,5,2.41,10,USD 12.05,You
2026/12/3,Tram,2,1.20,5,USD 2.40,Me
2026/12/3,Tram,2,1.20,5,USD 2.40,Me`,
};

describe.each(["en-US", "de-DE"])("on a phone in %s", (tag) => {
  it.each(Object.keys(SHEETS))(
    "%s sheet adds the same four expenses, once",
    (kind) => {
      const { expenses, newCategories } = addSheet(SHEETS[kind], { tag });
      const tram = { name: "Tram", amountMinor: 2_40, date: "2026-12-03" };
      expect(expenses).toMatchObject([
        {
          name: "Hall",
          amountMinor: 1250_00,
          date: "2026-11-14",
          paidMinor: null,
        },
        { name: "Café tasting", amountMinor: 12_05, date: "2026-12-03" },
        tram,
        tram,
      ]);
      expect([sumOf(expenses), newCategories]).toEqual([1266_85, []]);
      expect(addSheet(SHEETS[kind], { tag, expenses }).expenses).toEqual([]);
      expect(
        addSheet(SHEETS[kind], { tag, expenses: expenses.slice(0, 3) })
          .expenses,
      ).toMatchObject([tram]);
    },
  );

  it("reads deposits and a refund, and gives a reason for each row left out", () => {
    const { expenses, leftOut } = addSheet(
      `Item,Cost,Paid,Due
Venue,"8,500","4,500",2027-05-01
Band,1800,400,
Cake,320,yes,
Fireworks,TBC,,
Cars,100-200,,
Spare lanterns,(69.50),,
TOTAL,"10,550.50",,`,
      { tag },
    );
    expect([sumOf(expenses), sumBy(expenses, owedOn)]).toEqual([
      10_550_50, 5400_00,
    ]);
    expect(expenses[0]).toMatchObject({
      date: "2027-01-08",
      dueDate: "2027-05-01",
    });
    expect(leftOut).toEqual([
      "Fireworks: “TBC” is not an amount",
      "Cars: “100-200” is not an amount",
      "TOTAL: Looks like a total",
    ]);
  });

  it("asks whether the day or the month comes first", () => {
    const sheet =
      "Item,Cost,Date\nRings,980,03/11/2026\nInvitations,214.50,01/12/2026";
    expect(addSheet(sheet, { tag }).dateOrder).toBe("unknown");
    expect(
      addSheet(sheet, { tag, dateOrder: "month-first" }).expenses[0].date,
    ).toBe("2026-03-11");
  });
});

it.each([
  ["Hall;1.250", "en-US", "Hall: “1.250” could be thousands or decimals"],
  [
    "Hall;1.250\nTea;2.40",
    "de-DE",
    "Hall: “1.250” could be thousands or decimals",
  ],
  [
    "Hall;1,250\nTea;2.40\nBus;2,40",
    "en-US",
    "Hall: “1,250” could be thousands or decimals",
  ],
  [
    "Name,Amount\nTea,2\nBus,5\nHall,1,250.00",
    "en-US",
    "Hall: Its amount seems to be split over two cells",
  ],
  [
    "Name,Amount\nTea,2,40",
    "de-DE",
    "Tea: Its amount seems to be split over two cells",
  ],
  ["Tea,$2\nSushi,¥900", "en-US", "Sushi: In ¥, which is not converted"],
  [
    "Name,Amount,Date\nTea,2,2027-02-30",
    "en-US",
    "Tea: “2027-02-30” is not a date",
  ],
  ["Budget,500\nName,Amount\nTea,2", "en-US", "Budget: Above the table"],
])("does not guess at %j in %s", (sheet, tag, reason) => {
  expect(addSheet(sheet, { tag }).leftOut).toEqual([reason]);
});

it("keeps a long name whole in the note, and adds each new category once", () => {
  const name = "Runners and napkins ".repeat(4).trim();
  const { expenses, newCategories } = addSheet(
    `Name,Amount,Category\n${name},5,Linen\nCloth,6,LINEN`,
  );
  expect(expenses[0]).toMatchObject({
    name: `${name.slice(0, 59)}…`,
    note: name,
  });
  expect(newCategories).toEqual(["Linen"]);
});

it.each([
  [Buffer.from(PLAIN, "latin1"), "CSV UTF-8"],
  [Buffer.from("PK\x03\x04\x14\0\x06\0"), "CSV UTF-8"],
  [JSON.stringify(aBackup()), "CSV UTF-8"],
  ["milk\neggs", "a name and an amount"],
  ['Tea,2\n"Big tent,40\nBus,5', "Row 2 has a quotation mark"],
])(
  "refuses what is not a table, and says what to do (%#)",
  async (content, advice) => {
    expect(
      (await readTableFile(aPickedFile(content)).catch(explain)).detail,
    ).toContain(advice);
  },
);

it("refuses a sheet past a limit", async () => {
  await expect(
    readTableFile({ ...aPickedFile(PLAIN), size: 20_000_001 }),
  ).rejects.toThrow("20 MB");
  expect(() => readTable("Tea,2\n".repeat(50_001))).toThrow("50,000 expenses");
});

it("is refused as a backup, with where to take it", async () => {
  expect(await readBackup(aPickedFile(PLAIN)).catch(explain)).toEqual({
    title: "File is not a backup from this app",
    detail: expect.stringContaining("Add from spreadsheet"),
  });
});
