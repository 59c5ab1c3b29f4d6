import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { HealthSettingsButton } from './HealthSettingsButton';
import type { HealthSync } from './useHealthSync';
import { useRecheckAccess } from './useRecheckAccess';

const STORE = Platform.OS === 'android' ? 'healthConnect' : 'appleHealth';

export function NoReadings({ sync }: { sync: HealthSync }): ReactNode {
  const { t } = useWording();
  const recheck = useRecheckAccess(sync);
  const { outcome, status = 'asked' } = sync;
  if (!outcome) return <Loading label={t('today.sync.first')} />;

  return (
    <>
      {outcome === 'incomplete' && <Notice tone="outside" text={t('today.sync.noAnswer')} />}
      <EmptyState icon="pulse" title={t('reads.empty.headline')} line={t(`today.access.${status}`)}>
        <PrimaryButton
          label={t('today.access.recheck')}
          busy={recheck.busy}
          onPress={recheck.run}
        />
        <HealthSettingsButton />
        <Text variant="hint" centered>
          {t(`today.access.${STORE}.${status === 'unavailable' ? 'missing' : 'where'}`)}
        </Text>
      </EmptyState>
    </>
  );
}
