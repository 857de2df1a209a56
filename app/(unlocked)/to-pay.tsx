import type { ReactNode } from "react";
import { WithSpending } from "@/components/event-detail/with-spending";
import { ToPayScreen } from "@/components/payments/to-pay-screen";

export default function ToPayRoute(): ReactNode {
  return <WithSpending screen={ToPayScreen} />;
}
