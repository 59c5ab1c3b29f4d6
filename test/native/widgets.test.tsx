/** Runs each layout as the widget's process does: from its text, with only @expo/ui in scope. */
import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';
import { APP_LINKS } from '@/domain/surfaces/appLinks';
import { jobActivities } from '@/widgets/JobActivity';
import { PALETTES } from '@/widgets/palettes';
import { readWidget } from '@/widgets/ReadWidget';
import sample from './sampleSnapshot.json';

jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout) => layout,
  createLiveActivity: (_name, layout) => layout,
}));

const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

function run(layout, props, environment) {
  const element = (type, elementProps) => ({ type, ...elementProps });
  const viewNames = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const scope = { ...viewNames, ...modifiers, _jsx: element, _jsxs: element };
  return runInNewContext(`(${layout})`, scope)(props, environment);
}

const draw = (widgetFamily: string, face = sample.fresh) =>
  run(readWidget, { face, palettes: PALETTES }, { widgetFamily, colorScheme: 'light' });

const everyView = (view) =>
  view?.type ? [view, ...[view.children].flat().flatMap(everyView)] : [];
const viewsOf = (root, type: string) => everyView(root).filter((view) => view.type === type);
const textsOf = (root) => viewsOf(root, 'Text').map(({ children }) => children);
const modifierOf = (view, type: string) => view.modifiers.find(({ $type }) => $type === type);
const segmentCounts = (root) =>
  viewsOf(root, 'Circle').map((circle) => modifierOf(circle, 'strokeBorder').style.dash.length / 2);

describe.each(FAMILIES)('the %s widget', (family) => {
  it('is hidden when the system hides private content', () => {
    expect(modifierOf(draw(family), 'privacySensitive').sensitive).toBe(true);
  });

  it('opens Today', () => {
    expect(modifierOf(draw(family), 'widgetURL').url).toBe(APP_LINKS.today);
  });

  it('has the background that iOS requires, even with no snapshot', () => {
    const placeholder = run(readWidget, {}, { widgetFamily: family });
    expect(modifierOf(placeholder, 'containerBackground')).toBeDefined();
    expect(modifierOf(draw(family), 'containerBackground')).toBeDefined();
  });
});

it.each([
  ['systemSmall', ['ringText', 'caption', 'headline']],
  ['systemMedium', ['caption', 'headline', 'shortLine', 'ringText']],
  ['accessoryCircular', ['ringText']],
  ['accessoryRectangular', ['shortLine', 'headline']],
  ['accessoryInline', ['shortLine']],
])('the %s widget shows %j', (family, fields) => {
  expect(textsOf(draw(family))).toEqual(fields.map((field) => sample.fresh[field]));
});

it('the ring has a segment for each signal, and lights those in range', () => {
  expect(segmentCounts(draw('systemSmall'))).toEqual([2, 1]);
});

it('the ring is unlit once the read is stale', () => {
  expect(segmentCounts(draw('systemSmall', sample.stale))).toEqual([5]);
});

it.each([0.5, 1])('the Live Activity shows only the app’s name and the stage at %d', (progress) => {
  const status = { title: 'Nadilo', stage: 'Stage', progress };
  const { banner } = run(jobActivities, { status, palettes: PALETTES }, { colorScheme: 'dark' });
  expect(textsOf(banner)).toEqual(['Nadilo', 'Stage']);
});

it('the Live Activity asks for the app once its job has stalled', () => {
  const status = { title: 'Nadilo', stage: 'Writing', stalled: 'Open Nadilo', progress: 0.75 };
  const environment = { colorScheme: 'dark', isStale: true };
  const { banner } = run(jobActivities, { status, palettes: PALETTES }, environment);
  expect(textsOf(banner)).toEqual(['Nadilo', 'Open Nadilo']);
});
