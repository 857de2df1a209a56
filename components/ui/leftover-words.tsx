import type { ReactNode } from "react";
import type { Leftover } from "@/libs/money/balance";
import { Strong } from "./text";

/** Not a component, because the `Figure` around it must see the words to fit them. */
export function leftoverWords({ over, lead, rest }: Leftover): ReactNode {
  return (
    <>
      <Strong tone={over ? "danger" : "text"}>{lead}</Strong>
      {rest}
    </>
  );
}
