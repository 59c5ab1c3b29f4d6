import type { ReactNode } from 'react';
import { Section } from '@/components/cards/Section';
import { Choice } from '@/components/fields/Choice';
import { useWording } from '@/components/wording';
import { ACCENTS, APPEARANCES, type Accent, type Appearance } from '@/domain/settings';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';

export function AppearanceSection(): ReactNode {
  const { t } = useWording();
  const { appearance, accent } = useSettings();
  const save = useSaveSettings();
  const nameOf = (option: Appearance | Accent): string => t(`settings.appearance.${option}`);
  return (
    <Section
      icon="color-palette"
      title={t('settings.appearance.title')}
      summary={`${nameOf(appearance)} · ${nameOf(accent)}`}
    >
      <Choice
        label={t('settings.appearance.theme')}
        options={APPEARANCES}
        value={appearance}
        nameOf={nameOf}
        onChange={(chosen) => save({ appearance: chosen })}
      />
      <Choice
        label={t('settings.appearance.accent')}
        options={ACCENTS}
        value={accent}
        nameOf={nameOf}
        onChange={(chosen) => save({ accent: chosen })}
      />
    </Section>
  );
}
