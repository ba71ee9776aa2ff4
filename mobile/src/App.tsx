import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './components/CrashBoundary';
import { OverlayHost } from './components/OverlayHost';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { LanguageContext } from './i18n/strings';
import { RootNavigator } from './navigation/RootNavigator';
import { startBackgroundServices } from './store/backgroundServices';
import { createAppStore } from './store/createAppStore';
import { useAppSelector, useAppStore } from './store/hooks';
import { selectLanguage } from './store/preferencesSlice';
import { restoreApp } from './store/restoreApp';
import { ThemeProvider } from './theme/ThemeProvider';

function RestoredApp() {
  const store = useAppStore();
  const { showBoundary } = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    store.dispatch(restoreApp()).then(() => setIsRestored(true), showBoundary);
  }, [store, showBoundary]);

  useEffect(() => {
    if (isRestored) return startBackgroundServices(store);
  }, [store, isRestored]);

  return isRestored ? <RootNavigator /> : null;
}

function ThemedApp() {
  return (
    <LanguageContext value={useAppSelector(selectLanguage)}>
      <ThemeProvider>
        <OverlayHost>
          <CrashBoundary>
            <RestoredApp />
          </CrashBoundary>
        </OverlayHost>
      </ThemeProvider>
    </LanguageContext>
  );
}

export function App({ device }: { device: Device }) {
  const [store] = useState(() => createAppStore(device));
  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <SafeAreaProvider initialMetrics={device.safeAreaMetrics}>
          <ThemedApp />
        </SafeAreaProvider>
      </StoreProvider>
    </DeviceContext>
  );
}
