import { DocumentSummaryScreen } from './DocumentSummaryScreen';
import { MedicationsScreen } from './medications/MedicationsScreen';
import { ResultScreen } from './result/ResultScreen';
import { VisitPrepScreen } from './visit/VisitPrepScreen';

export const prepareScreens = {
  VisitPrep: VisitPrepScreen,
  Medications: MedicationsScreen,
  DocumentSummary: DocumentSummaryScreen,
  PrepResult: ResultScreen,
};
