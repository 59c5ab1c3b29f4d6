import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { useWording } from '@/components/wording';
import { radius } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

const A4_ASPECT_RATIO = 210 / 297;

interface Props {
  page: number;
  pageCount: number;
  /** Called once, when the page is first drawn. */
  loadUri: () => Promise<string>;
}

/** One page of a document, as wide as its parent. */
export function PagePicture({ loadUri, ...place }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const [uri, setUri] = useState<string | null>(null);
  const [failed, setFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);

  const load = useEffectEvent(loadUri);
  useEffect(() => {
    load().then(setUri, () => setFailed(true));
  }, []);

  if (failed) return <Notice tone="outside" text={t('documents.viewer.pageFailed', place)} />;
  return (
    <View style={[styles.page, { aspectRatio, backgroundColor: colors.field }]}>
      {uri === null ? (
        <Loading />
      ) : (
        <Image
          accessible
          accessibilityLabel={t('documents.page', place)}
          source={{ uri }}
          // A cached copy would outlive the document's deletion.
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.control },
});
