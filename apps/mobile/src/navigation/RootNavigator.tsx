import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSettings, useStores } from '../hooks/useStores';
import { DetailScreen } from '../screens/Detail/DetailScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useTheme } from '../theme';
import type { NavigationRef } from './presenter';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take drags from the map and the slider.
  fullScreenGestureEnabled: false,
};

export function RootNavigator({ navigationRef }: { navigationRef: NavigationRef }) {
  const { colorScheme } = useTheme();
  const { resetSession } = useStores().session;
  const isOnboardingDone = useSettings(settings => settings.onboardingDone);
  const hadSearchScreen = useRef(false);

  // The state covers every way back to Home: the button, the swipe and Android's back button.
  function resetSessionOnReturn(state: NavigationState | undefined): void {
    const hasSearchScreen = Boolean(
      state?.routes.some(({ name }) => name === 'Results' || name === 'Map'),
    );
    if (hadSearchScreen.current && !hasSearchScreen) {
      resetSession();
    }
    hadSearchScreen.current = hasSearchScreen;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      onStateChange={resetSessionOnReturn}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
      >
        {isOnboardingDone ? (
          <>
            <Stack.Group screenOptions={{ animation: 'fade', animationDuration: 200 }}>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Results" component={ResultsScreen} />
              <Stack.Screen name="Map" component={MapScreen} />
            </Stack.Group>
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
