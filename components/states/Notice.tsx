import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translucent } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Icon, type IconName } from '../Icon';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';

const ICONS = { accent: 'information-circle', outside: 'warning', danger: 'alert-circle' } as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}

/** A banner that says what happened. It suits the page, a card and a dialog alike. */
export function Notice({ text, tone = 'accent', icon, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors.dialog, borderColor: translucent(colors[tone], 0.45) },
      ]}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
      <Stack gap="xs" style={styles.words}>
        <Text role="alert" aria-live="polite">
          {text}
        </Text>
        {children ? <Inline>{children}</Inline> : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
