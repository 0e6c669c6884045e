import {createContext, useContext} from 'react';
import {darkColors, lightColors, type Colors} from './colors';

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
}

export const lightTheme: Theme = {name: 'light', colors: lightColors};
export const darkTheme: Theme = {name: 'dark', colors: darkColors};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
