import type { ReactNode } from "react";
import { ManagePin } from "@/components/lock/manage-pin";

export default function RemovePinRoute(): ReactNode {
  return <ManagePin remove />;
}
