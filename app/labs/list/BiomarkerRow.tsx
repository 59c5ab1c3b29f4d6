import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { Row } from '@/components/cards/Row';
import { Sparkline } from '@/components/charts/Sparkline';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { flagOf } from '@/domain/labs/flag';
import type { Timeline } from '@/domain/labs/timeline/groups';
import { toSeries } from '@/domain/labs/timeline/series';
import { resultName } from '@/locales/labResults';
import { space } from '@/theme/layout';
import { FLAG_LOOKS, FlagBadge } from '../FlagBadge';
import { ResultFigure } from '../ResultFigure';

/** On a narrower screen, or with larger text, the name needs a line of its own. */
const ONE_LINE_FROM_WIDTH = 340;

interface Props {
  timeline: Timeline<StoredResult>;
  /** In place of the date. */
  subtitle?: string;
}

export function BiomarkerRow({ timeline, subtitle }: Props): ReactNode {
  const wording = useWording();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [latest] = timeline;
  const flag = flagOf(latest);
  const name = resultName(latest, wording);
  const detail = subtitle ?? wording.format.date(latest.collectedOn);
  const open = (): void => navigation.navigate('Biomarker', { biomarker: latest.biomarker });
  const figure = (
    <ResultFigure result={latest}>
      <View style={styles.flag}>
        <FlagBadge result={latest} />
      </View>
    </ResultFigure>
  );

  if (width / fontScale < ONE_LINE_FROM_WIDTH) {
    return (
      <Touchable onPress={open} style={styles.stacked}>
        <Text variant="rowTitle">{name}</Text>
        <View style={styles.underName}>
          <Text variant="hint" style={styles.detail}>
            {detail}
          </Text>
          {figure}
        </View>
      </Touchable>
    );
  }

  const [series] = latest.value === null ? [] : toSeries(timeline);
  return (
    <Row
      title={name}
      subtitle={detail}
      onPress={open}
      right={
        <>
          {series && (
            <Sparkline points={series.points} endTone={flag ? FLAG_LOOKS[flag].tone : 'accent'} />
          )}
          {figure}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The least width lines up the sparklines of a card.
  flag: { minWidth: 96, maxWidth: '100%', alignItems: 'flex-end' },
  stacked: { paddingVertical: space.sm },
  underName: { flexDirection: 'row', gap: space.md },
  detail: { flex: 1 },
});
