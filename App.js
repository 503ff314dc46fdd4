import './src/platform/timeZones';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queries';
import { startUp } from './src/api/startUp';
import { Flashes } from './src/components/Flashes';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useSession } from './src/stores/session';
import { FONT_FILES } from './src/theme/fonts';
import { THEMES } from './src/theme/themes';

export default function App() {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const restored = useSession((session) => session.restored);
  useEffect(startUp, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={theme}>
            {restored && (fontsLoaded || fontError) ? <RootNavigator /> : null}
            <Flashes />
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
