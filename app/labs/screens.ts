import { SourceScreen } from '../documents/SourceScreen';
import { BiomarkerScreen } from './biomarker/BiomarkerScreen';
import { ReportScreen } from './reports/ReportScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { ReviewImportScreen } from './review/ReviewImportScreen';

export const labsScreens = {
  ReviewImport: ReviewImportScreen,
  Biomarker: BiomarkerScreen,
  LabReports: ReportsScreen,
  LabReport: ReportScreen,
  Source: SourceScreen,
};
