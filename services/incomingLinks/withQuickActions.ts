import * as QuickActions from 'expo-quick-actions';
import type { IncomingLinks } from './types';

/** iOS reports a choice from the icon's menu as an action, not a link. Its id is the link. */
export function withQuickActions(links: IncomingLinks): IncomingLinks {
  let chosen = QuickActions.initial?.id;
  QuickActions.addListener((action) => {
    chosen = action.id;
  });

  return {
    waiting: () => chosen ?? links.waiting(),
    clear() {
      chosen = undefined;
      links.clear();
    },
    onArrival(listener) {
      const subscription = QuickActions.addListener(listener);
      const stopListening = links.onArrival(listener);
      return () => {
        subscription.remove();
        stopListening();
      };
    },
  };
}
