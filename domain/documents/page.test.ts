import fc from 'fast-check';
import { boxOf, pageOf, turned } from '@/test/documents/reading';
import { typeset } from '@/test/documents/typeset';
import { boxOfCorners } from './corners';
import { lineText } from './page';

const TABLE = `
Glucose              105          mg/dL          70-99
Total cholesterol    188          mg/dL          <200
Sodium               140          mmol/L         135-145`;
const LINES = [
  'Glucose  105  mg/dL  70-99',
  'Total cholesterol  188  mg/dL  <200',
  'Sodium  140  mmol/L  135-145',
];

const linesOf = (...page: Parameters<typeof pageOf>) => pageOf(...page).lines.map(lineText);

test('rebuilds lines and cells whatever order the words come in', () => {
  const boxes = typeset(TABLE);
  const shuffled = fc.shuffledSubarray(boxes, { minLength: boxes.length });
  const property = fc.property(shuffled, (words) => {
    expect(linesOf(words)).toEqual(LINES);
  });
  fc.assert(property, { seed: 1 });
});

test.each([7, 90, 180, -90])('reads a page that is turned by %d degrees', (degrees) => {
  expect(linesOf(turned(typeset(TABLE), degrees))).toEqual(LINES);
});

test.each([-5, 3])(
  'levels a photo tilted by %d degrees when the recogniser gives no angle',
  (degrees) => {
    const boxes = turned(typeset(TABLE), degrees).map((box) => ({ ...box, angle: 0 }));
    expect(linesOf(boxes, { recognised: true })).toEqual(LINES);
  },
);

test.each([-0.7, -0.2])('drops a watermark that is turned by %d radians', (angle) => {
  const watermark = boxOf('COPY', { x: 150, y: 39, angle });
  expect(linesOf([...typeset(TABLE), watermark])).toEqual(LINES);
});

test('keeps a large level watermark out of the rows behind it', () => {
  const watermark = boxOf('COPY', { x: 150, y: 39, width: 200, height: 60 });
  expect(linesOf([...typeset(TABLE), watermark])).toEqual(expect.arrayContaining(LINES));
});

test('reads text once when it is printed four times over for bold', () => {
  const boxes = [0, 0.2, 0.4, 0.6].map((shift) => boxOf('105', { x: 50 + shift }));
  expect(linesOf(boxes)).toEqual(['105']);
});

test.each([
  ['a footnote mark', '95', '95'],
  ['a power', '10', '10^3'],
])('takes a raised digit for %s after %s', (_, base, text) => {
  const raised = boxOf('3', { x: 14, y: 10, width: 4, height: 7 });
  expect(linesOf([...typeset(base), raised])).toEqual([text]);
});

test.each([
  ['⾎⼩板', '血小板'],
  ['类⻛湿因子', '类风湿因子'],
  ['钾：４．１', '钾:4.1'],
  ['10⁹/L', '10⁹/L'],
])('writes %s in everyday characters', (printed, text) => {
  expect(linesOf(printed)).toEqual([text]);
});

test("puts Hindi's short i after its consonant when a PDF stores it as drawn", () => {
  expect(linesOf('िवटािमन')).toEqual(['विटामिन']);
});

test('leaves Hindi alone when it is stored as spoken', () => {
  expect(linesOf('विटामिन')).toEqual(['विटामिन']);
});

test('measures a box along its writing when that runs down the page', () => {
  const box = boxOfCorners('TSH', [
    { x: 10, y: 0 },
    { x: 10, y: 30 },
    { x: 0, y: 30 },
    { x: 0, y: 0 },
  ]);
  expect(box).toMatchObject({ x: 5, y: 15, width: 30, height: 10, angle: Math.PI / 2 });
});
