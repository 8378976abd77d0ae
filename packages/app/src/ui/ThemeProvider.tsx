import { createContext, type ReactNode, use, useMemo } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { createTheme, type Theme, WIDE_FROM } from './theme';

const ThemeContext = createContext(createTheme(false, false));

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const theme = useMemo(() => createTheme(dark, wide), [dark, wide]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Gives a hook for styles that follow the theme. They are built once for each theme. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)) as Styles);
    return sheets.get(theme)!;
  };
}
