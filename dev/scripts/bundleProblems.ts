import type { Bundle } from './exportBundles';

const MAX_BYTECODE_MB = 14;
const ICON_FONT = 'Ionicons';

/** `typeStyles` is the code that gives text its fonts, so a weight that it never names is unused. */
export function bundleProblems({ megabytes, sources }: Bundle, typeStyles: string): string[] {
  const fonts = sources.flatMap((source) => /([^/]+)\.[ot]tf$/.exec(source)?.[1] ?? []);
  const unusedFonts = fonts.filter(
    (font) => font !== ICON_FONT && !typeStyles.includes(`'${font}'`),
  );
  const devSources = sources.filter((source) => /^\/?(dev|test)\//.test(source));
  return [
    ...(megabytes > MAX_BYTECODE_MB ? [`The bytecode is over ${MAX_BYTECODE_MB} MB.`] : []),
    ...(fonts.includes(ICON_FONT) ? [] : ['The source map no longer lists fonts.']),
    ...unusedFonts.map((font) => `${font} is bundled and never used.`),
    ...devSources.map((source) => `${source} must not ship.`),
  ];
}
