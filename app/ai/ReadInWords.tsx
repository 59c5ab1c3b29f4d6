import { useState, type ReactNode } from 'react';
import { AiTag } from '@/components/AiTag';
import { Button } from '@/components/buttons/Button';
import { Divider } from '@/components/cards/Rows';
import { Inline, Stack } from '@/components/Stack';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { findReadProse, type ReadProse } from '@/db/ai/readProse';
import { readProse } from '@/db/schema/ai';
import { settings } from '@/db/schema/settings';
import type { Read } from '@/domain/reads/read';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import {
  fingerprintOf,
  proposeRead,
  readsStayOnDevice,
  writeReadOnDevice,
} from '@/workflows/ai/shortReads';
import { AiAction } from './AiAction';
import { ContextChip } from './context/ContextChip';
import { OfflineNotice } from './OfflineNotice';
import { Prose } from './prose/Prose';

function SavedProse({ prose }: { prose: ReadProse }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Divider />
      <Prose text={prose.text} />
      <Inline>
        <AiTag />
        {prose.writer === 'cloud' ? (
          <ContextChip sources={prose.sources} />
        ) : (
          <Text variant="hint">{t('ai.read.onDevice')}</Text>
        )}
      </Inline>
    </>
  );
}

function WriteOnDevice({ read }: { read: Read }): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const [failed, setFailed] = useState(false);
  const write = useAction(async () => setFailed(!(await writeReadOnDevice(services, read))));
  return (
    <>
      {failed && <Notice text={t('ai.read.onDeviceFailed')} />}
      <Button label={t('ai.read.button')} icon="sparkles" busy={write.busy} onPress={write.run} />
    </>
  );
}

/** "Put this in words", and then the words, for as long as they fit the read. */
export function ReadInWords({ read }: { read: Read }): ReactNode {
  const services = useServices();
  const wording = useWording();
  const fingerprint = fingerprintOf(read, wording.language);
  const stored = useStored({
    key: ['readProse', read.id, fingerprint],
    tables: [readProse, settings],
    load: async () => ({
      prose: await findReadProse(services.db, read.id, fingerprint),
      onDevice: await readsStayOnDevice(services),
    }),
  });

  if (!stored) return null;
  if (stored.prose || stored.onDevice) {
    return (
      <Stack gap="sm">
        <OfflineNotice />
        {stored.prose ? <SavedProse prose={stored.prose} /> : <WriteOnDevice read={read} />}
      </Stack>
    );
  }
  return (
    <AiAction
      key={read.id}
      jobKey={read.id}
      label={wording.t('ai.read.button')}
      propose={() => proposeRead(wording, read)}
    />
  );
}
