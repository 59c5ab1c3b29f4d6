import type { Edits } from '@/domain/labs/review/draft';
import { reviseRow, type ReviewRow } from '@/domain/labs/review/rows';
import type { EditorProps } from '../editor/ResultFields';

export type SetRows = (change: (rows: ReviewRow[]) => ReviewRow[]) => void;

/** None of these changes when another row is typed in, so a memoised row is not redrawn. */
export interface RowProps {
  row: ReviewRow;
  /** The rows don't all have the same date. */
  showsDate: boolean;
  setRows: SetRows;
}

export function editorFor(row: ReviewRow, setRows: SetRows): EditorProps {
  return {
    draft: row,
    onEdit: (changes: Edits) => setRows((rows) => reviseRow(rows, row, changes)),
  };
}
