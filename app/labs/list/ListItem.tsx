import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { CardSlice } from '@/components/cards/CardSlice';
import { Row } from '@/components/cards/Row';
import { Icon, type IconName } from '@/components/Icon';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { formatResult, resultName } from '@/locales/labResults';
import { HeadingSlice } from '../HeadingSlice';
import { BiomarkerRow } from './BiomarkerRow';
import type { Heading, Item } from './items';

const ICONS: Record<Heading, IconName> = {
  awaiting: 'time',
  metabolic: 'water',
  lipids: 'heart',
  bloodCount: 'ellipse',
  kidney: 'funnel',
  electrolytes: 'flash',
  liver: 'beaker',
  thyroid: 'thermometer',
  iron: 'magnet',
  vitamins: 'leaf',
  inflammation: 'flame',
  heart: 'pulse',
  clotting: 'bandage',
  hormones: 'sync',
  tumourMarkers: 'ribbon',
  urine: 'flask',
  other: 'apps',
};

interface Props {
  item: Item;
  onReview: (result: StoredResult) => void;
  onShowMore: () => void;
}

export function ListItem({ item, onReview, onShowMore }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  switch (item.kind) {
    case 'heading':
      return <HeadingSlice label={t(`labs.groups.${item.heading}`)} icon={ICONS[item.heading]} />;
    case 'awaiting':
      return (
        <CardSlice first={false} last={item.last}>
          <Row
            left={<Icon name="alert-circle" size={22} tone="outside" />}
            title={resultName(item.result, wording)}
            subtitle={`${formatResult(item.result, wording)} · ${format.date(item.result.collectedOn)}`}
            onPress={() => onReview(item.result)}
          />
        </CardSlice>
      );
    case 'moreAwaiting':
      return (
        <CardSlice first={false} last>
          <Button label={t('labs.moreAwaiting', { count: item.count })} bare onPress={onShowMore} />
        </CardSlice>
      );
    case 'biomarker':
      return (
        <CardSlice first={false} last={item.last}>
          <BiomarkerRow timeline={item.timeline} />
        </CardSlice>
      );
  }
}
