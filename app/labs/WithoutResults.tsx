import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';

/** A screen of results before they have loaded, or after the last of them has gone. */
export function WithoutResults({ loading }: { loading: boolean }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Screen title={loading ? '' : t('common.tabs.Labs')}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState icon="flask" title={t('labs.gone.title')} line={t('labs.gone.line')}>
          <PrimaryButton label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
