import { Platform, type TextStyle } from "react-native";

const light = {
  page: "#FFFFFF",
  card: "#F6F6F4",
  hairline: "#E4E4E2",
  text: "#17181A",
  quiet: "#666A70",
  accentFill: "#CF3A0C",
  accent: "#CF3A0C",
  /** Text and icons on a photo, a scrim or the accent fill. */
  white: "#FFFFFF",
  water: "#CFE3EE",
  land: "#F7F4EC",
  visited: "#FBD5BF",
  border: "#D3C9B4",
  river: "#B4D2E3",
};

export type Colors = typeof light;
export type Tone = "text" | "quiet" | "accent" | "white" | "page";

const dark: Colors = {
  ...light,
  page: "#131518",
  card: "#1C1F23",
  hairline: "#2C3036",
  text: "#F3F4F5",
  quiet: "#A2A7AE",
  accent: "#FF8A5C",
  water: "#12202B",
  land: "#262A2F",
  visited: "#5A3423",
  border: "#434951",
  river: "#1D3446",
};

/** Camera, Edit and the full-screen viewer. */
const black: Colors = { ...dark, page: "#000000" };

export const SCHEMES = { light, dark, black };
export type Scheme = keyof typeof SCHEMES;

/** Behind small text and buttons on a photo. White on it has a contrast of 4.5 even over snow. */
export const PHOTO_SHADE = "rgba(14, 16, 20, 0.62)";

/** Toasts, the progress chip and the offline banner, which stand out from anything in either scheme. */
export const FLOATING = { fill: "#30343A", edge: "#50565F" };

/** Each carries a white initial at a contrast of 4.5 or more. */
export const AVATAR_COLORS = ["#2F6F8F", "#6B5B95", "#2E7355", "#A3512B", "#9A3F63", "#4F5D9E"];

export const GUTTER = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 44;
export const GRID_GAP = 2;
export const TAB_BAR_HEIGHT = 58;
/** In a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 620;

// A browser shows its own sans-serif until Inter arrives.
const family = (name: string): string =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;

export const FONTS = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  heavy: family("Inter_800ExtraBold"),
};

export const TYPE = {
  display: { fontFamily: FONTS.heavy, fontSize: 27, lineHeight: 33, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  reading: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
