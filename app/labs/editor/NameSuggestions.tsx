import type { ReactNode } from 'react';
import { Pill } from '@/components/buttons/Pill';
import { Inline } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { searchBiomarkers } from '@/domain/labs/catalogue';
import { isKnownName } from '@/domain/labs/identity';
import type { EditorProps } from './ResultFields';

const MOST_SUGGESTIONS = 3;

/** Offers the catalogue's names while one is being typed, so that it joins the right timeline. */
export function NameSuggestions({ draft, onEdit }: EditorProps): ReactNode {
  const { language } = useWording();
  const { name } = draft.edits;
  const matches = name && !isKnownName(name) ? searchBiomarkers(name) : [];
  if (matches.length === 0) return null;
  return (
    <Inline>
      {matches.slice(0, MOST_SUGGESTIONS).map(({ id, names, specimen }) => (
        <Pill
          key={id}
          label={names[language]}
          onPress={() => onEdit({ name: names[language], specimen })}
        />
      ))}
    </Inline>
  );
}
