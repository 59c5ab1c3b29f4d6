import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import type { Colors } from '@/theme/colors';
import { radius, space, TOUCH_TARGET } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { MAX_TEXT_SCALE, typeStyle } from '@/theme/type';

export interface TextBoxProps extends TextInputProps {
  /** Amber for a doubtful value, red for an error. */
  outline?: 'outside' | 'danger';
  ref?: Ref<TextInput>;
}

export function boxSurface(colors: Colors, outline: keyof Colors = 'border'): TextStyle {
  return {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.md,
    paddingVertical: 10,
    backgroundColor: colors.field,
    borderColor: colors[outline],
    borderWidth: 1,
    borderRadius: radius.control,
  };
}

/** A bare text input. Give it an `aria-label`, or use `TextField`. */
export function TextBox({ outline, style, onFocus, onBlur, ...rest }: TextBoxProps): ReactNode {
  const { colors, language, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  // A line height on an input pushes iOS's text off centre.
  const { fontFamily, fontSize } = typeStyle('row', language);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      autoComplete="off"
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        boxSurface(colors, outline ?? (focused ? 'accent' : 'border')),
        { fontFamily, fontSize, color: colors.text },
        rest.multiline && styles.multiline,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ multiline: { textAlignVertical: 'top' } });
