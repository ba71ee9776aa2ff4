import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { ThemeContext } from './ThemeContext';
import { darkTheme, lightTheme } from './themes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
