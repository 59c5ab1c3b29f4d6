import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({
  label,
  hint,
  error,
  outline,
  style,
  ...box
}: FieldProps & TextBoxProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        outline={error ? 'danger' : outline}
        style={[box.multiline && styles.tall, style]}
        {...box}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ tall: { minHeight: 96 } });
