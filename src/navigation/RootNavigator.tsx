import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScreenBannerContext } from '~/components/Screen';
import { colors } from '~/components/ui/palette';
import { HistoryScreen } from '~/screens/history/HistoryScreen';
import { HomeScreen } from '~/screens/home/HomeScreen';
import { LiveScreen } from '~/screens/live/LiveScreen';
import { ReviewScreen } from '~/screens/review/ReviewScreen';
import { SensorsScreen } from '~/screens/sensors/SensorsScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { UploadLinkScreen } from '~/screens/settings/UploadLinkScreen';
import { WriteFailureBanner } from '~/screens/storage/WriteFailureBanner';
import { ManualEntryScreen } from '~/screens/zones/ManualEntryScreen';
import { TestBriefingScreen } from '~/screens/zones/TestBriefingScreen';
import { ZonesScreen } from '~/screens/zones/ZonesScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactElement {
  return (
    <ScreenBannerContext value={<WriteFailureBanner />}>
      <NavigationContainer theme={THEME}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Sensors" component={SensorsScreen} />
          <Stack.Screen name="Zones" component={ZonesScreen} />
          <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Stack.Screen name="TestBriefing" component={TestBriefingScreen} />
          <Stack.Screen name="Live" component={LiveScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="UploadLink" component={UploadLinkScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBannerContext>
  );
}
