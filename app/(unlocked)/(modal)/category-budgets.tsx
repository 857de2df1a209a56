import type { ReactNode } from "react";
import { WithSpending } from "@/components/event-detail/with-spending";
import { BudgetsForm } from "@/components/report/budgets-form";

export default function CategoryBudgetsRoute(): ReactNode {
  return <WithSpending screen={BudgetsForm} />;
}
