import {useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import {darkTheme, lightTheme, ThemeContext, type Theme} from '.';
import {MotionProvider} from './motion';

function createPaperTheme({isDark, colors, tones}: Theme, baseTheme: MD3Theme): MD3Theme {
  const inverseColors = (isDark ? lightTheme : darkTheme).colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.mutedText,
      outline: colors.border,
      error: tones.danger.foreground,
      backdrop: colors.backdrop,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primaryText,
    },
  };
}

/** Importing `MD3LightTheme` or `MD3DarkTheme` as the base would bundle all of Paper. */
function PaperColors({theme, children}: {theme: Theme; children: ReactNode}): ReactNode {
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme, baseTheme), [theme, baseTheme]);
  return <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>;
}

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider>
        <PaperColors theme={theme}>
          <MotionProvider>{children}</MotionProvider>
        </PaperColors>
      </PaperProvider>
    </ThemeContext>
  );
}
