import { useState, type ReactNode } from 'react';
import { EmergencyNotice } from '@/app/ask/EmergencyNotice';
import { Card } from '@/components/cards/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { DateField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { Screen } from '@/components/screen/Screen';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { notes } from '@/db/schema/journal';
import { labResults } from '@/db/schema/labs';
import { medications } from '@/db/schema/prepare';
import type { IsoDate } from '@/domain/calendar';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { proposeVisit } from '@/workflows/prepare/proposals';
import {
  loadVisit,
  MAX_REASON_LENGTH,
  suggestChosen,
  type Chosen,
  type Visit,
} from '@/workflows/prepare/visit';
import { writePlainVisit } from '@/workflows/prepare/writePlainly';
import { WriteButtons } from '../WriteButtons';
import { ChosenCard } from './ChosenCard';

function VisitForm({ suggested }: { suggested: Chosen }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const services = useServices();
  const today = useToday();
  const [reason, setReason] = useState('');
  const [visitOn, setVisitOn] = useState<IsoDate | null>(null);
  const [ownChoice, setOwnChoice] = useState<Chosen | null>(null);

  const chosen = ownChoice ?? suggested;
  const tooLong = reason.length > MAX_REASON_LENGTH;
  const limit = format.number(MAX_REASON_LENGTH);
  const load = (): Promise<Visit> => loadVisit(services, { visitOn, reason, chosen });

  return (
    <>
      <Card lead>
        <TextField
          label={t('prepare.visit.reason')}
          hint={t('prepare.visit.reasonHint')}
          error={tooLong ? t('prepare.visit.tooLong', { limit }) : undefined}
          multiline
          value={reason}
          onChangeText={setReason}
        />
        <EmergencyNotice text={reason} />
        <DateField
          label={t('prepare.visit.date')}
          value={visitOn}
          startAt={today}
          onChange={setVisitOn}
          onClear={() => setVisitOn(null)}
        />
      </Card>
      <ChosenCard chosen={chosen} onChange={setOwnChoice} />
      <WriteButtons
        aiLabel={t('prepare.visit.write')}
        disabled={reason.trim() === '' || tooLong}
        dirty={reason !== ''}
        propose={async () => proposeVisit(services, wording, await load())}
        writePlainly={async () => writePlainVisit(services, wording, await load())}
      />
    </>
  );
}

export function VisitPrepScreen(): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const suggested = useStored({
    key: ['suggestedForVisit', useToday()],
    tables: [notes, labResults, medications],
    load: () => suggestChosen(services),
  });
  return (
    <Screen title={t('prepare.kinds.visit')}>
      {suggested ? <VisitForm suggested={suggested} /> : <Loading />}
      <Disclaimer />
    </Screen>
  );
}
