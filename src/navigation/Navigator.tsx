/** The one stack. Screens draw their own bars. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CreateScreen } from '../create/CreateScreen';
import { GeneratingScreen } from '../create/generating/GeneratingScreen';
import { HumScreen } from '../hum/screens/HumScreen';
import { HomeScreen } from '../library/HomeScreen';
import { EditLineScreen } from '../notebook/EditLineScreen';
import { CameraScreen } from '../photo/screens/CameraScreen';
import { PhotoScreen } from '../photo/screens/PhotoScreen';
import { SongScreen } from '../player/SongScreen';
import { useIsDark, usePalette } from '../theme/palette';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { paper } = usePalette();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
