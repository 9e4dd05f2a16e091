import {Dimensions, StyleSheet, useWindowDimensions} from 'react-native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, useTheme as usePaperTheme} from 'react-native-paper';
import {DARK_COLORS, FONTS, GROUP_COLORS, LIGHT_COLORS, WIDE_LAYOUT_MIN_HEIGHT, WIDE_LAYOUT_MIN_WIDTH} from './tokens';

/** Adds Plana's tokens to a Paper theme, and maps each of Paper's color roles to one of them. */
function createTheme(paperTheme, colors, inverseColors) {
  const surfaceLevels = [1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface]);
  return {
    ...paperTheme,
    fonts: configureFonts({config: {fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      ...paperTheme.colors,
      ...colors,
      primaryContainer: colors.selectedBackground,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.selectedBackground,
      onSecondaryContainer: colors.primary,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.warning,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.background,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.primary,
      elevation: {level0: 'transparent', ...Object.fromEntries(surfaceLevels)},
    },
    groupColors: Object.fromEntries(
      Object.entries(GROUP_COLORS).map(([group, {light, dark}]) => [group, paperTheme.dark ? dark : light]),
    ),
    cardShadow: `0 2px 10px ${colors.shadow}`,
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

/** Returns one of two constant objects, which makes the theme a cheap cache key. */
export function useTheme() {
  return usePaperTheme().dark ? DARK_THEME : LIGHT_THEME;
}

/** SystemThemeProvider sets the animation scale to 0 when the system asks for reduced motion. */
export function useIsMotionReduced() {
  return usePaperTheme().animation.scale === 0;
}

function getShortScreenSide() {
  const {width, height} = Dimensions.get('screen');
  return Math.min(width, height);
}

/** A large phone in landscape has the width of the wide layout, but not the height. */
export function useIsWideLayout() {
  const {width, height} = useWindowDimensions();
  // A short window on a large screen, or one that a tablet's keyboard has shortened, keeps its layout.
  return width >= WIDE_LAYOUT_MIN_WIDTH && Math.max(height, getShortScreenSide()) >= WIDE_LAYOUT_MIN_HEIGHT;
}

/** Returns `buildStyle(value)` by token name. A shared style costs less to render than an inline object. */
export function createTokenStyles(tokens, buildStyle) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, buildStyle(value)])),
  );
}

/** Returns a hook for theme-dependent styles: `const useStyles = createStyleHook(({colors}) => ({...}))`. */
export function createStyleHook(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}
