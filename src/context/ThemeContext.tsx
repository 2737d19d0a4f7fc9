import {createContext, useContext, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type Theme} from '@constants/theme';
import {usePreference} from '@hooks/usePreference';

const ThemeContext = createContext(LIGHT_THEME);
const TextScaleContext = createContext(1);

export function ThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const [appearance] = usePreference('appearance');
  const [textScale] = usePreference('textScale');
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <TextScaleContext value={textScale}>{children}</TextScaleContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** The app's own text size setting, which applies on top of the system's. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Theme['colors']) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
