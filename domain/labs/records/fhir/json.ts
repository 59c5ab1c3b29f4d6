import { LabFileError } from '@/domain/labs/refusal';

/** In NDJSON a whole object ends on the first line, and another starts on the next. */
const NDJSON_START = /^\s*\{[^\r\n]*\}[ \t]*[\r\n]\s*\{/;

/** Reads JSON, or NDJSON as a list. */
export function parseJson(text: string): unknown {
  try {
    if (!NDJSON_START.test(text)) return JSON.parse(text);
    const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
    return lines.map((line): unknown => JSON.parse(line));
  } catch (cause) {
    throw new LabFileError('damaged', { cause });
  }
}
