import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/theme/theme';
import { askScreens } from '../ask/screens';
import { handoutScreens } from '../handout/screens';
import { journalScreens } from '../journal/screens';
import { labsScreens } from '../labs/screens';
import { onboardingScreens } from '../onboarding/screens';
import { prepareScreens } from '../prepare/screens';
import { alwaysOpenScreens, settingsScreens } from '../settings/screens';
import { useIncomingLinks } from '../surfaces/useIncomingLinks';
import { todayScreens } from '../today/screens';
import { withScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const useIsOnboarded = (): boolean => useSettings().onboardedAt !== null;
const useIsOnboarding = (): boolean => !useIsOnboarded();

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: withScreenBoundary,
  groups: {
    Onboarding: { if: useIsOnboarding, screens: onboardingScreens },
    Main: {
      if: useIsOnboarded,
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
    },
    Always: { screens: alwaysOpenScreens },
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
  const navigator = useNavigationContainerRef();
  useIncomingLinks(navigator);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <Navigator
      ref={navigator as ComponentProps<typeof Navigator>['ref']}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    />
  );
}
