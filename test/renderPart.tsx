import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '@/components/dialogs/Overlays';
import { WordingContext } from '@/components/wording';
import { createWording } from '@/locales/wording';
import { zoneNamed } from './fakes/clock';

/** Renders one part of the kit by itself, in English. */
export function renderPart(part) {
  render(
    <GestureHandlerRootView>
      <WordingContext value={createWording('en', 'US', zoneNamed('UTC'))}>
        <OverlayProvider>{part}</OverlayProvider>
      </WordingContext>
    </GestureHandlerRootView>,
  );
}
