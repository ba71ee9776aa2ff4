import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { environmentChanged } from '../store/environmentSlice';
import { useAppDispatch } from '../store/hooks';
import { useTheme } from '../theme/ThemeContext';
import type { Theme } from '../theme/themes';
import { createLazyScreen } from './createLazyScreen';
import { linking } from './linking';
import { STACK_ROUTES } from './routes';
import { SignInPrompt } from './SignInPrompt';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_SCREENS = Object.entries(STACK_ROUTES).map(([name, route]) => ({
  name,
  component: createLazyScreen(route),
  defersPrompts: route.defersPrompts,
}));

function arePromptsDeferred(routeName: string | undefined): boolean {
  return STACK_SCREENS.some(screen => screen.name === routeName && screen.defersPrompts);
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** One stack above the tabs, so every detail screen covers the tab bar. */
export function RootNavigator() {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => dispatch(environmentChanged({ isNavigationReady: true }))}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        layout={({ children, state }) => (
          <>
            {children}
            {!arePromptsDeferred(state.routes[state.index]?.name) && <SignInPrompt />}
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
