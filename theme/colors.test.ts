import { ACCENTS } from '@/domain/settings';
import {
  buttonTint,
  colorsFor,
  GLOW_STRENGTH,
  MOULDING,
  tint,
  translucent,
  WASH_STRENGTH,
} from './colors';

const channelsOf = (color) => color.match(/[0-9a-f]{2}/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour that layers add up to, the lowest first. */
function flatten(layers) {
  return layers
    .map(channelsOf)
    .reduce((under, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + under[index] * (1 - alpha)),
    );
}

function luminance(layers) {
  const [red, green, blue] = flatten(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground) {
  const both = [luminance([text]), luminance(ground)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

const TONES = ['text', 'secondary', 'muted', 'accent', 'inRange', 'outside', 'danger'];
const THEMES = ['light', 'dark'].flatMap((scheme) => ACCENTS.map((accent) => [scheme, accent]));

describe.each(THEMES)('in %s with %s, text has a contrast of 4.5', (scheme, accent) => {
  const colors = colorsFor(scheme, accent);
  const glow = [colors.page, translucent(colors.glow, GLOW_STRENGTH[scheme])];
  const card = [...glow, colors.card];
  const faint = (tones, groundOf) =>
    tones.filter((tone) => contrast(colors[tone], groundOf(tone)) < 4.5);

  test.each([
    ['the page', [colors.page]],
    ['a card over the glow', card],
    ['a dialog', [colors.dialog]],
    ['a field', [colors.field]],
  ])('on %s', (_name, ground) => {
    expect(faint(TONES, () => ground)).toEqual([]);
  });

  test('on the glow itself', () => {
    expect(faint(['text', 'secondary'], () => glow)).toEqual([]);
  });

  test("halfway down a lead card's wash, where its label is", () => {
    const wash = [colors.page, colors.card, translucent(colors.glow, WASH_STRENGTH / 2)];
    expect(faint(['muted', 'accent'], () => wash)).toEqual([]);
  });

  test('on its own tint', () => {
    expect(faint(TONES, (tone) => [...card, tint(colors[tone])])).toEqual([]);
  });

  test('on a tinted button that stands on the glow', () => {
    const tones = ['accent', 'secondary', 'outside', 'danger'];
    expect(faint(tones, (tone) => [...glow, buttonTint(colors[tone], scheme)])).toEqual([]);
  });

  test("on the lit side of a moulded button's label", () => {
    const light = translucent('#ffffff', channelsOf(MOULDING[0]).at(-1) / 2);
    const fills = [colors.accent, colors.danger];
    expect(fills.filter((fill) => contrast(colors.onAccent, [fill, light]) < 4.5)).toEqual([]);
  });
});
