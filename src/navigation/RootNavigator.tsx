import {
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import {
  REGULAR_FONT,
  SEMIBOLD_FONT,
  useAppTheme,
  type AppTheme,
} from '../component/theme/theme';
import { importIncomingFiles } from '../redux/flows/importing';
import { useAppDispatch } from '../redux/hooks';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ScenesScreen } from '../screens/scenes/ScenesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WorkspaceScreen } from '../screens/workspace/WorkspaceScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ dark, palette }: AppTheme): Theme {
  const regular = { fontFamily: REGULAR_FONT, fontWeight: '400' } as const;
  const semibold = { fontFamily: SEMIBOLD_FONT, fontWeight: '400' } as const;
  return {
    dark,
    colors: {
      primary: palette.text,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.outline,
      notification: palette.positive,
    },
    fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
  };
}

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      return dispatch(
        importIncomingFiles(() =>
          navigation.navigate('Scenes', undefined, { pop: true }),
        ),
      );
    }
  }, [dispatch, navigation, isReady]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerBackButtonDisplayMode: 'minimal' }}
      >
        <Stack.Screen
          name="Workspace"
          component={WorkspaceScreen}
          options={{ headerShown: false }}
        />
        <Stack.Screen name="Scenes" component={ScenesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
