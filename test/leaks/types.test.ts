/** Compiles small misuses of the AI client, to show that the types alone turn them away. */
import { join } from 'node:path';
import ts from 'typescript';

const ROOT = join(__dirname, '../..');
const FILE = join(ROOT, 'attempt.ts');

const GIVEN = `import type { AiCall, AiClient } from '@/services/ai/types';
import type { Note } from '@/domain/journal/note';
import type { LabResult } from '@/domain/labs/types';
import type { ConfirmedText } from '@/domain/redaction/confirmedText';
declare const ai: AiClient, call: AiCall, note: Note, lab: LabResult, confirmed: ConfirmedText;`;

// prettier-ignore
const ATTEMPTS = [
  ['accepts confirmed text', true, `ai.chat([{ role: 'user', text: confirmed, daysAgo: 0 }], [], call)`],
  ['rejects a note as a question', false, `ai.chat([{ role: 'user', text: note.text, daysAgo: 0 }], [], call)`],
  ['rejects a note as an earlier reply', false, `ai.chat([{ role: 'ai', text: note.text }], [], call)`],
  ['rejects a note as a reason', false, `ai.write({ summaries: [], text: note.text }, 'visit', call)`],
  ['rejects a whole lab result', false, `ai.explain({ kind: 'labs', items: [lab] }, call)`],
  ['rejects a printed lab name', false, `ai.chat([], [{ kind: 'lab', name: lab.name, outcomes: [] }], call)`],
  ['rejects a value as a z score', false, `ai.chat([], [{ kind: 'signal', type: 'hrv', days: [], weeks: [], ninetyDays: { z: 47, direction: 'up' } }], call)`],
];

let linesWithErrors;

beforeAll(() => {
  const source = [GIVEN, ...ATTEMPTS.map(([, , code]) => code)].join('\n');
  const options = {
    strict: true,
    types: [],
    lib: ['lib.es2023.d.ts'],
    module: ts.ModuleKind.Preserve,
    paths: { '@/*': [join(ROOT, '*')] },
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (name === FILE ? source : ts.sys.readFile(name));
  const program = ts.createProgram([FILE], options, host);
  const file = program.getSourceFile(FILE);
  linesWithErrors = program
    .getSemanticDiagnostics(file)
    .map(({ start }) => source.split('\n')[file.getLineAndCharacterOfPosition(start).line]);
});

test.each(ATTEMPTS)('the compiler %s', (_name, compiles, code) => {
  expect(!linesWithErrors.includes(code)).toBe(compiles);
});
