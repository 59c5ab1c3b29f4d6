import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { CardSlice } from '@/components/cards/CardSlice';
import { Disclaimer } from '@/components/Disclaimer';
import { SearchField } from '@/components/fields/SearchField';
import { ListScreen } from '@/components/screen/ListScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { Loading } from '@/components/states/Loading';
import { useWording } from '@/components/wording';
import { countNotes } from '@/db/notes';
import { notes } from '@/db/schema/journal';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';
import { NoteRow } from './NoteRow';
import { PatternsCard } from './PatternsCard';
import { useNotes } from './useNotes';

export function JournalScreen(): ReactNode {
  const { t } = useWording();
  const { db } = useServices();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { items, loadMore } = useNotes(query);
  const count = useStored({ key: ['noteCount'], tables: [notes], load: () => countNotes(db) });
  const write = (): void => navigation.navigate('Note', {});

  const empty = query ? (
    <EmptyState icon="search" title={t('journal.noMatch.title')} line={t('journal.noMatch.line')}>
      <Button label={t('journal.noMatch.action')} onPress={() => setQuery('')} />
    </EmptyState>
  ) : (
    <EmptyState icon="book" title={t('journal.empty.title')} line={t('journal.empty.line')}>
      <PrimaryButton label={t('journal.newNote')} onPress={write} />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('common.tabs.Journal')}
      subtitle={count ? t('journal.count', { count }) : undefined}
      actions={<Button icon="add" label={t('journal.new')} onPress={write} />}
      data={items}
      onEndReached={loadMore}
      renderItem={({ item }) => (
        <CardSlice first={item === items?.[0]} last={item === items?.at(-1)}>
          <NoteRow note={item} />
        </CardSlice>
      )}
      ListHeaderComponent={
        count ? (
          <>
            <SearchField label={t('journal.search')} value={query} onChangeText={setQuery} />
            {query === '' && <PatternsCard />}
          </>
        ) : null
      }
      ListEmptyComponent={items ? empty : <Loading />}
      ListFooterComponent={<Disclaimer />}
    />
  );
}
