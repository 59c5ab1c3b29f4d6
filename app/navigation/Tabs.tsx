import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/screen/TabBar';
import { useWording } from '@/components/wording';
import { AskScreen } from '../ask/AskScreen';
import { JournalScreen } from '../journal/JournalScreen';
import { LabsScreen } from '../labs/LabsScreen';
import { PrepareScreen } from '../prepare/PrepareScreen';
import { TodayScreen } from '../today/TodayScreen';
import { withScreenBoundary } from './ScreenBoundary';

const ICONS = {
  Labs: 'flask',
  Ask: 'chatbubbles',
  Today: 'sunny',
  Journal: 'book',
  Prepare: 'clipboard',
} as const;

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof typeof ICONS;
    return {
      label: t(`common.tabs.${name}`),
      icon: `${ICONS[name]}-outline` as const,
      selectedIcon: ICONS[name],
      selected: index === state.index,
      onPress: () => navigation.navigate(name),
    };
  });
  return <TabBar tabs={tabs} />;
}

export const Tabs = createBottomTabNavigator({
  initialRouteName: 'Today',
  backBehavior: 'initialRoute',
  screenOptions: { headerShown: false },
  screenLayout: withScreenBoundary,
  tabBar: (props) => <NavigatorTabBar {...props} />,
  screens: {
    Labs: LabsScreen,
    Ask: AskScreen,
    Today: TodayScreen,
    Journal: JournalScreen,
    Prepare: PrepareScreen,
  },
});
