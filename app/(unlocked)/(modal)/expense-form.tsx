import type { ReactNode } from "react";
import { WithSpending } from "@/components/event-detail/with-spending";
import { ExpenseForm } from "@/components/expense-form/expense-form";

export default function ExpenseFormRoute(): ReactNode {
  return <WithSpending screen={ExpenseForm} />;
}
