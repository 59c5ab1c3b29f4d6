import type { StoredResult } from '@/db/labResults';
import {
  groupTimelines,
  searchTimelines,
  type ListGroup,
  type Timeline,
} from '@/domain/labs/timeline/groups';
import type { LabsOverview } from '@/workflows/labs/overview';

export type Heading = ListGroup | 'awaiting';

export type Item = { key: string } & (
  | { kind: 'heading'; heading: Heading }
  | { kind: 'awaiting'; result: StoredResult; last: boolean }
  | { kind: 'moreAwaiting'; count: number }
  | { kind: 'biomarker'; timeline: Timeline<StoredResult>; last: boolean }
);

const headingItem = (heading: Heading): Item => ({
  key: `heading ${heading}`,
  kind: 'heading',
  heading,
});

function awaitingItems({ awaiting, awaitingCount }: LabsOverview): Item[] {
  if (awaiting.length === 0) return [];
  const items = awaiting.map((result, index): Item => ({
    key: result.id,
    kind: 'awaiting',
    result,
    last: index === awaitingCount - 1,
  }));
  const count = awaitingCount - awaiting.length;
  if (count > 0) items.push({ key: 'more awaiting', kind: 'moreAwaiting', count });
  return [headingItem('awaiting'), ...items];
}

/** The tab's cards, cut into the slices that the list draws one by one. */
export function listItems(overview: LabsOverview, query: string): Item[] {
  const groups = groupTimelines(searchTimelines(overview.timelines, query));
  const biomarkers = groups.flatMap(({ group, timelines }) => [
    headingItem(group),
    ...timelines.map((timeline): Item => ({
      key: timeline[0].biomarker,
      kind: 'biomarker',
      timeline,
      last: timeline === timelines.at(-1),
    })),
  ]);
  return query.trim() === '' ? [...awaitingItems(overview), ...biomarkers] : biomarkers;
}
