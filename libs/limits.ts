export const MAX_AMOUNT_MINOR = 99_999_999_99;
export const MAX_EVENT_DAYS = 366;
export const MAX_RECORDS = {
  categories: 2_000,
  events: 10_000,
  expenses: 50_000,
  deletions: 500_000,
  categoryBudgets: Infinity,
};
export const MAX_MEGABYTES = { backup: 150, spreadsheet: 20 };

/** In characters. */
export const MAX_LENGTH = {
  name: 60,
  note: 500,
  categoryName: 30,
  currencySymbol: 3,
} as const;
