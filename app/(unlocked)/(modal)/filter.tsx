import type { ReactNode } from "react";
import { WithSpending } from "@/components/event-detail/with-spending";
import { FilterForm } from "@/components/filter/filter-form";

export default function FilterRoute(): ReactNode {
  return <WithSpending screen={FilterForm} />;
}
