import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { ClockTime, IsoDate } from '@/domain/calendar';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useWording } from '../wording';
import { useControls, type DatePickerProps } from './datePicker';
import { Field, type FieldProps } from './Field';
import { boxSurface } from './TextBox';

interface Props extends FieldProps, Omit<DatePickerProps, 'onClose'> {
  shown: string;
  outline?: 'outside';
}

function PickerField({ label, hint, error, shown, outline, ...picker }: Props): ReactNode {
  const { colors } = useTheme();
  const { DatePicker } = useControls();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[boxSurface(colors, error ? 'danger' : outline), styles.box]}
      >
        <Text variant="row" style={styles.value}>
          {shown}
        </Text>
        <Icon name={picker.mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {open && <DatePicker label={label} onClose={() => setOpen(false)} {...picker} />}
    </Field>
  );
}

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  /** Where the picker opens while there is no value. Usually today. */
  startAt: IsoDate;
  max?: IsoDate;
  outline?: 'outside';
  onChange: (date: IsoDate) => void;
}

export function DateField({ value, startAt, onChange, ...field }: DateFieldProps): ReactNode {
  const { t, format } = useWording();
  const shown = value ? format.date(value, 'long') : t('common.chooseDate');
  return (
    <PickerField mode="date" value={value ?? startAt} shown={shown} onPick={onChange} {...field} />
  );
}

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  const { format } = useWording();
  return (
    <PickerField
      mode="time"
      value={value}
      shown={format.time(value)}
      onPick={onChange}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
