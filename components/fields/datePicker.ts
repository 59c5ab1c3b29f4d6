import type { ComponentType } from 'react';
import { createRequiredContext } from '../requiredContext';

/** Values are an `IsoDate` in date mode and a `ClockTime` in time mode. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  max?: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

/** Native controls that an entry point hands in, like the services. */
export interface Controls {
  DatePicker: ComponentType<DatePickerProps>;
}

export const [ControlsContext, useControls] = createRequiredContext<Controls>('the controls');
