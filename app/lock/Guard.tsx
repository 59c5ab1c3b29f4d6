import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { OverlayProvider } from '@/components/dialogs/Overlays';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { Cover } from './Cover';
import { Unlock } from './Unlock';

/** Covers the app while it is not in front, and with the app lock on, until its owner is verified. */
export function Guard({ children }: { children: ReactNode }): ReactNode {
  const { device, screenLock } = useServices();
  const { appLock } = useSettings();
  const [inFront, setInFront] = useState(true);
  const [locked, setLocked] = useState(appLock);

  useEffect(() => {
    // The system acts sooner than React can draw. If it refuses, the cover still comes.
    screenLock.hideInAppSwitcher().catch(() => undefined);
  }, [screenLock]);

  useEffect(
    () =>
      device.onPresenceChange((presence) => {
        setInFront(presence === 'active');
        if (presence !== 'background' || !appLock) return;
        Keyboard.dismiss();
        setLocked(true);
      }),
    [device, appLock],
  );

  const cover = (
    <Cover>{locked && <Unlock inFront={inFront} onUnlocked={() => setLocked(false)} />}</Cover>
  );
  return <OverlayProvider cover={locked || !inFront ? cover : null}>{children}</OverlayProvider>;
}
