import type { BudgetEvent } from "@/libs/records";

type SampleExpense = [
  daysAgo: number,
  name: string,
  amountMinor: number,
  category: string | null,
  note?: string,
];
type SampleEvent = Pick<
  BudgetEvent,
  "name" | "type" | "budgetMinor" | "note"
> & { inDays: number | null; expenses: SampleExpense[] };

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    name: "Garden wedding",
    type: "wedding",
    budgetMinor: 24_000_00,
    inDays: 155,
    note: "About 110 guests",
    expenses: [
      [0, "Table linen", 312_40, "Decor", "Ivory, 14 tables"],
      [0, "Cake tasting", 45_50, "Food & Drink"],
      [1, "Flowers", 1480_00, "Decor", "Arch and bouquets"],
      [1, "Guest coach", 890_00, "Transport"],
      [21, "Band", 1800_00, "Other"],
      [21, "Guest favours", 264_00, "Gifts"],
      [36, "Caterer, first payment", 4200_00, "Food & Drink"],
      [48, "Marquee hire", 2000_00, "Venue"],
      [75, "Garden deposit", 4500_00, "Venue", "Balance due a month before"],
    ],
  },
  {
    name: "Birthday party",
    type: "party",
    budgetMinor: 800_00,
    inDays: -1,
    note: null,
    expenses: [
      [1, "Taxi home", 29_00, "Transport"],
      [1, "Drinks", 148_90, "Food & Drink"],
      [2, "Buffet", 312_50, "Food & Drink"],
      [3, "Balloons", 46_00, "Decor"],
      [6, "Room hire", 350_00, "Venue"],
    ],
  },
  {
    name: "Lisbon trip",
    type: "trip",
    budgetMinor: 2200_00,
    inDays: 64,
    note: null,
    expenses: [
      [4, "Travel insurance", 38_00, null],
      [9, "Apartment", 540_00, "Venue", "Four nights in Alfama"],
      [12, "Flights", 418_60, "Transport"],
    ],
  },
  {
    name: "Book club picnic",
    type: "gathering",
    budgetMinor: 0,
    inDays: null,
    note: null,
    expenses: [[14, "Bread and cheese", 64_20, "Food & Drink"]],
  },
];
