import type { ReactNode } from 'react';
import { Row, type RowProps } from '../cards/Row';
import { Icon } from '../Icon';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'right' | 'disabled'> {
  role?: keyof typeof MARKS;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A row that is ticked, or chosen from several, by a tap anywhere on it. */
export function CheckRow({
  role = 'checkbox',
  checked,
  onChange,
  right = null,
  ...row
}: Props): ReactNode {
  const mark = (
    <Icon
      name={MARKS[role][checked ? 'on' : 'off']}
      size={24}
      tone={checked ? 'accent' : 'muted'}
    />
  );
  return (
    <Row
      role={role}
      aria-checked={checked}
      left={mark}
      right={right}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}
