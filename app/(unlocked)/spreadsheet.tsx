import type { ReactNode } from "react";
import { WithSpending } from "@/components/event-detail/with-spending";
import { SpreadsheetScreen } from "@/components/spreadsheet/spreadsheet-screen";

/** Not a modal route: on iOS, the lock could not close one that has the file picker over it. */
export default function SpreadsheetRoute(): ReactNode {
  return <WithSpending screen={SpreadsheetScreen} />;
}
