import { cleanText } from '@/domain/documents/cleanText';
import { splitName } from '../cells';
import { biomarkersNamed, qualifiersIn } from '../names/match';
import { specimenIn } from '../specimen';
import { couldBeName, isKnown, isMethod } from './words';

/** How a line lies against the name next to it. */
export interface Setting {
  /** Closer than one row is to the next, so in the same cell. */
  isTight: boolean;
  isSameSize: boolean;
}

const MAX_QUALIFIER_WORDS = 4;
const ENDS_OPEN = /(?:[,/&-]|\([^)]*| (?:of|in|des?|du|en|à|del|la|der|im))$/i;
const STARTS_MIDWAY = /^(?:[a-zà-ÿ]{2,}(?:[ ,)]|$)|[^(]*\))/;

export const joinLines = (first: string, second: string): string =>
  cleanText(/\S[/-]$/.test(first) ? first + second : `${first} ${second}`);

const isKnownWithUnit = (text: string): boolean => isKnown(splitName(text).name);
const biomarkerOf = (text: string): unknown => biomarkersNamed(splitName(text).name)[0];

const isQualifier = (text: string): boolean =>
  text.split(' ').length <= MAX_QUALIFIER_WORDS && qualifiersIn(text).length > 0;

/** The tests that hold for a line above and a line below alike. */
function isPartOf(
  whole: string,
  name: string,
  part: string,
  { isTight, isSameSize }: Setting,
): boolean {
  const [knowsName, knowsWhole] = [isKnownWithUnit(name), isKnownWithUnit(whole)];
  if (knowsWhole && !knowsName) return true;
  if (!isSameSize || isMethod(part)) return false;
  if (
    isTight &&
    (!knowsName || (knowsWhole ? couldBeName(part) || isKnown(part) : isQualifier(part)))
  )
    return true;
  // "Direct" under "Bilirubin" makes it another test. So would "Urine", but that starts a section.
  return (
    knowsWhole && biomarkerOf(whole) !== biomarkerOf(name) && !isKnown(part) && !specimenIn(part)
  );
}

export function continuesAbove(name: string, above: string, setting: Setting): boolean {
  if (!couldBeName(above)) return false;
  if (ENDS_OPEN.test(above) || (STARTS_MIDWAY.test(name) && !isKnownWithUnit(name))) return true;
  return isPartOf(joinLines(above, name), name, above, setting);
}

export function continuesBelow(name: string, below: string, setting: Setting): boolean {
  const whole = joinLines(name, below);
  if (ENDS_OPEN.test(name) || (splitName(whole).unit && !splitName(name).unit)) return true;
  if (
    setting.isSameSize &&
    STARTS_MIDWAY.test(below) &&
    couldBeName(below) &&
    !isKnownWithUnit(name)
  )
    return true;
  return isPartOf(whole, name, below, setting);
}
