import type { ReactNode } from "react";
import { LoadedTab } from "@/components/event-detail/loaded-tab";
import { ExpensesTab } from "@/components/expenses/expenses-tab";

export default function ExpensesRoute(): ReactNode {
  return <LoadedTab tab={ExpensesTab} />;
}
