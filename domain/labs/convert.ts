import { findBiomarker } from './catalogue';
import { decimalsOf } from './numbers';
import { writeRange } from './range';
import type { LabIdentity, LabReading } from './types';
import { fitUnit } from './units/fit';
import { isSameUnit, unitMeanings } from './units/recognise';

type Convertible = LabReading & Pick<LabIdentity, 'biomarkerId'>;

interface Conversion {
  factor: number;
  offset: number;
}

const MAX_DECIMALS = 12;

/** Between units of one kind, such as mg/dL and g/L, the analyte doesn't matter. */
function byScale(from: string, to: string): Conversion | null {
  const [only, rival] = unitMeanings(from).flatMap((source) =>
    unitMeanings(to)
      .filter((target) => target.kind === source.kind)
      .map((target) => ({ factor: source.scale / target.scale, offset: 0 })),
  );
  return only && !rival ? only : null;
}

function findConversion({ biomarkerId, unit }: Convertible, toUnit: string): Conversion | null {
  const biomarker = findBiomarker(biomarkerId);
  const from = biomarker && fitUnit(biomarker, unit);
  const to = biomarker && fitUnit(biomarker, toUnit);
  if (!from?.factor || !to?.factor) return byScale(unit, toUnit);
  return { factor: from.factor / to.factor, offset: (from.offset - to.offset) / to.factor };
}

/**
 * The value and the range in another unit, about as precise as they were printed. Null when no
 * conversion is known. Rounding can put a value on a bound, so take the flag from the original.
 */
export function convertReading<Result extends Convertible>(
  result: Result,
  toUnit: string,
): Result | null {
  if (isSameUnit(result.unit, toUnit)) return { ...result, unit: toUnit };
  const conversion = findConversion(result, toUnit);
  if (!conversion || result.value === null) return null;

  const { factor, offset } = conversion;
  const boundDecimals = [result.rangeLow, result.rangeHigh].map((bound) => decimalsOf(bound ?? 0));
  const shifted = Math.round(Math.max(result.decimals, ...boundDecimals) - Math.log10(factor));
  const decimals = Math.min(Math.max(shifted, 0), MAX_DECIMALS);
  const convert = (number: number): string => (number * factor + offset).toFixed(decimals);

  const low = result.rangeLow === null ? null : convert(result.rangeLow);
  const high = result.rangeHigh === null ? null : convert(result.rangeHigh);
  const { rangeLowStrict: lowStrict, rangeHighStrict: highStrict } = result;
  return {
    ...result,
    value: Number(convert(result.value)),
    decimals,
    unit: toUnit,
    rangeLow: low === null ? null : Number(low),
    rangeHigh: high === null ? null : Number(high),
    rangeText: writeRange({ low, high, lowStrict, highStrict }) || null,
  };
}
