import { Platform, type TextStyle } from "react-native";

export const colors = {
  page: "#ECFEFF",
  card: "#FFFFFF",
  quietFill: "#E8F1F6",
  text: "#164E63",
  muted: "#46707F",
  action: "#0E7490",
  actionTint: "#D7F5FA",
  progress: "#0891B2",
  guide: "#22D3EE",
  cardOutline: "#A5F3FC",
  controlOutline: "#5F8896",
  success: "#047857",
  successTint: "#D9F2E5",
  warning: "#92510A",
  warningTint: "#FDF0DC",
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  darkPage: "#0A2029",
  onDark: "#FFFFFF",
  mutedOnDark: "#C9DDE4",
  successOnDark: "#6EE7B7",
  warningOnDark: "#FCD34D",
  dangerOnDark: "#FCA5A5",
  fillOnDark: "rgba(255, 255, 255, 0.12)",
  outlineOnDark: "rgba(255, 255, 255, 0.3)",
  scrim: "rgba(10, 32, 41, 0.6)",
  transparent: "transparent",
} as const;
export type ColorName = keyof typeof colors;

/** Pairs of a text color and the tint that it meets WCAG AA on. */
export const tones = {
  action: { foreground: "action", background: colors.actionTint },
  neutral: { foreground: "text", background: colors.quietFill },
  success: { foreground: "success", background: colors.successTint },
  warning: { foreground: "warning", background: colors.warningTint },
  danger: { foreground: "danger", background: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = {
  small: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const metrics = {
  touchTarget: 44,
  fieldHeight: 48,
  buttonHeight: 52,
  dialogWidth: 480,
  formWidth: 640,
  listPaneWidth: 420,
  wideBreakpoint: 900,
} as const;

const FONT_WEIGHTS = {
  "Lexend-SemiBold": 600,
  "Lexend-Bold": 700,
  "SourceSans3-Regular": 400,
  "SourceSans3-SemiBold": 600,
  "SourceSans3-Bold": 700,
} as const;

const BROWSER_ROOT_FONT_PX = 16;
const LARGE_FONT_SIZE = 22;

/**
 * WCAG asks for 200%; iOS's largest setting would more than triple the text. Titles
 * grow less, as in both systems' own type scales, so that their words stay whole.
 */
export function getMaxFontScale({ fontSize = 0 }: TextStyle): number {
  return fontSize >= LARGE_FONT_SIZE ? 1.5 : 2;
}

/**
 * Browsers apply the user's text size only to `rem` lengths. React Native's types
 * allow only numbers, but react-native-web passes any CSS length on.
 */
function toScalableLength(points: number, maxScale: number): number {
  const length = `min(${points / BROWSER_ROOT_FONT_PX}rem, ${points * maxScale}px)`;
  return length as unknown as number;
}

function defineTextStyle(
  fontFamily: keyof typeof FONT_WEIGHTS,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  // Phones pick the face by its name, and a `fontWeight` would make them pick another.
  if (Platform.OS !== "web") return { fontFamily, fontSize, lineHeight };

  const maxScale = getMaxFontScale({ fontSize });
  return {
    fontFamily: `${fontFamily}, system-ui, sans-serif`,
    fontWeight: FONT_WEIGHTS[fontFamily],
    fontSize: toScalableLength(fontSize, maxScale),
    lineHeight: toScalableLength(lineHeight, maxScale),
  };
}

export const textStyles = {
  display: defineTextStyle("Lexend-Bold", 32, 40),
  title: defineTextStyle("Lexend-Bold", 24, 30),
  figure: defineTextStyle("Lexend-SemiBold", 22, 28),
  heading: defineTextStyle("Lexend-SemiBold", 16, 22),
  lead: defineTextStyle("SourceSans3-Regular", 18, 25),
  body: defineTextStyle("SourceSans3-Regular", 16, 22),
  bodyStrong: defineTextStyle("SourceSans3-SemiBold", 16, 22),
  bodyBold: defineTextStyle("SourceSans3-Bold", 16, 22),
  secondary: defineTextStyle("SourceSans3-Regular", 14, 19),
  label: defineTextStyle("SourceSans3-SemiBold", 14, 19),
  pill: defineTextStyle("SourceSans3-SemiBold", 13, 18),
};
export type TextVariant = keyof typeof textStyles;

export const motion = {
  durationMs: 180,
  useNativeDriver: Platform.OS !== "web",
} as const;
