import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Row, type RowProps } from '../cards/Row';
import { playHaptic } from '../haptics';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      accessibilityLabel={row.title}
      value={value}
      disabled={disabled}
      trackColor={{ true: colors.accent, false: colors.border }}
      onValueChange={(next) => {
        playHaptic('select');
        onChange(next);
      }}
    />
  );
  return <Row {...row} right={control} />;
}
