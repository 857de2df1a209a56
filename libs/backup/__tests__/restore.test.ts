import * as fc from "fast-check";
import { anyRecords } from "@/test/arbitraries";
import { aCategory, aDeletion, anExpense, someRecords } from "@/test/builders";
import { exportJson, importInto, phones, phoneWith } from "@/test/phones";
import { AppError } from "../../errors";
import { planReplace } from "../plan";

const EXPORTS = {
  json: (phone) => exportJson(phone),
  db: ({ databaseFile }) => databaseFile.exportCopy(),
};

describe.each(Object.entries(EXPORTS))("a %s backup", (_, exportFrom) => {
  it("restores identical records", async () => {
    const target = phones[1];
    await fc.assert(
      fc.asyncProperty(anyRecords, async (records) => {
        expect(
          await importInto(
            target,
            await exportFrom(await phoneWith(0, records)),
            planReplace,
          ),
        ).toEqual(records);
      }),
    );
  });

  it("that is damaged is either refused, or imports as data that can be backed up again", async () => {
    const records = someRecords({
      categories: [aCategory()],
      expenses: [anExpense(), anExpense({ note: "Торт" })],
      deletions: [aDeletion()],
    });
    const whole = Buffer.from(await exportFrom(await phoneWith(0, records)));
    const inUse = [...whole.keys()].filter((index) => whole[index] !== 0);
    const damage = fc.array(fc.tuple(fc.constantFrom(...inUse), fc.nat(255)), {
      minLength: 1,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(damage, async (hits) => {
        const bytes = Uint8Array.from(whole);
        for (const [index, value] of hits) bytes[index] = value;
        const target = await phoneWith(1, records);
        const outcome = await importInto(target, bytes, planReplace).catch(
          (error) => error,
        );

        if (outcome instanceof AppError) {
          expect(outcome.problem).not.toMatch(/^write/);
          expect(await target.repository.records()).toEqual(records);
        } else {
          expect(
            await importInto(target, await EXPORTS.json(target), planReplace),
          ).toEqual(outcome);
        }
      }),
    );
  });
});
