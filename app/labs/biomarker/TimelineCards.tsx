import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { InfoButton } from '@/components/cards/InfoButton';
import { Divider } from '@/components/cards/Rows';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { describeBiomarker } from '@/domain/labs/catalogue';
import { changeSince } from '@/domain/labs/timeline/change';
import type { Timeline } from '@/domain/labs/timeline/groups';
import { toSeries } from '@/domain/labs/timeline/series';
import type { Medication } from '@/domain/prepare/types';
import { formatRange, formatValue } from '@/locales/labResults';
import type { Wording } from '@/locales/wording';
import { space } from '@/theme/layout';
import { FlagBadge } from '../FlagBadge';
import { SeriesChart } from './SeriesChart';

/** "Up 8 since Jun 2, 2026 · Lab range 70–99", or as much of that as is known. */
function describeLatest([latest, ...earlier]: Timeline, wording: Wording): string {
  const { t, format } = wording;
  const parts = [];
  const previous = earlier.find(({ collectedOn }) => collectedOn < latest.collectedOn);
  const change = changeSince(latest, previous);
  if (previous && change) {
    const amount = format.number(change.amount, change.decimals);
    const since = format.date(previous.collectedOn);
    parts.push(t(`labs.detail.change.${change.direction}`, { amount, since }));
  }
  const range = formatRange(latest, wording);
  if (range !== null) parts.push(t('labs.detail.labRange', { range }));
  return parts.join(' · ');
}

interface Props {
  timeline: Timeline;
  medications: Medication[];
}

export function TimelineCards({ timeline, medications }: Props): ReactNode {
  const wording = useWording();
  const { t, language } = wording;
  const [latest] = timeline;
  const allSeries = toSeries(timeline);
  // A result in words has no unit to give the chart under it.
  const main = latest.value === null ? undefined : allSeries[0];
  const others = allSeries.filter((series) => series !== main);
  const about = describeBiomarker(latest.biomarkerId, language);
  return (
    <>
      <Card lead>
        <Inline style={styles.latest}>
          {latest.textValue === null ? (
            <Figure big value={formatValue(latest, wording)} unit={latest.unit} />
          ) : (
            <Text variant="headline" style={styles.words}>
              {latest.textValue}
            </Text>
          )}
          <FlagBadge result={latest} />
        </Inline>
        <View style={styles.change}>
          <Text variant="hint" style={styles.changeText}>
            {describeLatest(timeline, wording)}
          </Text>
          {main && (
            <InfoButton title={t('labs.detail.info.title')} text={t('labs.detail.info.text')} />
          )}
        </View>
        {main && <SeriesChart series={main} medications={medications} />}
        {about !== null && (
          <>
            <Divider />
            <Text variant="voice">{about}</Text>
          </>
        )}
      </Card>
      {others.map((series) => (
        <Card key={series.unit} icon="analytics" label={t('labs.detail.otherSeries')}>
          {series.unit !== '' && <Text variant="rowTitle">{series.unit}</Text>}
          {main && <Text variant="hint">{t('labs.detail.noConversion')}</Text>}
          <SeriesChart series={series} medications={medications} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  latest: { justifyContent: 'space-between' },
  words: { marginBottom: space.sm },
  // The full-size target of the (i) overhangs, so that it doesn't make the line taller.
  change: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -20,
    marginBottom: -10,
    marginRight: -13,
  },
  changeText: { flex: 1, paddingVertical: space.md },
});
