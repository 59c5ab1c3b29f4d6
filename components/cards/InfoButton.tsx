import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/theme/layout';
import { Touchable } from '../buttons/Touchable';
import { Dialog } from '../dialogs/Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useWording } from '../wording';

export function InfoButton({ title, text }: { title: string; text: string }): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('common.about', { subject: title })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Icon name="information-circle-outline" />
      </Touchable>
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Text variant="voice">{text}</Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
