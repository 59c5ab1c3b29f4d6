import { checked, draftsOf } from '@/test/redaction';
import { editDraft, outputOf } from './draft';
import { piecesOf, togglePiece } from './pieces';

function tap(drafts, words) {
  const piece = piecesOf(drafts[0]).find(({ text }) => text === words);
  return togglePiece(drafts, drafts[0], piece, '[HIDDEN]');
}

test('a tap hides a word in every text', () => {
  const drafts = tap(draftsOf('the bakery', 'Bakery dust'), 'bakery');
  expect(drafts.map(outputOf)).toEqual(['the [HIDDEN]', '[HIDDEN] dust']);
});

test('a tap on a short number hides only that one', () => {
  expect(tap(draftsOf('room 5, 5 mg'), '5').map(outputOf)).toEqual(['room [HIDDEN], 5 mg']);
});

test('a restored name stays restored after another check', () => {
  const drafts = tap(checked(draftsOf('ask Maria')), 'Maria');
  expect(checked(drafts).map(outputOf)).toEqual(['ask Maria']);
});

test('a placeholder outside an edit can still be restored', () => {
  const [draft] = checked(draftsOf('ask Maria'));
  expect(tap([editDraft(draft, 'do ask [NAME]')], 'Maria').map(outputOf)).toEqual(['do ask Maria']);
});

test('an edit inside a placeholder drops the words that it stood for', () => {
  const [draft] = checked(draftsOf('ask Maria'));
  expect(editDraft(draft, 'ask [NAE]')).toEqual({ source: 'ask [NAE]', marks: [] });
});

test('a name typed in front renumbers no one', () => {
  const [draft] = checked(draftsOf('ask Maria'));
  const edited = editDraft(draft, 'Dr. Lee said ask [NAME]');
  expect(checked([edited]).map(outputOf)).toEqual(['[NAME 2] said ask [NAME]']);
});

test('an opening bracket stays with the word after it', () => {
  expect(piecesOf({ source: 'iron (low)', marks: [] })).toMatchObject([
    { opening: '', text: 'iron', gap: ' ' },
    { opening: '(', text: 'low', gap: ')' },
  ]);
});
