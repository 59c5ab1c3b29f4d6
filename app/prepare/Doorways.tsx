import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '@/components/cards/Card';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { useWording } from '@/components/wording';
import { PREP_KINDS } from '@/domain/prepare/types';
import { KIND_ICONS } from './kinds';

const ROUTES = {
  visit: 'VisitPrep',
  medication: 'Medications',
  document: 'DocumentSummary',
} as const;

/** A card for each of the three jobs. */
export function Doorways(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return PREP_KINDS.map((kind) => (
    <Card key={kind} lead={kind === 'visit'}>
      <Rows>
        <Row
          icon={KIND_ICONS[kind]}
          title={t(`prepare.kinds.${kind}`)}
          subtitle={t(`prepare.lines.${kind}`)}
          onPress={() => navigation.navigate(ROUTES[kind])}
        />
      </Rows>
    </Card>
  ));
}
