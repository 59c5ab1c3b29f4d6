import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ClockTime, IsoDate } from '@/domain/calendar';
import { space } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { Button } from '../buttons/Button';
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
  onClear?: () => void;
}

function PickerField({ label, hint, error, shown, outline, onClear, ...picker }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { DatePicker } = useControls();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.line}>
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
        {onClear && (
          <Button
            label={`${t('common.clear')}: ${label}`}
            icon="close-circle"
            iconOnly
            bare
            tone="muted"
            onPress={onClear}
          />
        )}
      </View>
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
  /** Makes the date optional: once one is chosen, a button removes it. */
  onClear?: () => void;
}

export function DateField({
  value,
  startAt,
  onChange,
  onClear,
  ...field
}: DateFieldProps): ReactNode {
  const { t, format } = useWording();
  const shown = value ? format.date(value, 'long') : t('common.chooseDate');
  return (
    <PickerField
      mode="date"
      value={value ?? startAt}
      shown={shown}
      onPick={onChange}
      onClear={value ? onClear : undefined}
      {...field}
    />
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
  line: { flexDirection: 'row' },
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
