import type { ReactNode } from 'react';
import { Section } from '@/components/cards/Section';
import { Choice } from '@/components/fields/Choice';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { LANGUAGE_NAMES } from '@/domain/language';
import { GLUCOSE_UNITS } from '@/domain/settings';
import { useServices } from '@/hooks/useServices';
import { useSaveSettings, useSettings } from '@/hooks/useSettings';
import { AiSection } from '../ai/AiSection';
import { DataSection } from '../data/DataSection';
import { AppLockSection } from '../lock/AppLockSection';
import { HiddenWordsSection } from '../redaction/HiddenWordsSection';
import { OnDeviceSection } from '../surfaces/OnDeviceSection';
import { AboutCard } from './AboutCard';
import { AppearanceSection } from './AppearanceSection';
import { LanguageList } from './LanguageList';
import { ReadTimesSection } from './ReadTimesSection';

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  const { device } = useServices();
  const settings = useSettings();
  const save = useSaveSettings();
  return (
    <Screen title={t('settings.title')}>
      <Section
        icon="language"
        title={t('settings.language')}
        summary={LANGUAGE_NAMES[settings.language]}
      >
        <LanguageList onChoose={(language) => save({ language })} />
      </Section>
      <AppearanceSection />
      <ReadTimesSection />
      <Section icon="water" title={t('settings.glucose.title')} summary={settings.glucoseUnit}>
        <Choice
          label={t('settings.glucose.label')}
          hint={t('settings.glucose.hint')}
          options={GLUCOSE_UNITS}
          value={settings.glucoseUnit}
          nameOf={(unit) => unit}
          onChange={(glucoseUnit) => save({ glucoseUnit })}
        />
      </Section>
      <AiSection />
      <OnDeviceSection />
      <HiddenWordsSection />
      <AppLockSection />
      <DataSection />
      <AboutCard />
      <Text variant="hint" tone="secondary" centered>
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
