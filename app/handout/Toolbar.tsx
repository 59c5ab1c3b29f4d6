import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/dialogs/Overlays';
import { Inline } from '@/components/Stack';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { savePdf, sharePdf, type PrintedHandout } from '@/workflows/handout/printed';

interface Props {
  handout: PrintedHandout;
  /** The page on show may be about to change. */
  printing: boolean;
  onOptions: () => void;
}

export function Toolbar({ handout, printing, onOptions }: Props): ReactNode {
  const { t } = useWording();
  const services = useServices();
  const toast = useToast();
  const share = useAction(() => sharePdf(services, handout));
  const save = useAction(async () => {
    if (await savePdf(services, handout)) toast(t('handout.pdfSaved'));
  });

  return (
    <Inline style={styles.toolbar}>
      <Button
        label={t('handout.choices.open')}
        icon="options"
        busy={printing}
        onPress={onOptions}
      />
      <Inline style={styles.ways}>
        <Button
          label={t('handout.savePdf')}
          icon="download-outline"
          disabled={printing}
          busy={save.busy}
          onPress={save.run}
        />
        <Button
          label={t('common.share')}
          icon="share-outline"
          disabled={printing}
          busy={share.busy}
          onPress={share.run}
        />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  ways: { flexShrink: 1 },
});
