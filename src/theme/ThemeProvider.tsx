import {useMemo, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme} from 'react-native-paper';

import {darkTheme, lightTheme, ThemeContext, type Theme} from '.';

function createPaperTheme({isDark, colors, tones}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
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

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
