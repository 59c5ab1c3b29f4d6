import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ControlsContext, type Controls } from '@/components/fields/datePicker';
import { RestartContext } from '@/hooks/useRestart';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { Startup } from './startup/Startup';
import { StoredDataProvider } from './startup/StoredDataProvider';

interface Props {
  services: Services;
  controls: Controls;
}

export function App({ services, controls }: Props): ReactNode {
  const [starts, setStarts] = useState(0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ControlsContext value={controls}>
              <RestartContext value={() => setStarts((count) => count + 1)}>
                <StoredDataProvider key={starts}>
                  <Startup />
                </StoredDataProvider>
              </RestartContext>
            </ControlsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
