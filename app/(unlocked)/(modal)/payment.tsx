import type { ReactNode } from "react";
import {
  WithSpending,
  type SpendingProps,
} from "@/components/event-detail/with-spending";
import { PaymentForm } from "@/components/payments/payment-form";
import { NotFound } from "@/components/screen/not-found";

function Payment({ event, expense }: SpendingProps): ReactNode {
  return expense ? (
    <PaymentForm event={event} expense={expense} />
  ) : (
    <NotFound what="Expense" />
  );
}

export default function PaymentRoute(): ReactNode {
  return <WithSpending screen={Payment} />;
}
