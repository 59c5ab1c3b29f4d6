import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { ListScreen } from '@/components/screen/ListScreen';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useWording } from '@/components/wording';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { space } from '@/theme/layout';
import { shareSource, type SourceFiles } from '@/workflows/labs/openSource';
import { PagePicture } from './PagePicture';
import { PasswordForm } from './PasswordForm';
import { useOpenSource } from './useOpenSource';
import { usePasswordPrompt } from './usePasswordPrompt';

const ZOOM = 2.4;

/** Each page in the window is drawn into a large picture, so the window is kept short. */
const SCREENS_KEPT = 3;

export function SourceScreen({ route }: StaticScreenProps<{ files: SourceFiles }>): ReactNode {
  const { files } = route.params;
  const { t } = useWording();
  const { passwordPrompt, askPassword } = usePasswordPrompt();
  const source = useOpenSource(files, askPassword);
  const services = useServices();
  const share = useAction(() => shareSource(services, files, t('documents.viewer.title')));
  const [zoomed, setZoomed] = useState(false);
  const width = (useWindowDimensions().width - 2 * space.lg) * (zoomed ? ZOOM : 1);
  const pages = source && source !== 'failed' ? source.pages : [];

  function withoutPages(): ReactNode {
    if (passwordPrompt) {
      return (
        <Card label={t('documents.password.title')} icon="lock-closed">
          <PasswordForm {...passwordPrompt} />
        </Card>
      );
    }
    if (!source) return <Loading />;
    if (source === 'failed') return <Notice tone="outside" text={t('documents.viewer.failed')} />;
    if (source.text === undefined) return <Notice text={t('documents.viewer.notText')} />;
    return (
      <Card>
        <Text selectable>{source.text}</Text>
        {source.isCut && <Notice text={t('documents.viewer.cut')} />}
      </Card>
    );
  }

  const actions = (
    <>
      {pages.length > 0 && (
        <Button
          label={t(zoomed ? 'documents.viewer.zoomOut' : 'documents.viewer.zoomIn')}
          icon={zoomed ? 'contract' : 'expand'}
          iconOnly
          onPress={() => setZoomed(!zoomed)}
        />
      )}
      {files.kind !== 'photo' && (
        <Button label={t('common.share')} icon="share-outline" iconOnly onPress={share.run} />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('documents.viewer.title')}
      subtitle={t(`documents.kinds.${files.kind}`)}
      actions={actions}
      data={pages}
      initialNumToRender={2}
      windowSize={SCREENS_KEPT}
      ListEmptyComponent={<View>{withoutPages()}</View>}
      renderItem={({ item, index }) => (
        <ScrollView horizontal scrollEnabled={zoomed} style={styles.page}>
          <View style={{ width }}>
            <PagePicture loadUri={item} page={index + 1} pageCount={pages.length} />
          </View>
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({ page: { marginBottom: space.md } });
