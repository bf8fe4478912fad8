import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThemePreference } from '../../utils/storage/settingsRepository';
import { Icon, type IconName } from '../controls/Icon';
import { DARK_THEME, LIGHT_THEME } from './theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

function renderIcon(props: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <Icon name={props.name as IconName} size={props.size} color={props.color} />
  );
}

const PAPER_SETTINGS = { icon: renderIcon };

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      animation: { scale: isMotionReduced ? 0 : 0.6 },
    }),
    [isDark, isMotionReduced],
  );
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
