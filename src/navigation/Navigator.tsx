/** The one stack. Screens draw their own bars. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { StorageScreen } from '../compression/screens/StorageScreen';
import { CaptureScreen } from '../covers/screens/CaptureScreen';
import { ImportScreen } from '../covers/screens/ImportScreen';
import { CreateScreen } from '../create/CreateScreen';
import { GeneratingScreen } from '../create/generating/GeneratingScreen';
import { HumScreen } from '../hum/screens/HumScreen';
import { LearningScreen } from '../learning/LearningScreen';
import { HomeScreen } from '../library/HomeScreen';
import { PlaylistScreen } from '../library/playlists/PlaylistScreen';
import { EditLineScreen } from '../notebook/EditLineScreen';
import { PacksScreen } from '../packs/screens/PacksScreen';
import { CameraScreen } from '../photo/screens/CameraScreen';
import { PhotoScreen } from '../photo/screens/PhotoScreen';
import { SongScreen } from '../player/SongScreen';
import { AccessibilityScreen } from '../settings/AccessibilityScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SmartPlaylistsScreen } from '../settings/SmartPlaylistsScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { useLastScreen } from '../settings/useLastScreen';
import { Outside } from '../surfaces/Outside';
import { useIsDark, usePalette } from '../theme/palette';
import { NewVersionScreen } from '../workshop/NewVersionScreen';
import { WorkshopScreen } from '../workshop/WorkshopScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement | null {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { paper } = usePalette();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const lastScreen = useLastScreen();
  if (!lastScreen) {
    return null;
  }
  return (
    <NavigationContainer
      {...lastScreen}
      theme={{ ...base, colors: { ...base.colors, background: paper } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Create" component={CreateScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen
          name="Photo"
          component={PhotoScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Hum" component={HumScreen} />
        <Stack.Screen name="Generating" component={GeneratingScreen} />
        <Stack.Screen name="Song" component={SongScreen} />
        <Stack.Screen name="EditLine" component={EditLineScreen} />
        <Stack.Screen name="Packs" component={PacksScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SmartPlaylists" component={SmartPlaylistsScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Accessibility" component={AccessibilityScreen} />
        <Stack.Screen name="Learning" component={LearningScreen} />
        <Stack.Screen name="Playlist" component={PlaylistScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="NewVersion" component={NewVersionScreen} />
        <Stack.Screen name="Workshop" component={WorkshopScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
      </Stack.Navigator>
      <Outside />
    </NavigationContainer>
  );
}
