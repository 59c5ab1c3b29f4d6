import type { ReactNode } from 'react';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Text variant="hint" tone="secondary">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="hint" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {note}
        </Text>
      )}
    </Stack>
  );
}
