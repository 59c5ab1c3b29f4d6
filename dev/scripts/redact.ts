/** Reads a file of `{"lang", "text"}` lines, and prints the spans to hide in each as a JSON line. */
import { readFileSync } from 'node:fs';
import { closestLanguage } from '@/domain/language';
import { findIdentifiers } from '@/domain/redaction/redact';

const today = new Date().toISOString().slice(0, 10);

for (const file of process.argv.slice(2)) {
  const lines = readFileSync(file, 'utf8').split('\n');
  for (const line of lines.filter((each) => each.trim())) {
    const { lang, text }: { lang: string; text: string } = JSON.parse(line);
    const options = { today, language: closestLanguage([lang]), hiddenWords: [] };
    const spans = findIdentifiers([text], options)
      .flat()
      .map(({ start, end, kind }) => ({ start, end, kind }));
    console.log(JSON.stringify({ spans }));
  }
}
