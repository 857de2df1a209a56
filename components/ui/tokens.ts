import type { TextStyle } from "react-native";

const light = {
  page: "#F2F2F7",
  card: "#FFFFFF",
  field: "#F0F0F5",
  raised: "#FFFFFF",
  text: "#111114",
  muted: "#64646C",
  separator: "#E6E6EB",
  fieldSeparator: "#E1E1E8",
  track: "#E4E5EC",
  accent: "#1F56D8",
  onAccent: "#FFFFFF",
  accentTint: "#E7EEFD",
  danger: "#C9141F",
  onDanger: "#FFFFFF",
  dangerTint: "#FDE9E9",
  dangerWash: "#F6CFD1",
  refund: "#137A3C",
  hero: "#1F56D8",
  heroFoot: "#1B4BBD",
  heroBadge: "#1943A8",
  heroTrack: "#5780E2",
  onHero: "#FFFFFF",
  toast: "#26262A",
  onToast: "#FFFFFF",
  toastAction: "#9DBCFF",
  scrim: "#00000066",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: "#000000",
  card: "#1C1C1F",
  field: "#2C2C30",
  raised: "#48484E",
  text: "#FFFFFF",
  muted: "#A9A9B2",
  separator: "#303035",
  fieldSeparator: "#3C3C42",
  track: "#26262A",
  accent: "#7BA5FF",
  onAccent: "#06122E",
  accentTint: "#14234A",
  danger: "#FF7A72",
  onDanger: "#2E0606",
  dangerTint: "#3A1212",
  dangerWash: "#572120",
  refund: "#5FD38D",
  toast: "#424249",
  scrim: "#000000A6",
};

export const PALETTES = { light, dark };

export const SPACE = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
} as const;
export const RADIUS = {
  field: 12,
  button: 16,
  card: 18,
  hero: 24,
  pill: 999,
} as const;
export const SIZE = {
  border: 1.5,
  smallTile: 34,
  chip: 36,
  tile: 40,
  touch: 44,
  field: 48,
  button: 52,
  row: 56,
  fab: 56,
  column: 560,
} as const;

/** The room that the end of a list needs to scroll clear of the floating button. */
export const FAB_CLEARANCE = SIZE.fab + SPACE.lg * 2;

const FONT = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

// No line heights: the typeface's own grow with the system's text size.
export const TYPE = {
  heroFigure: { fontFamily: FONT.bold, fontSize: 36, letterSpacing: -1 },
  pageTitle: { fontFamily: FONT.bold, fontSize: 34, letterSpacing: -0.8 },
  amount: { fontFamily: FONT.bold, fontSize: 30, letterSpacing: -0.6 },
  key: { fontFamily: FONT.regular, fontSize: 30 },
  cardFigure: { fontFamily: FONT.bold, fontSize: 24, letterSpacing: -0.6 },
  title: { fontFamily: FONT.bold, fontSize: 21, letterSpacing: -0.3 },
  header: { fontFamily: FONT.semibold, fontSize: 17, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, letterSpacing: -0.2 },
  body: { fontFamily: FONT.regular, fontSize: 16, letterSpacing: -0.1 },
  chip: { fontFamily: FONT.medium, fontSize: 14 },
  detail: { fontFamily: FONT.regular, fontSize: 14, letterSpacing: -0.2 },
  label: { fontFamily: FONT.semibold, fontSize: 13 },
  caption: { fontFamily: FONT.regular, fontSize: 13 },
  small: { fontFamily: FONT.regular, fontSize: 12, letterSpacing: -0.2 },
  badge: { fontFamily: FONT.semibold, fontSize: 12 },
} satisfies Record<string, TextStyle>;

export type TypeRole = keyof typeof TYPE;
