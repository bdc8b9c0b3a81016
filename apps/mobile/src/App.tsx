import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Appearance, StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/base/ErrorBoundary';
import { ToastHost } from './components/base/Toast';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { createPresenter } from './navigation/presenter';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootStackParamList } from './navigation/types';
import type { Services } from './services/types';
import { createStores } from './stores/createStores';
import { ThemeContext, THEMES } from './theme';

export function App({ services }: { services: Services }) {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [stores] = useState(() => createStores(services, createPresenter(navigationRef)));
  const isLoaded = useStore(stores.startup, state => state.isLoaded);
  const themeSetting = useStore(stores.settings, settings => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeSetting === 'auto' ? systemScheme : themeSetting];

  useEffect(() => {
    stores.start();
    return () => {
      stores.stop();
    };
  }, [stores]);

  // Native views, such as the switch, scroll bars and share sheet, must follow the setting too.
  useEffect(() => {
    Appearance.setColorScheme?.(themeSetting === 'auto' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  /** Returns false, which passes the touch on to its target. */
  function interruptSpeech(): boolean {
    stores.session.stopSpeaking();
    return false;
  }

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeContext value={theme}>
          <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <GestureHandlerRootView>
            <View
              onStartShouldSetResponderCapture={interruptSpeech}
              style={[styles.root, { backgroundColor: theme.colors.background }]}
            >
              <ErrorBoundary onError={stores.session.resetSession}>
                {isLoaded && <RootNavigator navigationRef={navigationRef} />}
              </ErrorBoundary>
              <ToastHost />
            </View>
          </GestureHandlerRootView>
        </ThemeContext>
      </StoresContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
