import { bundleProblems } from './bundleProblems';

const CLEAN = [
  '/index.tsx',
  '/node_modules/library/dev/helper.js',
  '/node_modules/icons/Ionicons.ttf',
  '/node_modules/onest/Onest_400Regular.ttf',
];

const problems = (extraSources: string[], megabytes = 10) =>
  bundleProblems({ megabytes, sources: [...CLEAN, ...extraSources] }, "'Onest_400Regular'");

it('passes a bundle of the app and the fonts that it uses', () => {
  expect(problems([])).toEqual([]);
});

it.each(['/dev/scenario.ts', '/test/fakes/clock.ts'])('refuses %s', (source) => {
  expect(problems([source])).toEqual([`${source} must not ship.`]);
});

it.each(['Onest_900Black', 'MaterialIcons'])('refuses the unused font %s', (font) => {
  expect(problems([`/node_modules/fonts/${font}.ttf`])).toEqual([
    `${font} is bundled and never used.`,
  ]);
});

it('refuses bytecode over the limit', () => {
  expect(problems([], 14.1)).toEqual(['The bytecode is over 14 MB.']);
});
