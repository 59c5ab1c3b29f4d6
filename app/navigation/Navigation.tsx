import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme/theme';
import { askScreens } from '../ask/screens';
import { handoutScreens } from '../handout/screens';
import { journalScreens } from '../journal/screens';
import { labsScreens } from '../labs/screens';
import { prepareScreens } from '../prepare/screens';
import { settingsScreens } from '../settings/screens';
import { todayScreens } from '../today/screens';
import { withScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: withScreenBoundary,
  screens: {
    Tabs,
    ...todayScreens,
    ...labsScreens,
    ...askScreens,
    ...journalScreens,
    ...prepareScreens,
    ...handoutScreens,
    ...settingsScreens,
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This types every route.
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigator = createStaticNavigation(RootStack);

export function Navigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return <Navigator theme={{ ...base, colors: { ...base.colors, background: colors.page } }} />;
}
