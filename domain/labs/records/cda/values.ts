import { boundCell, quantityCells, rangeCells, type RangeCells, type ValueCells } from '../fields';
import { child, childrenNamed, textOf, type XmlElement } from './xml';

/** The document's readable part, by id. Coded entries point into it instead of repeating its words. */
export type Narrative = Map<string, XmlElement>;

type Element = XmlElement | undefined;

interface Quantity {
  number: string;
  unit: string;
  isStrict: boolean;
}

export function wordsIn(element: Element, narrative: Narrative): string {
  const id = child(element, 'reference')?.attributes.value?.replace('#', '');
  return textOf(element) || textOf(narrative.get(id ?? ''));
}

/** Everything that a code says in words, the laboratory's own first. */
export function labelsOf(code: Element, narrative: Narrative): string[] {
  const original = child(code, 'originalText');
  const labels = [
    textOf(original),
    code?.attributes.displayName,
    wordsIn(original, narrative),
    ...childrenNamed(code, 'translation').map(({ attributes }) => attributes.displayName),
  ];
  return labels.flatMap((label) => label || []);
}

/** A quantity whose unit is not UCUM has its number and unit in a translation. */
function quantityIn(element: Element): Quantity | undefined {
  const translation = child(element, 'translation');
  const { value, unit, inclusive } = element?.attributes ?? {};
  const number = value || translation?.attributes.value;
  if (!number) return undefined;
  const printedUnit = textOf(child(translation, 'originalText'));
  return { number, unit: (value ? unit : printedUnit) ?? '', isStrict: inclusive === 'false' };
}

/** "Over 500" is an interval with no top, and "under 5" one from zero or with no bottom. */
function intervalCells(low: Quantity | undefined, high: Quantity | undefined): ValueCells | null {
  if (low && high && Number(low.number) !== 0) {
    return { value: `${low.number}-${high.number}`, unit: high.unit };
  }
  if (high) return quantityCells(`${high.isStrict ? '<' : '<='}${high.number}`, high.unit);
  return low ? quantityCells(`${low.isStrict ? '>' : '>='}${low.number}`, low.unit) : null;
}

export function valueCells(value: Element, narrative: Narrative): ValueCells {
  const quantity = quantityIn(value);
  if (quantity) return quantityCells(quantity.number, quantity.unit);

  const [low, high, numerator, denominator] = ['low', 'high', 'numerator', 'denominator'].map(
    (name) => quantityIn(child(value, name)),
  );
  if (numerator && denominator) return { value: `${numerator.number}:${denominator.number}` };
  return (
    intervalCells(low, high) ?? {
      value: labelsOf(value, narrative)[0] ?? wordsIn(value, narrative),
    }
  );
}

function boundIn(element: Element, strictSign: string): string | undefined {
  const bound = quantityIn(element);
  return bound && boundCell(`${bound.isStrict ? strictSign : ''}${bound.number}`, bound.unit);
}

export function referenceCells(observation: XmlElement, narrative: Narrative): RangeCells {
  const ranges = childrenNamed(observation, 'referenceRange').map((reference) => {
    const range = child(reference, 'observationRange');
    const value = child(range, 'value');
    const low = boundIn(child(value, 'low'), '>');
    const high = boundIn(child(value, 'high'), '<');
    return {
      range: wordsIn(child(range, 'text'), narrative) || (low || high ? '' : textOf(value)),
      low,
      high,
      isNormal: child(range, 'interpretationCode')?.attributes.code === 'N',
    };
  });
  return rangeCells(ranges);
}
