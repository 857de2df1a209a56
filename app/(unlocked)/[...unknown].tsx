import type { ReactNode } from "react";
import { NotFound } from "@/components/screen/not-found";

export default function UnknownRoute(): ReactNode {
  return <NotFound what="Page" detail="That link leads nowhere in Bunting." />;
}
