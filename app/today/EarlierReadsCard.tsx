import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { reads } from '@/db/schema/health';
import type { Read } from '@/domain/reads/read';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { describeRead } from '@/workflows/reads/describeRead';
import { loadEarlierReads } from '@/workflows/reads/earlierReads';
import { READ_ICONS } from './icons';
import { useSignalWording } from './useSignalWording';

export function EarlierReadsCard({ current }: { current: Read }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const wording = useSignalWording();
  const { t, format } = wording;
  const earlier = useStored({
    key: ['earlierReads', current.id],
    tables: [reads],
    load: () => loadEarlierReads(services, current),
  });
  if (!earlier?.length) return null;

  return (
    <Card label={t('today.earlier')} icon="time">
      <Rows>
        {earlier.map((read) => (
          <Row
            key={read.id}
            icon={READ_ICONS[read.kind]}
            title={`${t(`reads.kinds.${read.kind}`)} · ${format.date(read.date, 'day')}`}
            subtitle={describeRead(wording, read).headline}
            onPress={() => navigation.navigate('ReadInputs', { id: read.id })}
          />
        ))}
      </Rows>
    </Card>
  );
}
