export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#f8f5f2',
  surface: '#ffffff',
  border: '#e6e2dd',
  text: '#2f3250',
  textSecondary: '#5f6880',
  primary: '#2f5cd0',
  onPrimary: '#ffffff',
  secondary: '#6a4cc4',
  accent: '#a64606',
  success: '#0b7350',
  warning: '#8a5a00',
  danger: '#b93232',
  shadow: '#2f325012',
  scrim: '#0f111780',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  background: '#0f1117',
  surface: '#181b24',
  border: '#2a2d36',
  text: '#f8f9fa',
  textSecondary: '#b0b7c3',
  primary: '#6ea8fe',
  onPrimary: '#0f1117',
  secondary: '#a58cff',
  accent: '#ff8b3d',
  success: '#3ddc97',
  warning: '#f4c04e',
  danger: '#ff7b78',
  shadow: '#00000040',
  scrim: '#000000b3',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A colour that carries meaning, for text, icons and chips. */
export type Tone = Exclude<keyof ThemeColors, 'background' | 'surface' | 'border' | 'shadow' | 'scrim'>;

/** A class stores the `light` value. */
export const CLASS_COLORS = [
  { name: 'blue', light: '#2f5cd0', dark: '#6ea8fe' },
  { name: 'violet', light: '#6a4cc4', dark: '#a58cff' },
  { name: 'green', light: '#0b7350', dark: '#3ddc97' },
  { name: 'orange', light: '#a64606', dark: '#ff8b3d' },
  { name: 'pink', light: '#b02a6f', dark: '#ff86c0' },
  { name: 'teal', light: '#0a6c7d', dark: '#4fd3e6' },
  { name: 'gold', light: '#8a5a00', dark: '#f4c04e' },
  { name: 'red', light: '#b93232', dark: '#ff7b78' },
  { name: 'olive', light: '#566b0f', dark: '#b5d44f' },
  { name: 'slate', light: '#4d5875', dark: '#aab6d3' },
] as const;

/** Returns the colour to draw for a class's stored colour. A session without a class passes null. */
export function resolveClassColor(storedColor: string | null, colorScheme: ColorScheme): string {
  const entry = CLASS_COLORS.find(({ light }) => light === storedColor);
  return entry ? entry[colorScheme] : THEME_COLORS[colorScheme].textSecondary;
}

/** Returns the six-digit hex `color` at 10% opacity. */
export function getTint(color: string): string {
  return `${color}1a`;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;
export const DASHED_OUTLINE = { borderWidth: 1.5, borderStyle: 'dashed' } as const;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
export const ANIMATION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 2;
/** For headings, and for bars that stay on the screen while its content scrolls. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;
/** From this text size, side-by-side layouts give way to stacked ones. */
export const LARGE_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  amount: { fontSize: 34, lineHeight: 42, weight: 800 },
  title: { fontSize: 28, lineHeight: 36, weight: 800 },
  heading: { fontSize: 22, lineHeight: 29, weight: 800 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 700 },
  body: { fontSize: 15, lineHeight: 21, weight: 500 },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: 700 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 700 },
  chip: { fontSize: 12, lineHeight: 16, weight: 700 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
