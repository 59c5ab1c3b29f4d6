import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  privacySensitive,
  rotationEffect,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { Face } from '@/domain/surfaces/snapshot';
import type { Palettes } from './palettes';

/** Both are missing while the system draws its placeholder. */
interface Props {
  face?: Face;
  palettes?: Palettes;
}

/** The directive ships this function as text. It sees its arguments and @expo/ui, nothing else. */
function ReadWidget({ face, palettes }: Props, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const opensToday = widgetURL('nadilo://today');
  if (!face || !palettes) {
    return (
      <Image
        systemName="circle.dashed"
        modifiers={[containerBackground('clear', 'widget'), opensToday]}
      />
    );
  }

  const { caption, headline, shortLine, ringSegments, litSegments, ringText } = face;
  const onLockScreen = environment.widgetFamily.startsWith('accessory');
  const colors = palettes[onLockScreen ? 'dark' : (environment.colorScheme ?? 'light')];
  const accent = onLockScreen ? colors.text : colors.accent;

  function segments(count: number, size: number, strength: number): JSX.Element {
    const lineWidth = size / 10;
    const circumference = Math.PI * (size - lineWidth);
    const gap = lineWidth * 1.6;
    const dash = [];
    for (let index = 1; index <= count; index++) {
      dash.push(circumference / ringSegments - gap, index < count ? gap : circumference);
    }
    return (
      <Circle
        modifiers={[
          foregroundStyle('clear'),
          frame({ width: size, height: size }),
          strokeBorder({
            content: accent,
            shape: 'circle',
            style: { lineWidth, lineCap: 'round', dash },
          }),
          // A circle's outline starts at three o'clock.
          rotationEffect(-90 + (180 * gap) / circumference),
          opacity(strength),
        ]}
      />
    );
  }

  function ring(size: number): JSX.Element {
    const figure = font({ size: size * 0.28, weight: 'bold', design: 'rounded' });
    return (
      <ZStack modifiers={[accessibilityElement(), accessibilityLabel(shortLine)]}>
        {segments(ringSegments, size, 0.22)}
        {litSegments > 0 && segments(litSegments, size, 1)}
        <Text modifiers={[figure, foregroundStyle(colors.text)]}>{ringText}</Text>
      </ZStack>
    );
  }

  function note(text: string, lines: number): JSX.Element {
    const style = font({ textStyle: 'caption2', weight: 'semibold' });
    return (
      <Text modifiers={[style, foregroundStyle(accent), lineLimit(lines), minimumScaleFactor(0.8)]}>
        {text}
      </Text>
    );
  }

  function voice(textStyle: 'subheadline' | 'title3'): JSX.Element {
    const style = font({ textStyle, weight: 'semibold', design: 'serif' });
    return (
      <Text modifiers={[style, foregroundStyle(colors.text), minimumScaleFactor(0.7)]}>
        {headline}
      </Text>
    );
  }

  function content(): JSX.Element {
    switch (environment.widgetFamily) {
      case 'accessoryInline':
        return <Text>{shortLine}</Text>;
      case 'accessoryCircular':
        return ring(54);
      case 'accessoryRectangular':
        return (
          <VStack alignment="leading" spacing={1}>
            {note(shortLine, 1)}
            {voice('subheadline')}
          </VStack>
        );
      case 'systemSmall':
        return (
          <VStack alignment="leading" spacing={4}>
            <HStack spacing={8}>
              {ring(46)}
              {note(caption, 3)}
              <Spacer minLength={0} />
            </HStack>
            <Spacer minLength={0} />
            {voice('subheadline')}
          </VStack>
        );
      default:
        return (
          <HStack spacing={8}>
            <VStack alignment="leading" spacing={6}>
              {note(caption, 1)}
              {voice('title3')}
              {note(shortLine, 1)}
            </VStack>
            <Spacer minLength={0} />
            {ring(88)}
          </HStack>
        );
    }
  }

  const ground = containerBackground(onLockScreen ? 'clear' : colors.dialog, 'widget');
  return <ZStack modifiers={[privacySensitive(), ground, opensToday]}>{content()}</ZStack>;
}

export const readWidget = createWidget<Props>('ReadWidget', ReadWidget);
