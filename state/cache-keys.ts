const EXPENSE_LISTS = ["expenses"] as const;
const VIEW_PREFS = ["view-prefs"] as const;

export const cacheKeys = {
  overview: ["overview"] as const,
  records: ["records"] as const,
  latestExpenses: ["latest-expenses"] as const,
  expenseLists: EXPENSE_LISTS,
  expensesOf: (eventId: string) => [...EXPENSE_LISTS, eventId] as const,
  allViewPrefs: VIEW_PREFS,
  viewPrefsOf: (eventId: string) => [...VIEW_PREFS, eventId] as const,
};
