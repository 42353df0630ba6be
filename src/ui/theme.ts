import { createContext, use } from 'react';

const DAY_COLORS = {
  background: '#F4EFE4',
  surface: '#FFFDF8',
  border: '#E0D7C3',
  text: '#1C2620',
  textMuted: '#586156',
  header: '#1F3B2D',
  headerControl: '#2F4F3E',
  onHeader: '#F7F2E4',
  onHeaderMuted: '#C3D2B8',
  primary: '#24513A',
  primaryTint: '#E2EAD7',
  accent: '#E3A32B',
  onAccent: '#1C2620',
  danger: '#A82A1E',
  dangerTint: '#FBE5DF',
  warning: '#7F5200',
  warningTint: '#FBEDCB',
  success: '#24613D',
  successTint: '#DFEEDA',
  mapLand: '#EAE5CF',
  mapWater: '#BFD8DC',
  mapShore: '#93B9C2',
  mapBorder: '#A39C82',
  mapUndrawn: '#E2DDC9',
  /** Success on the header color. */
  successBright: '#5FD68B',
  /** Content on a small solid `primary`, `danger` or `success` shape. */
  onSolid: '#FFFDF8',
  /** Large controls, which are filled by day and outlined at night. */
  primaryFill: '#24513A',
  dangerFill: '#A82A1E',
  onFill: '#FFFDF8',
  accentFill: '#E3A32B',
  onAccentFill: '#1C2620',
  /** Border of tinted shapes, which need one only at night. */
  tintBorder: 'transparent',
  scrim: '#0B140FA6',
  shadow: '#1C262047',
  selection: '#24513A55',
};

export type ColorToken = keyof typeof DAY_COLORS;
export type Colors = Record<ColorToken, string>;

const BLACK = '#000000';
const DARK_RED = '#240000';
const BORDER_RED = '#520000';
const MUTED_RED = '#F50000';
const RED = '#FF0000';

const NIGHT_COLORS: Colors = {
  background: BLACK,
  surface: BLACK,
  border: BORDER_RED,
  text: RED,
  textMuted: MUTED_RED,
  header: BLACK,
  headerControl: DARK_RED,
  onHeader: RED,
  onHeaderMuted: MUTED_RED,
  primary: RED,
  primaryTint: DARK_RED,
  accent: RED,
  onAccent: BLACK,
  danger: RED,
  dangerTint: DARK_RED,
  warning: RED,
  warningTint: DARK_RED,
  success: RED,
  successTint: DARK_RED,
  mapLand: BLACK,
  mapWater: DARK_RED,
  mapShore: '#700000',
  mapBorder: '#8A0000',
  mapUndrawn: BLACK,
  successBright: RED,
  onSolid: BLACK,
  primaryFill: DARK_RED,
  dangerFill: DARK_RED,
  onFill: RED,
  accentFill: DARK_RED,
  onAccentFill: RED,
  tintBorder: BORDER_RED,
  scrim: '#000000D9',
  shadow: BLACK,
  selection: '#FF000055',
};

export interface Theme {
  isNight: boolean;
  colors: Colors;
  /** System text size multiplier, at most `MAX_FONT_SCALE`. */
  fontScale: number;
  /** Side-by-side layouts stack when this is true. */
  hasLargeText: boolean;
}

const MAX_FONT_SCALE = 2;

export function createTheme(isNight: boolean, systemFontScale: number): Theme {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return { isNight, colors: isNight ? NIGHT_COLORS : DAY_COLORS, fontScale, hasLargeText: fontScale > 1.3 };
}

export const ThemeContext = createContext<Theme>(createTheme(true, 1));

/**
 * Overrides the theme for one screen. A nested `ThemeContext` would not do: when the outer value changes,
 * React renders the consumers below the inner provider too.
 */
export const ScreenThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return use(ScreenThemeContext) ?? use(ThemeContext);
}

/** A color token that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 48;
export const RADIUS = { card: 18, control: 14, badge: 7 } as const;
