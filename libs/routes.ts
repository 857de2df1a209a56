/** The address of every screen in `app/`. A form with no record's id makes a new one. */
export const routes = {
  events: "/",
  event: (id: string): string => `/event/${id}`,
  report: (id: string): string => `/event/${id}/report`,
  eventForm: (id?: string): string => `/event-form${id ? `?id=${id}` : ""}`,
  expenseForm: (eventId: string, id?: string): string =>
    `/expense-form?eventId=${eventId}${id ? `&id=${id}` : ""}`,
  toPay: (eventId: string): string => `/to-pay?eventId=${eventId}`,
  payment: (eventId: string, id: string): string =>
    `/payment?eventId=${eventId}&id=${id}`,
  categoryBudgets: (eventId: string): string =>
    `/category-budgets?eventId=${eventId}`,
  spreadsheet: (eventId: string): string => `/spreadsheet?eventId=${eventId}`,
  filter: (eventId: string): string => `/filter?eventId=${eventId}`,
  settings: "/settings",
  categories: "/categories",
  categoryForm: (id?: string): string =>
    `/category-form${id ? `?id=${id}` : ""}`,
  currency: "/currency",
  pin: "/pin",
  removePin: "/remove-pin",
  import: "/import",
  about: "/about",
  /** A form's address, with the draft that it is to start from. */
  resuming: (href: string, draftId: string): string =>
    `${href}${href.includes("?") ? "&" : "?"}draft=${draftId}`,
};
