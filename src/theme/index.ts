import {createContext, useContext} from 'react';

import {lightTheme, type Theme} from './tokens';

export * from './layout';
export * from './tokens';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
