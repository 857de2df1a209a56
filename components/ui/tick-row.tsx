import type { ReactNode } from "react";
import { Icon } from "./icon";
import { useListStyles } from "./list";
import { Tappable, type TappableProps } from "./tappable";

type Props = TappableProps & { ticked: boolean; children: ReactNode };

/** A list row that is ticked and unticked. */
export function TickRow({
  ticked,
  style,
  children,
  ...props
}: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      {...props}
      aria-checked={ticked}
      style={[useListStyles().row, style]}
    >
      <Icon
        name={ticked ? "circle-check" : "circle"}
        size={22}
        tone={ticked ? "accent" : "muted"}
      />
      {children}
    </Tappable>
  );
}
