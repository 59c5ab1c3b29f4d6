import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { Button } from '../buttons/Button';
import { Text } from '../Text';
import { Title } from '../Title';
import { useWording } from '../wording';

/** A title that would not fit on one line takes the smaller size. */
const POINTS_A_LETTER = 16;
const MARGINS_WIDTH = 48;
const ACTIONS_WIDTH = 100;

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
  const room = width - MARGINS_WIDTH - (actions ? ACTIONS_WIDTH : 0);
  const long = title.length * POINTS_A_LETTER > room;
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
