import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK } from "./mark-shapes";
import { usePalette } from "./theme";

export function Mark({ width = 150 }: { width?: number }): ReactNode {
  const { text, accent } = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * MARK.height) / MARK.width}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      {MARK.pennants.map(({ path, colour }) => (
        <Path
          key={path}
          d={path}
          fill={colour ?? accent}
          stroke={colour ?? accent}
          strokeWidth={MARK.rounding}
          strokeLinejoin="round"
        />
      ))}
      <Path
        d={MARK.string.path}
        fill="none"
        stroke={text}
        strokeWidth={MARK.string.width}
        strokeLinecap="round"
      />
    </Svg>
  );
}
