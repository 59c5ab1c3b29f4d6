import type { ReactNode } from 'react';
import { Rows } from '@/components/cards/Rows';
import { CheckRow } from '@/components/fields/CheckRow';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { useSettings } from '@/hooks/useSettings';

export function LanguageList({ onChoose }: { onChoose: (language: Language) => void }): ReactNode {
  const { language } = useSettings();
  return (
    <Rows>
      {LANGUAGES.map((option) => (
        <CheckRow
          key={option}
          role="radio"
          title={LANGUAGE_NAMES[option]}
          checked={option === language}
          onChange={() => onChoose(option)}
        />
      ))}
    </Rows>
  );
}
