import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import type { IconName } from '@/components/Icon';
import { Loading } from '@/components/states/Loading';
import { ProgressBar } from '@/components/states/ProgressBar';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import {
  MAX_FILE_MEGABYTES,
  MAX_PAGES,
  MAX_RESULTS,
  type RefusalReason,
} from '@/domain/labs/refusal';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ImportFlow, Origin } from './useDocumentImport';

interface StepProps {
  flow: ImportFlow;
  onType?: () => void;
}

export function Choosing({
  flow,
  offersRecord,
  onType,
}: StepProps & { offersRecord: boolean }): ReactNode {
  const { t } = useWording();
  const originRow = (origin: Exclude<Origin, 'file'>, icon: IconName): ReactNode => (
    <Row
      icon={icon}
      title={t(`documents.origins.${origin}.title`)}
      subtitle={t(`documents.origins.${origin}.line`)}
      onPress={() => flow.pickFrom(origin)}
    />
  );
  return (
    <>
      <Rows>
        {originRow('pdf', 'document-text')}
        {originRow('camera', 'camera')}
        {originRow('library', 'images')}
        {offersRecord && originRow('record', 'folder-open')}
        {onType && (
          <Row
            icon="create"
            title={t('documents.origins.typed.title')}
            subtitle={t('documents.origins.typed.line')}
            onPress={onType}
          />
        )}
      </Rows>
      <Text variant="hint" centered>
        {t('documents.readOnPhone')}
      </Text>
    </>
  );
}

export function Denied({ flow }: StepProps): ReactNode {
  const { t } = useWording();
  const { device } = useServices();
  const openSettings = useAction(device.openSettings);
  return (
    <>
      <Text variant="voice">{t('documents.denied.line')}</Text>
      <PrimaryButton
        label={t('documents.denied.chooseFile')}
        onPress={() => flow.pickFrom('file')}
      />
      <Button label={t('common.openSettings')} bare onPress={openSettings.run} />
    </>
  );
}

export function Reading({
  flow,
  progress,
}: StepProps & { progress?: { page: number; pageCount: number } }): ReactNode {
  const { t } = useWording();
  const label = progress ? t('documents.page', progress) : t('documents.reading.opening');
  return (
    <>
      <Loading label={label} />
      {progress && <ProgressBar label={label} done={progress.page} total={progress.pageCount} />}
      <Button label={t('common.cancel')} bare tone="secondary" onPress={flow.close} />
    </>
  );
}

export function Refused({
  flow,
  reason,
  onType,
}: StepProps & { reason: RefusalReason }): ReactNode {
  const { t, format } = useWording();
  const limits = {
    megabytes: MAX_FILE_MEGABYTES,
    pages: MAX_PAGES,
    results: format.number(MAX_RESULTS),
  };
  return (
    <>
      <Text variant="voice" role="alert">
        {t(`documents.refused.reasons.${reason}`, limits)}
      </Text>
      <PrimaryButton label={t('documents.refused.chooseAnother')} onPress={flow.startOver} />
      {onType && <Button label={t('documents.origins.typed.title')} bare onPress={onType} />}
    </>
  );
}
