import { useWindowDimensions } from "react-native";

/** Which way, if any, the screen has less room than the usual layout needs. */
export function useSmallPhone(): { narrow: boolean; short: boolean } {
  const { width, height } = useWindowDimensions();
  return { narrow: width < 390, short: height < 700 };
}
