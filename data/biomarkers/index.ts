import bloodCount from './bloodCount.json';
import clotting from './clotting.json';
import electrolytes from './electrolytes.json';
import heart from './heart.json';
import hormones from './hormones.json';
import inflammation from './inflammation.json';
import iron from './iron.json';
import kidney from './kidney.json';
import lipids from './lipids.json';
import liver from './liver.json';
import metabolic from './metabolic.json';
import thyroid from './thyroid.json';
import tumourMarkers from './tumourMarkers.json';
import urine from './urine.json';
import vitamins from './vitamins.json';
import type { Biomarker, BiomarkerEntry, BiomarkerGroup } from './types';

function inGroup(group: BiomarkerGroup, entries: BiomarkerEntry[]): Biomarker[] {
  const specimen = group === 'urine' ? 'urine' : 'blood';
  return entries.map((entry) => ({ ...entry, group, specimen }));
}

export const BIOMARKERS: readonly Biomarker[] = [
  ...inGroup('metabolic', metabolic),
  ...inGroup('lipids', lipids),
  ...inGroup('bloodCount', bloodCount),
  ...inGroup('kidney', kidney),
  ...inGroup('electrolytes', electrolytes),
  ...inGroup('liver', liver),
  ...inGroup('thyroid', thyroid),
  ...inGroup('iron', iron),
  ...inGroup('vitamins', vitamins),
  ...inGroup('inflammation', inflammation),
  ...inGroup('heart', heart),
  ...inGroup('clotting', clotting),
  ...inGroup('hormones', hormones),
  ...inGroup('tumourMarkers', tumourMarkers),
  ...inGroup('urine', urine),
];
