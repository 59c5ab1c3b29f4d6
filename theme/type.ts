import type { TextStyle } from 'react-native';
import type { Language } from '@/domain/language';
import type { Tone } from './colors';
import type { FontName } from './fonts';

interface Role {
  font: FontName;
  size: number;
  /** Line height, as a multiple of the size. */
  leading: number;
  tone: Tone;
}

const ROLES = {
  // Title
  display: { font: 'Fraunces_600SemiBold', size: 36, leading: 1.2, tone: 'accent' },
  title: { font: 'Fraunces_600SemiBold', size: 28, leading: 1.25, tone: 'accent' },
  dialogTitle: { font: 'Fraunces_600SemiBold', size: 20, leading: 1.3, tone: 'accent' },
  // Figure. Rajdhani clips under a leading of 1.28.
  bigFigure: { font: 'Rajdhani_700Bold', size: 52, leading: 1.28, tone: 'text' },
  figure: { font: 'Rajdhani_700Bold', size: 22, leading: 1.28, tone: 'text' },
  // Interface
  action: { font: 'Onest_700Bold', size: 17, leading: 1.3, tone: 'onAccent' },
  rowTitle: { font: 'Onest_600SemiBold', size: 15, leading: 1.35, tone: 'text' },
  row: { font: 'Onest_400Regular', size: 15, leading: 1.4, tone: 'text' },
  strong: { font: 'Onest_600SemiBold', size: 14, leading: 1.4, tone: 'text' },
  body: { font: 'Onest_400Regular', size: 14, leading: 1.45, tone: 'secondary' },
  badge: { font: 'Onest_600SemiBold', size: 12, leading: 1.35, tone: 'secondary' },
  hint: { font: 'Onest_400Regular', size: 12, leading: 1.4, tone: 'muted' },
  label: { font: 'Onest_700Bold', size: 11, leading: 1.4, tone: 'muted' },
  // Voice
  headline: { font: 'Bitter_600SemiBold', size: 23, leading: 1.28, tone: 'text' },
  voice: { font: 'Bitter_400Regular', size: 15, leading: 1.5, tone: 'secondary' },
} satisfies Record<string, Role>;

export type Variant = keyof typeof ROLES;

/** The system's text size is honoured up to this multiple. */
export const MAX_TEXT_SCALE = 1.6;

const OWN_SCRIPTS: Partial<
  Record<Language, { regular: FontName; bold: FontName; leading: number }>
> = {
  hi: {
    regular: 'NotoSansDevanagari_400Regular',
    bold: 'NotoSansDevanagari_600SemiBold',
    leading: 1.6,
  },
  'zh-Hans': { regular: 'NotoSansSC_400Regular', bold: 'NotoSansSC_600SemiBold', leading: 1.5 },
};

export function defaultTone(variant: Variant): Tone {
  return ROLES[variant].tone;
}

export function typeStyle(variant: Variant, language: Language): TextStyle {
  const { font, size, leading } = ROLES[variant];
  const script = font === 'Rajdhani_700Bold' ? undefined : OWN_SCRIPTS[language];
  if (script) {
    // These scripts have no capitals to make a small label legible.
    const fontSize = Math.max(size, ROLES.hint.size);
    const fontFamily = font.endsWith('Regular') ? script.regular : script.bold;
    return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * script.leading) };
  }
  const style = { fontFamily: font, fontSize: size, lineHeight: Math.ceil(size * leading) };
  return variant === 'label' ? { ...style, textTransform: 'uppercase', letterSpacing: 1.8 } : style;
}
