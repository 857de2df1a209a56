import type { ReactNode } from "react";
import { LoadedTab } from "@/components/event-detail/loaded-tab";
import { ReportTab } from "@/components/report/report-tab";

export default function ReportRoute(): ReactNode {
  return <LoadedTab tab={ReportTab} />;
}
