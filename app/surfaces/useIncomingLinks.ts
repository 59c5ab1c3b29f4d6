import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { destinationOf, type Destination } from '@/domain/surfaces/appLinks';
import { useServices } from '@/hooks/useServices';

type Navigator = NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;

const ROUTES: Record<Destination, { name: string; params?: object }> = {
  today: { name: 'Tabs', params: { screen: 'Today' } },
  visitPrep: { name: 'VisitPrep' },
  privacy: { name: 'Privacy' },
};

/** Follows `nadilo://` links. One waits until its screen exists, as it doesn't during onboarding. */
export function useIncomingLinks(navigator: Navigator): void {
  const { incomingLinks } = useServices();

  useEffect(() => {
    function follow(): void {
      const destination = destinationOf(incomingLinks.waiting() ?? '');
      if (!destination || !navigator.isReady()) return;
      const { name, params } = ROUTES[destination];
      if (!navigator.getRootState()?.routeNames.includes(name)) return;

      incomingLinks.clear();
      // React Navigation acts only once on the same params object.
      navigator.dispatch(CommonActions.navigate(name, { ...params }, { pop: true }));
    }

    follow();
    const stopWatchingLinks = incomingLinks.onArrival(follow);
    const stopWatchingScreens = navigator.addListener('state', follow);
    return () => {
      stopWatchingLinks();
      stopWatchingScreens();
    };
  }, [incomingLinks, navigator]);
}
