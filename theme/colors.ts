import type { Accent } from '@/domain/settings';

export type Scheme = 'light' | 'dark';

/** The colours that text and icons come in. */
export type Tone =
  'text' | 'secondary' | 'muted' | 'accent' | 'onAccent' | 'inRange' | 'outside' | 'danger';

type Surface =
  | 'page'
  | 'card'
  | 'dialog'
  | 'field'
  | 'track'
  | 'hairline'
  | 'border'
  | 'shadow'
  | 'scrim'
  | 'frost'
  | 'glow';

/** Each is `#rrggbb` or `#rrggbbaa`. */
export type Colors = Record<Tone | Surface, string>;

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function translucent(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

const GROUNDS: Record<Scheme, Omit<Colors, 'accent' | 'glow'>> = {
  light: {
    page: '#f2f3f7',
    card: '#ffffff',
    dialog: '#ffffff',
    field: '#f5f5fa',
    track: '#e3e7f0',
    hairline: translucent('#000000', 0.1),
    border: translucent('#000000', 0.2),
    shadow: translucent('#26304f', 0.22),
    scrim: translucent('#000000', 0.5),
    frost: '#ffffff',
    text: '#1a1a2e',
    secondary: '#4a4c58',
    muted: '#6b6d7a',
    onAccent: '#ffffff',
    inRange: '#047857',
    outside: '#b45309',
    danger: '#c81e1e',
  },
  dark: {
    page: '#161619',
    card: translucent('#34343a', 0.72),
    dialog: '#1f1f22',
    field: '#242428',
    track: '#1c1c20',
    hairline: translucent('#ffffff', 0.08),
    border: translucent('#ffffff', 0.16),
    shadow: translucent('#000000', 0.55),
    scrim: translucent('#000000', 0.65),
    frost: '#161619',
    text: '#e8e8f0',
    secondary: '#b4b4c6',
    muted: '#a8a8b4',
    onAccent: '#0d2a2e',
    inRange: '#34d399',
    outside: '#f59e0b',
    danger: '#fa8585',
  },
};

const ACCENT_COLORS: Record<Accent, Record<Scheme, { accent: string; glow?: string }>> = {
  teal: { light: { accent: '#0e7490', glow: '#0891b2' }, dark: { accent: '#22d3ee' } },
  blue: { light: { accent: '#1a44c2', glow: '#3b74e8' }, dark: { accent: '#6cacfa' } },
  green: { light: { accent: '#0b7a57', glow: '#10a073' }, dark: { accent: '#34d399' } },
  violet: { light: { accent: '#5b21b6', glow: '#8b5cf6' }, dark: { accent: '#b49cfb' } },
  rose: { light: { accent: '#8a1828', glow: '#d6455d' }, dark: { accent: '#fb8597' } },
};

export function colorsFor(scheme: Scheme, accentName: Accent): Colors {
  const { accent, glow = accent } = ACCENT_COLORS[accentName][scheme];
  return { ...GROUNDS[scheme], accent, glow };
}

/** The opacity of the page's glow at the bottom edge. */
export const GLOW_STRENGTH: Record<Scheme, number> = { light: 0.36, dark: 0.2 };

/** The opacity of a lead card's wash at its top edge. */
export const WASH_STRENGTH = 0.18;

const TINT_STRENGTH = 0.07;

/** The ground of a badge whose text is `color`. */
export function tint(color: string): string {
  return translucent(color, TINT_STRENGTH);
}

/** A button may stand on the glow, which in light is too deep to show through its tint. */
export function buttonTint(color: string, scheme: Scheme): string {
  if (scheme === 'dark') return tint(color);
  return color.replace(/[0-9a-f]{2}/g, (channel) =>
    Math.round(255 - (255 - parseInt(channel, 16)) * TINT_STRENGTH).toString(16),
  );
}

/** Light from above and shade below, laid over a solid fill to mould it. */
export const MOULDING = [translucent('#ffffff', 0.12), translucent('#000000', 0.16)] as const;
