import { aFirstLaunch, anExpense, NOW, uuid } from "@/test/builders";
import { deletionOf } from "../changes/expenses";
import { restoring } from "../changes/undo";

const { categories } = aFirstLaunch().put;

it("marks a deletion with no name or amount, later than the last edit", () => {
  const expense = anExpense({ updatedAt: "2030-01-01T00:00:00.000Z" });
  expect(deletionOf(expense, NOW).put.deletions).toEqual([
    {
      id: expense.id,
      eventId: expense.eventId,
      deletedAt: "2030-01-01T00:00:00.001Z",
    },
  ]);
});

it("undoes a deletion with the same record, less a category that has gone", () => {
  const expense = anExpense({ categoryId: categories[0].id });
  expect(restoring({ expenses: [expense] }, categories)).toMatchObject({
    remove: { deletions: [expense.id] },
    put: { expenses: [expense] },
  });
  expect(
    restoring({ expenses: [{ ...expense, categoryId: uuid(404) }] }, categories)
      .put.expenses,
  ).toEqual([{ ...expense, categoryId: null }]);
});
