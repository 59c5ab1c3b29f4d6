import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Button } from '../buttons/Button';
import { useWording } from '../wording';
import type { DatePickerProps } from './datePicker';

/** Wheels under the field on iOS, and the system's dialog on Android. */
export function NativeDatePicker({
  mode,
  label,
  value,
  max,
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const { t, language } = useWording();
  const { scheme } = useTheme();
  const inline = Platform.OS === 'ios';

  function finish(picked: string): void {
    onClose();
    onPick(picked);
  }

  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        display={inline ? 'spinner' : 'default'}
        locale={language}
        themeVariant={scheme}
        value={parseISO(mode === 'date' ? value : `2000-01-01T${value}`)}
        maximumDate={max === undefined ? undefined : parseISO(`${max}T23:59`)}
        onValueChange={(_event, date) => {
          const picked = lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
          if (inline) onPick(picked);
          else finish(picked);
        }}
        onDismiss={onClose}
      />
      {/* Wheels report only a turn, so this is how to choose the value that they opened on. */}
      {inline && <Button label={t('common.done')} onPress={() => finish(value)} />}
    </>
  );
}
