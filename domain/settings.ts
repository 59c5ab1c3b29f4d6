import type { ClockTime, Timestamp } from './calendar';
import { closestLanguage, type Language } from './language';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['teal', 'blue', 'green', 'violet', 'rose'] as const;
export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type Accent = (typeof ACCENTS)[number];
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type Paper = 'a4' | 'letter';

/** When each read's window starts. */
export interface ReadTimes {
  morning: ClockTime;
  midday: ClockTime;
  evening: ClockTime;
}

export interface Settings {
  language: Language;
  appearance: Appearance;
  accent: Accent;
  glucoseUnit: GlucoseUnit;
  readTimes: ReadTimes;
  onDeviceShort: boolean;
  /** Words that redaction always hides. */
  hiddenWords: string[];
  paper: Paper;
  appLock: boolean;
  disclaimerAcceptedAt: Timestamp | null;
  onboardedAt: Timestamp | null;
}

// prettier-ignore
const MMOL_REGIONS = ['GB', 'IE', 'CA', 'AU', 'NZ', 'CN', 'HK', 'SG', 'MY', 'CH', 'NL', 'DK', 'NO', 'SE', 'FI', 'ZA'];
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** What a new user gets, from the phone's languages and region. */
export function defaultSettings(languageTags: readonly string[], region: string | null): Settings {
  return {
    language: closestLanguage(languageTags),
    appearance: 'system',
    accent: 'teal',
    glucoseUnit: MMOL_REGIONS.includes(region ?? '') ? 'mmol/L' : 'mg/dL',
    readTimes: { morning: '04:00', midday: '11:00', evening: '17:00' },
    onDeviceShort: false,
    hiddenWords: [],
    paper: LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4',
    appLock: false,
    disclaimerAcceptedAt: null,
    onboardedAt: null,
  };
}

export function areInOrder({ morning, midday, evening }: ReadTimes): boolean {
  return morning < midday && midday < evening;
}
