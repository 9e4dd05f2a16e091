import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, useColorScheme} from 'react-native';
import {PaperProvider, ThemeProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from './theme';

function useReduceMotionSetting() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Applies the system's color scheme and Reduce Motion setting. */
export function SystemThemeProvider({children}) {
  const baseTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const scale = useReduceMotionSetting() ? 0 : 1;
  const theme = useMemo(() => ({...baseTheme, animation: {scale}}), [baseTheme, scale]);
  return (
    // PaperProvider resets the animation scale of a custom theme to 1, so ThemeProvider sets it.
    <PaperProvider theme={baseTheme}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
