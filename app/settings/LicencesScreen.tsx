import { useState, type ReactNode } from 'react';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { Dialog } from '@/components/dialogs/Dialog';
import { ListScreen } from '@/components/screen/ListScreen';
import { Loading } from '@/components/states/Loading';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { Credit } from '@/data/credits/types';
import { useStored } from '@/hooks/useStored';

const loadCredits = async (): Promise<Credit[]> => (await import('@/data/credits')).CREDITS;

export function LicencesScreen(): ReactNode {
  const { t } = useWording();
  const credits = useStored({ key: ['credits'], tables: [], load: loadCredits });
  const [open, setOpen] = useState<Credit | null>(null);

  return (
    <>
      <ListScreen
        title={t('settings.licences.title')}
        subtitle={t('settings.licences.subtitle')}
        data={credits}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={item === credits?.at(-1)}>
            <Row title={item.name} subtitle={item.licence} onPress={() => setOpen(item)} />
          </CardSlice>
        )}
        ListEmptyComponent={<Loading />}
      />
      {open && (
        <Dialog title={open.name} onClose={() => setOpen(null)}>
          <Text selectable>{open.text}</Text>
        </Dialog>
      )}
    </>
  );
}
