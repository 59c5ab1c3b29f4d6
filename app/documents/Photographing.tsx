import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Row } from '@/components/cards/Row';
import { Rows } from '@/components/cards/Rows';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useServices } from '@/hooks/useServices';
import { PagePicture } from './PagePicture';
import type { ImportFlow } from './useDocumentImport';

export function Photographing({ flow, paths }: { flow: ImportFlow; paths: string[] }): ReactNode {
  const { t } = useWording();
  const { cache } = useServices();
  return (
    <>
      <Text variant="voice">{t('documents.photographing.line')}</Text>
      <Rows>
        {paths.map((path, index) => {
          const place = { page: index + 1, pageCount: paths.length };
          return (
            <Row
              key={path}
              title={t('documents.page', place)}
              left={
                <View aria-hidden style={styles.thumbnail}>
                  <PagePicture loadUri={() => cache.uri(path)} {...place} />
                </View>
              }
              right={
                <Button
                  label={t('documents.photographing.remove', place)}
                  icon="trash-outline"
                  iconOnly
                  tone="danger"
                  onPress={() => flow.removePhoto(path)}
                />
              }
            />
          );
        })}
      </Rows>
      <Button
        label={t('documents.photographing.add')}
        icon="camera"
        onPress={() => flow.pickFrom('camera')}
      />
      <PrimaryButton
        label={t('documents.photographing.read', { count: paths.length })}
        onPress={flow.readPhotos}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, maxHeight: 64, overflow: 'hidden' },
});
