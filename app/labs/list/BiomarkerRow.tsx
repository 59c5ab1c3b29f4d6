import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/cards/Row';
import { Sparkline } from '@/components/charts/Sparkline';
import { useWording } from '@/components/wording';
import type { StoredResult } from '@/db/labResults';
import { flagOf } from '@/domain/labs/flag';
import type { Timeline } from '@/domain/labs/timeline/groups';
import { toSeries } from '@/domain/labs/timeline/series';
import { resultName } from '@/locales/labResults';
import { FLAG_LOOKS, FlagBadge } from '../FlagBadge';
import { ResultFigure } from '../ResultFigure';

/** On a narrower screen, or with larger text, the name needs the sparkline's room. */
const SPARKLINE_FROM_WIDTH = 340;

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
  const hasSparkline = latest.value !== null && width / fontScale >= SPARKLINE_FROM_WIDTH;
  const [series] = hasSparkline ? toSeries(timeline) : [];
  return (
    <Row
      title={resultName(latest, wording)}
      subtitle={subtitle ?? wording.format.date(latest.collectedOn)}
      onPress={() => navigation.navigate('Biomarker', { biomarker: latest.biomarker })}
      right={
        <>
          {series && (
            <Sparkline points={series.points} endTone={flag ? FLAG_LOOKS[flag].tone : 'accent'} />
          )}
          <ResultFigure result={latest}>
            <View style={styles.flag}>
              <FlagBadge result={latest} />
            </View>
          </ResultFigure>
        </>
      }
    />
  );
}

// The least width lines up the sparklines of a card.
const styles = StyleSheet.create({
  flag: { minWidth: 96, maxWidth: '100%', alignItems: 'flex-end' },
});
