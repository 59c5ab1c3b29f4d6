import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Rows } from '@/components/cards/Rows';
import { Dialog } from '@/components/dialogs/Dialog';
import { useToast } from '@/components/dialogs/Overlays';
import { CheckRow } from '@/components/fields/CheckRow';
import { SearchField } from '@/components/fields/SearchField';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { updateAiState } from '@/db/ai/state';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { loadModels, type Connection } from '@/workflows/ai/connection';

/** Some services list hundreds. Search finds the rest. */
const MOST_LISTED = 25;

interface Props {
  connection: Connection;
  onClose: () => void;
}

export function ModelDialog({ connection, onClose }: Props): ReactNode {
  const services = useServices();
  const { t } = useWording();
  const toast = useToast();
  const [search, setSearch] = useState('');
  const list = useQuery({
    queryKey: ['aiModels', connection.id],
    queryFn: () => loadModels(services),
  });
  const choose = useAction(async (model: string) => {
    await updateAiState(services.db, { model });
    toast(t('common.saved'));
    onClose();
  });

  const models = list.data ?? [];
  const found = models.filter((model) => model.toLowerCase().includes(search.trim().toLowerCase()));
  return (
    <Dialog title={t('ai.settings.model')} onClose={onClose}>
      {list.isPending && <Loading />}
      {list.isError && (
        <Notice tone="danger" text={t('ai.settings.listFailed')}>
          <Button label={t('common.tryAgain')} onPress={() => list.refetch()} />
        </Notice>
      )}
      {models.length > MOST_LISTED && (
        <SearchField
          label={t('ai.settings.searchModels')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {list.isSuccess && found.length === 0 && <Text>{t('ai.settings.noMatch')}</Text>}
      <Rows>
        {found.slice(0, MOST_LISTED).map((model) => (
          <CheckRow
            key={model}
            role="radio"
            title={model}
            checked={model === connection.model}
            onChange={() => choose.run(model)}
          />
        ))}
      </Rows>
    </Dialog>
  );
}
