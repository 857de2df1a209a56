import type { BudgetEvent, Expense } from "@/libs/records";

type SampleExpense = [
  daysAgo: number,
  name: string,
  amountMinor: number,
  category: string | null,
  more?: Partial<Pick<Expense, "note" | "kind" | "paidMinor">> & {
    dueInDays?: number;
  },
];
type SampleEvent = Pick<BudgetEvent, "name" | "type" | "budgetMinor"> &
  Partial<BudgetEvent> & {
    inDays?: number;
    budgets?: Record<string, number>;
    expenses: SampleExpense[];
  };

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    name: "Garden wedding",
    type: "wedding",
    budgetMinor: 24_000_00,
    inDays: 154,
    note: "About 110 guests",
    budgets: {
      "Food & Drink": 8000_00,
      Venue: 9000_00,
      Music: 2000_00,
      Decor: 3000_00,
    },
    expenses: [
      [0, "Table linen", 312_40, "Decor", { note: "Ivory, 14 tables" }],
      [0, "Spare lanterns", 69_50, "Decor", { kind: "refund" }],
      [1, "Band", 1800_00, "Music", { paidMinor: 400_00 }],
      [1, "Guest coach", 890_00, "Transport"],
      [9, "Cake tasting", 45_50, "Food & Drink"],
      [
        21,
        "Flowers",
        1244_00,
        "Decor",
        { note: "Arch, bouquets and lanterns" },
      ],
      [
        36,
        "Caterer",
        8700_00,
        "Food & Drink",
        { paidMinor: 4200_00, dueInDays: 140 },
      ],
      [
        56,
        "Garden and marquee",
        8500_00,
        "Venue",
        { paidMinor: 4500_00, dueInDays: -5 },
      ],
    ],
  },
  {
    name: "Japan",
    type: "trip",
    budgetMinor: 300_000_00,
    currencySymbol: "¥",
    inDays: -6,
    days: 14,
    expenses: [
      [0, "Ramen", 1280_00, "Food & Drink"],
      [0, "Metro card", 2000_00, "Transport"],
      [1, "Guest house", 22_080_00, "Hotels", { note: "Two nights" }],
      [1, "Coffee", 480_00, "Food & Drink"],
      [2, "Coffee", 480_00, "Food & Drink"],
      [3, "Tea bowls", 22_960_00, "Gifts"],
      [6, "Hotel in Tokyo", 84_000_00, "Hotels"],
      [30, "Rail pass", 50_000_00, "Transport"],
    ],
  },
  {
    name: "Birthday party",
    type: "party",
    budgetMinor: 800_00,
    inDays: -11,
    expenses: [
      [12, "Buffet and drinks", 536_40, "Food & Drink"],
      [16, "Room hire", 350_00, "Venue"],
    ],
  },
  {
    name: "Book club picnic",
    type: "gathering",
    budgetMinor: 0,
    expenses: [[14, "Bread and cheese", 64_20, null]],
  },
];
