import type { ReactNode } from 'react';
import { Divider } from '@/components/cards/Rows';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { sectionsOn, type Page, type Section } from '@/domain/handout/page';
import { entryTexts, joinFacts } from '@/domain/handout/text';

function SectionText({
  section,
  paragraphs,
}: {
  section: Section<unknown>;
  paragraphs: string[];
}): ReactNode {
  const { heading, note, more } = section;
  return (
    <Stack gap="sm">
      <Divider />
      <Text variant="label" tone="accent" role="heading">
        {heading}
      </Text>
      {note !== '' && <Text variant="hint">{note}</Text>}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="row" selectable>
          {paragraph}
        </Text>
      ))}
      {more !== '' && <Text>{more}</Text>}
    </Stack>
  );
}

/** Exactly what the PDF holds, as the app's own text. */
export function PageText({ page }: { page: Page }): ReactNode {
  const { reason, summary, ...lists } = entryTexts(page);
  const paragraphs = { ...lists, reason: [reason.join('')], summary: [summary.join('')] };
  return (
    <Stack>
      {page.name !== '' && <Text variant="rowTitle">{page.name}</Text>}
      <Text>{joinFacts(page.dates)}</Text>
      {sectionsOn(page).map((name) => (
        <SectionText key={name} section={page[name]} paragraphs={paragraphs[name]} />
      ))}
      <Divider />
      <Text variant="hint">{page.disclaimer}</Text>
    </Stack>
  );
}
