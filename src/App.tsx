import '../global.css';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import { LoadingScreen } from './screens/storage/LoadingScreen';
import { useStorageStore } from './stores/store-hooks';

const FONTS = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};

/** Requires StoresContext. */
export function App(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isDataLoaded = useStorageStore((state) => state.loadStatus === 'loaded');
  // The system font stands in when loading fails.
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {isReady ? <RootNavigator /> : <LoadingScreen />}
        <PortalHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
