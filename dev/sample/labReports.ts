type Row = [name: string, unit: string, range: string, ...values: string[]];

/** One laboratory's reports. Each row has a value for each visit, or '' where it was not tested. */
export interface Laboratory {
  daysAgo: number[];
  rows: Row[];
}

const AMERICAN: Laboratory = {
  daysAgo: [1390, 506, 219, 24],
  rows: [
    ['Glucose', 'mg/dL', '70-99', '84', '91', '97', '105'],
    ['Hemoglobin A1c', '%', '4.8-5.6', '5.2', '5.2', '5.4', '5.5'],
    ['Cholesterol, Total', 'mg/dL', '100-199', '214', '196', '183', '174'],
    ['LDL Cholesterol', 'mg/dL', '<100', '134', '116', '103', '94'],
    ['HDL Cholesterol', 'mg/dL', '>39', '54', '57', '59', '61'],
    ['Triglycerides', 'mg/dL', '0-149', '131', '115', '104', '96'],
    ['Lipoprotein (a)', 'nmol/L', '<75', '', '48', '', '52'],
    ['Hemoglobin', 'g/dL', '11.1-15.9', '13.8', '13.2', '12.7', '12.1'],
    ['Hematocrit', '%', '34.0-46.6', '41.2', '39.8', '38.4', '37.0'],
    ['MCV', 'fL', '79-97', '90', '87', '84', '81'],
    ['WBC', 'x10E3/uL', '3.4-10.8', '5.9', '6.4', '5.6', '6.1'],
    ['Platelets', 'x10E3/uL', '150-450', '248', '262', '281', '304'],
    ['Creatinine', 'mg/dL', '0.57-1.00', '0.78', '0.81', '0.79', '0.82'],
    ['eGFR', 'mL/min/1.73m2', '>59', '99', '94', '96', '92'],
    ['Sodium', 'mmol/L', '134-144', '140', '139', '141', '139'],
    ['Potassium', 'mmol/L', '3.5-5.2', '4.3', '4.1', '4.4', '4.2'],
    ['ALT (SGPT)', 'IU/L', '0-32', '19', '24', '27', '22'],
    ['AST (SGOT)', 'IU/L', '0-40', '21', '23', '24', '20'],
    ['TSH', 'uIU/mL', '0.45-4.50', '1.84', '2.10', '', '2.31'],
    ['Ferritin', 'ng/mL', '15-150', '58', '31', '22', '11'],
    ['Vitamin B12', 'pg/mL', '232-1245', '371', '398', '412', ''],
    ['Vitamin D, 25-Hydroxy', 'ng/mL', '', '21', '33', '34', ''],
    ['C-Reactive Protein', 'mg/L', '0-10', '3', '2', '', '<1'],
    ['Urine Protein', '', 'Negative', 'Negative', 'Trace', '', 'Negative'],
  ],
};

const FRENCH: Laboratory = {
  daysAgo: [1128],
  rows: [
    ['Glycémie', 'g/L', '0,74 à 1,06', '0,88'],
    ['Cholestérol LDL', 'g/L', '< 1,60', '1,38'],
    ['Triglycérides', 'g/L', '< 1,50', '1,24'],
    ['Créatinine', 'µmol/L', '45 à 84', '70'],
    ['Ferritine', 'µg/L', '13 à 150', '49'],
  ],
};

const GERMAN: Laboratory = {
  daysAgo: [742],
  rows: [
    ['Glukose', 'mmol/l', '3,9 - 5,5', '5,2'],
    ['HbA1c', 'mmol/mol', '29 - 38', '34'],
    ['LDL-Cholesterin', 'mmol/l', '< 3,0', '3,3'],
    ['Lipoprotein (a)', 'mg/dl', '< 30', '21'],
    ['Ferritin', 'µg/l', '15 - 150', '40'],
    ['25-OH-Vitamin D', 'nmol/l', '50 - 125', '64'],
  ],
};

export const LABORATORIES = [FRENCH, GERMAN, AMERICAN];
