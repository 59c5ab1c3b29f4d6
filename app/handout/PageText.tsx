import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/cards/Rows';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { sectionsOn, type Page, type Section } from '@/domain/handout/page';
import { entryTexts, proseText, type EntryText } from '@/domain/handout/text';

function SectionText({
  section,
  paragraphs,
}: {
  section: Section<unknown>;
  paragraphs: EntryText[];
}): ReactNode {
  const { heading, note, more } = section;
  return (
    <Stack gap="sm">
      <Divider />
      <Text variant="label" tone="accent" role="heading">
        {heading}
      </Text>
      {note !== '' && <Text variant="hint">{note}</Text>}
      {paragraphs.map(({ title, body }, index) => (
        <View key={index} accessible>
          {title !== '' && <Text variant="rowTitle">{title}</Text>}
          {body !== '' && <Text variant={title ? 'body' : 'row'}>{body}</Text>}
        </View>
      ))}
      {more !== '' && <Text>{more}</Text>}
    </Stack>
  );
}

/** Exactly what the PDF holds, as the app's own text. */
export function PageText({ page }: { page: Page }): ReactNode {
  const paragraphs = {
    ...entryTexts(page),
    reason: [proseText(page.reason.entries.join(''))],
    summary: [proseText(page.summary.entries.join(''))],
  };
  return (
    <Stack>
      {page.name !== '' && <Text variant="rowTitle">{page.name}</Text>}
      <Text>{page.dates.join('\n')}</Text>
      {sectionsOn(page).map((name) => (
        <SectionText key={name} section={page[name]} paragraphs={paragraphs[name]} />
      ))}
      <Divider />
      <Text variant="hint">{page.disclaimer}</Text>
    </Stack>
  );
}
