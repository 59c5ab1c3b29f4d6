import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../Icon';
import { useWording } from '../wording';
import { TextBox } from './TextBox';

const MAX_QUERY_LENGTH = 200;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextBox
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{
          paddingLeft: 38,
          paddingRight: value ? TOUCH_TARGET : 0,
          backgroundColor: colors.card,
        }}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={17} tone="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <Button
            label={t('common.clear')}
            icon="close-circle"
            iconOnly
            bare
            tone="muted"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
