import { firstLaunch } from "@/libs/changes/first-launch";

export const NOW = new Date("2027-01-08T12:00:00.000Z");
export const EARLIER = "2027-01-02T10:00:00.000Z";

export const uuid = (number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

let lastId = 1000;
export const nextId = () => uuid(++lastId);

export const EVENT_ID = uuid(1);
const stamps = { createdAt: EARLIER, updatedAt: EARLIER, stamps: null };

export const anEvent = (fields = {}) => ({
  id: EVENT_ID,
  name: "Garden wedding",
  type: "wedding",
  budgetMinor: 1000_00,
  currencySymbol: "$",
  date: null,
  days: null,
  note: null,
  ...stamps,
  ...fields,
});

export const anExpense = (fields = {}) => ({
  id: nextId(),
  eventId: EVENT_ID,
  name: "Cake",
  amountMinor: 30_00,
  kind: "expense",
  paidMinor: null,
  dueDate: null,
  categoryId: null,
  date: "2027-01-02",
  note: null,
  ...stamps,
  ...fields,
});

export const aCategory = (fields = {}) => ({
  id: nextId(),
  name: "Music",
  colour: "#2F7DE1",
  icon: null,
  createdAt: EARLIER,
  ...fields,
});

export const aDeletion = (fields = {}) => ({
  id: nextId(),
  eventId: EVENT_ID,
  deletedAt: NOW.toISOString(),
  ...fields,
});

export const aBudget = (category, fields = {}) => ({
  eventId: EVENT_ID,
  categoryId: category.id,
  amountMinor: 200_00,
  updatedAt: EARLIER,
  ...fields,
});

export const someRecords = (lists = {}) => ({
  categories: [],
  events: [anEvent()],
  expenses: [],
  deletions: [],
  categoryBudgets: [],
  ...lists,
});

/** The contents of a JSON backup. */
export const aBackup = (fields = {}) => ({
  format: "event-budget-backup",
  schemaVersion: 2,
  exportedAt: NOW.toISOString(),
  currencySymbol: "$",
  ...someRecords(),
  ...fields,
});

export const aFirstLaunch = () => firstLaunch(nextId, NOW);

/** A picked file that holds bytes, text, or anything else as JSON. */
export function aPickedFile(content, name = "backup") {
  const isRaw = typeof content === "string" || ArrayBuffer.isView(content);
  const bytes = Uint8Array.from(
    Buffer.from(isRaw ? content : JSON.stringify(content)),
  );
  return { name, size: bytes.length, read: async () => bytes, release() {} };
}
