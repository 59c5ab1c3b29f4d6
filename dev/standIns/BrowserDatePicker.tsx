import type { ReactNode } from 'react';
import type { DatePickerProps } from '@/components/fields/datePicker';

/** The native picker draws nothing in a browser. */
export function BrowserDatePicker({ mode, label, value, max, onPick }: DatePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      defaultValue={value}
      max={max}
      onChange={({ target }) => target.value && target.validity.valid && onPick(target.value)}
      style={{ padding: 10, fontSize: 16 }}
    />
  );
}
