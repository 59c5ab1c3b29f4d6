import type { ReactNode } from 'react';
import { Pill } from '../buttons/Pill';
import { Inline } from '../Stack';
import { Field, type FieldProps } from './Field';

interface Props<Value extends string> extends FieldProps {
  options: readonly Value[];
  value: Value | null;
  nameOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** One of a few options, as a row of pills. */
export function Choice<Value extends string>({
  options,
  value,
  nameOf,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <Inline role="radiogroup">
        {options.map((option) => (
          <Pill
            key={option}
            role="radio"
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Inline>
    </Field>
  );
}
