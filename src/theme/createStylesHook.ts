import {darkTheme, lightTheme, useTheme, type Theme} from './ThemeContext';

/** Returns a hook that gives the current theme's styles, which are built once per theme. */
export function createStylesHook<Styles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: createStyles(lightTheme),
    dark: createStyles(darkTheme),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
