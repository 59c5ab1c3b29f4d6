import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { defaultTone, MAX_TEXT_SCALE, typeStyle, type Variant } from '@/theme/type';

interface Props extends TextProps {
  variant?: Variant;
  /** Each variant has a tone of its own unless this is given. */
  tone?: Tone;
  centered?: boolean;
}

/** All text goes through here, so that it has its script's typeface and follows the system's size. */
export function Text({ variant = 'body', tone, centered, style, ...rest }: Props): ReactNode {
  const { colors, language } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        typeStyle(variant, language),
        { color: colors[tone ?? defaultTone(variant)] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
