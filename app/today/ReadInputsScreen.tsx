import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Rows } from '@/components/cards/Rows';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import type { Read } from '@/domain/reads/read';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { READ_TABLES } from '@/workflows/reads/currentRead';
import { describeRead } from '@/workflows/reads/describeRead';
import { loadRead } from '@/workflows/reads/earlierReads';
import { originText, signalName } from '@/workflows/reads/signalWords';
import { READ_ICONS } from './icons';
import { SignalRow } from './SignalRow';
import { useReadMoment } from './useReadMoment';
import { useSignalWording } from './useSignalWording';

function ReadCards({ read }: { read: Read }): ReactNode {
  const wording = useSignalWording();
  const navigation = useNavigation();
  const { t } = wording;
  const { headline, body } = describeRead(wording, read);
  return (
    <>
      <Card lead label={t('today.inputs.label')} icon="pulse" info={t('today.vitality.info')}>
        {read.state === 'ready' && (
          <Text variant="headline" role="heading">
            {t('reads.vitalityInRange', { inside: read.vitalityIn, total: read.vitalityTotal })}
          </Text>
        )}
        <Rows>
          {read.signals.map((reading) => (
            <SignalRow
              key={reading.type}
              title={signalName(wording, reading.type)}
              reading={reading}
              note={originText(wording, reading, read.date)}
              onPress={() => navigation.navigate('SignalDetail', { type: reading.type })}
            />
          ))}
        </Rows>
      </Card>
      <Card label={t(`reads.kinds.${read.kind}`)} icon={READ_ICONS[read.kind]}>
        <Text variant="voice">
          {t('reads.sentence', { statement: headline }) + t('reads.betweenSentences') + body}
        </Text>
      </Card>
    </>
  );
}

/** Every number behind a read, and why any signal was left out of it. */
export function ReadInputsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const services = useServices();
  const { t, format } = useSignalWording();
  const read = useStored({
    key: ['read', id, useReadMoment()],
    tables: READ_TABLES,
    load: () => loadRead(services, id),
  });
  return (
    <Screen
      title={t('reads.vitality')}
      subtitle={read && `${t(`reads.kinds.${read.kind}`)} · ${format.date(read.date, 'day')}`}
    >
      {read ? <ReadCards read={read} /> : <Loading />}
      <Disclaimer />
    </Screen>
  );
}
