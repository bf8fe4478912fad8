import type { ViewStyle } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from '../../utils/drawing/palette';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  /** The fill and outline of anything that floats over the canvas. */
  surfaceStyle: ViewStyle;
}

type FontStyle = MD3Theme['fonts']['bodyLarge'];

export const REGULAR_FONT = 'SourceSans3-Regular';
export const SEMIBOLD_FONT = 'SourceSans3-SemiBold';
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_RADIUS = 12;
const SURFACE_RADIUS = 16;
/** Bars over the canvas have a fixed size, so their text scales less. */
export const MAX_BAR_FONT_SCALE = 1.2;

function createFont(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): FontStyle {
  // Each weight is its own family. A numeric weight would embolden it again.
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: '400',
    letterSpacing: 0,
  };
}

const fonts = {
  ...configureFonts({
    config: { fontFamily: REGULAR_FONT, fontWeight: '400' },
  }),
  titleLarge: createFont(SEMIBOLD_FONT, 20, 26),
  titleMedium: createFont(SEMIBOLD_FONT, 17, 22),
  titleSmall: createFont(SEMIBOLD_FONT, 15, 20),
  labelLarge: createFont(SEMIBOLD_FONT, 16, 20),
  labelSmall: createFont(REGULAR_FONT, 11, 14),
  bodyLarge: createFont(REGULAR_FONT, 16, 23),
  bodyMedium: createFont(REGULAR_FONT, 14, 19),
  bodySmall: createFont(REGULAR_FONT, 13, 17),
};

function createTheme(
  base: MD3Theme,
  palette: Palette,
  accents: { recess: string; controlOutline: string; error: string },
): AppTheme {
  const { text, secondaryText, background, surface, outline } = palette;
  return {
    ...base,
    palette,
    fonts,
    surfaceStyle: {
      backgroundColor: surface,
      borderColor: outline,
      borderWidth: 1,
      borderRadius: SURFACE_RADIUS,
      boxShadow: `0 2px 12px rgba(5, 12, 28, ${base.dark ? 0.45 : 0.1})`,
    },
    colors: {
      ...base.colors,
      primary: text,
      onPrimary: background,
      background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: accents.recess,
      onSurfaceVariant: secondaryText,
      outline: accents.controlOutline,
      outlineVariant: outline,
      error: accents.error,
      onError: background,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: background,
      backdrop: 'rgba(5, 12, 28, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE, {
  recess: '#22314F',
  controlOutline: '#7385A6',
  error: '#FF9484',
});

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE, {
  recess: '#EFF0F2',
  controlOutline: '#818BA0',
  error: '#B92C1F',
});

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
