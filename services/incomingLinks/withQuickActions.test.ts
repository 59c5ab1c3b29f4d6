import * as QuickActions from 'expo-quick-actions';
import { createFakeIncomingLinks } from '@/test/fakes/incomingLinks';
import { withQuickActions } from './withQuickActions';

jest.mock('expo-quick-actions', () => {
  const listeners = jest.requireActual('@/test/fakes/listeners').createListeners();
  return {
    initial: { id: 'nadilo://visit-prep' },
    addListener: (listener) => ({ remove: listeners.add(listener) }),
    choose: listeners.notify,
  };
});

it('holds the action that started the app until it is cleared', () => {
  const links = withQuickActions(createFakeIncomingLinks());
  expect(links.waiting()).toBe('nadilo://visit-prep');
  links.clear();
  expect(links.waiting()).toBeNull();
});

it('announces an action chosen while the app runs', () => {
  const links = withQuickActions(createFakeIncomingLinks());
  const seen = [];
  links.onArrival(() => seen.push(links.waiting()));
  QuickActions.choose({ id: 'nadilo://today' });
  expect(seen).toEqual(['nadilo://today']);
});
