import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { Button } from '../buttons/Button';
import { Text } from '../Text';
import { Title } from '../Title';
import { useWording } from '../wording';

/** A title longer than the screen's width over this, in letters, takes the smaller size. */
const POINTS_A_LETTER = 24;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Small buttons at the right. */
  actions?: ReactNode;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.back}>
      <Button label={t('common.back')} icon="chevron-back" iconOnly bare onPress={onPress} />
    </View>
  );
}

/** A screen that was pushed onto another gets a back chevron. */
export function Header({ title, subtitle, actions }: HeaderProps): ReactNode {
  const navigation = use(NavigationContext);
  const { width } = useWindowDimensions();
  const pushed = navigation?.getState().type === 'stack';
  const long = title.length > width / POINTS_A_LETTER;
  return (
    <View style={styles.header}>
      {pushed && <BackButton onPress={() => navigation.goBack()} />}
      <View style={styles.words}>
        <Title variant={long ? 'dialogTitle' : 'title'} numberOfLines={2}>
          {title}
        </Title>
        {subtitle ? (
          <Text variant={pushed ? 'hint' : 'label'} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  back: { marginLeft: -space.lg, marginRight: -space.sm },
  words: { flex: 1 },
});
