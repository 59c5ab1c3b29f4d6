import { useState, type ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { Card } from '@/components/cards/Card';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { TagCorrections } from '@/domain/journal/note';
import { TAGS, type Tag } from '@/domain/journal/tags';

interface Props {
  tags: Tag[];
  corrections: TagCorrections;
  onCorrect: (corrections: TagCorrections) => void;
}

export function TagsCard({ tags, corrections, onCorrect }: Props): ReactNode {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = TAGS.filter((tag) => showsAll || tags.includes(tag) || tag in corrections);
  return (
    <Card icon="pricetag" label={t('journal.tagCard.label')} info={t('journal.tagCard.info')}>
      {shown.length === 0 && <Text>{t('journal.tagCard.none')}</Text>}
      <Inline>
        {shown.map((tag) => {
          const selected = tags.includes(tag);
          return (
            <Pill
              key={tag}
              label={t(`journal.tags.${tag}`)}
              icon={selected ? 'checkmark' : 'add'}
              selected={selected}
              onPress={() => onCorrect({ ...corrections, [tag]: !selected })}
            />
          );
        })}
        {!showsAll && (
          <Pill icon="add" label={t('journal.tagCard.more')} onPress={() => setShowsAll(true)} />
        )}
      </Inline>
    </Card>
  );
}
