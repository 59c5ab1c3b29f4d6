import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { Screen } from '@/components/screen/Screen';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { linkStateOf } from '@/domain/handout/link';
import { LANGUAGE_NAMES } from '@/domain/language';
import { useClock } from '@/hooks/useClock';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { isOutOfSpace } from '@/services/files/isOutOfSpace';
import { ChoicesDialog } from './ChoicesDialog';
import { CreateLinkButton } from './CreateLinkButton';
import { LinkCard } from './LinkCard';
import { Preview } from './Preview';
import { Toolbar } from './Toolbar';
import { useHandout } from './useHandout';

function DeleteButton({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  async function remove(): Promise<void> {
    if (await deleteRecord({ kind: 'handout', id })) navigation.goBack();
  }

  return (
    <Button
      label={t('handout.delete')}
      icon="trash-outline"
      tone="danger"
      iconOnly
      onPress={remove}
    />
  );
}

export function HandoutScreen({ route }: StaticScreenProps<{ prepDocId: string }>): ReactNode {
  const { prepDocId } = route.params;
  const { t } = useWording();
  const { handout, printing, printError, printAgain } = useHandout(prepDocId);
  const link = useClock((now) => (handout ? linkStateOf(handout, now) : 'none'));
  const [choosing, setChoosing] = useState(false);

  const failure = printError && (
    <Notice
      tone="danger"
      text={t(isOutOfSpace(printError) ? 'common.outOfSpace' : 'handout.printFailed')}
    >
      <Button label={t('common.tryAgain')} onPress={printAgain} />
    </Notice>
  );
  if (!handout) {
    return (
      <Screen title={t('handout.title')}>
        {failure ?? <Loading label={printing ? t('handout.printing') : undefined} />}
      </Screen>
    );
  }

  const { paper, language } = handout.page;
  return (
    <>
      <Screen
        // A new link starts the screen again from the top, where its QR code is.
        key={handout.linkUrl}
        title={t('handout.title')}
        subtitle={t('handout.subtitle', {
          paper: t(`handout.papers.${paper}`),
          language: LANGUAGE_NAMES[language],
        })}
        actions={<DeleteButton id={handout.id} />}
        footer={link !== 'live' && <CreateLinkButton prepDocId={prepDocId} disabled={printing} />}
      >
        {failure}
        {link === 'live' && <LinkCard handout={handout} />}
        {link === 'revoked' && <Notice icon="lock-closed" text={t('handout.link.wasRevoked')} />}
        {link === 'expired' && <Notice icon="time" text={t('handout.link.hasExpired')} />}
        <Toolbar handout={handout} printing={printing} onOptions={() => setChoosing(true)} />
        <Preview page={handout.page} uri={handout.previewUri} />
        <Disclaimer />
      </Screen>
      {choosing && <ChoicesDialog handout={handout} onClose={() => setChoosing(false)} />}
    </>
  );
}
