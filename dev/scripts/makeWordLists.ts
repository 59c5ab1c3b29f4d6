/** Writes data/redaction/lists/ from the packages that data/redaction/README.md credits. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { chineseLists } from './wordLists/chinese';
import { latinLists } from './wordLists/latin';

const FOLDER = 'data/redaction/lists';
const MAX_GZIPPED_BYTES = 1_500_000;

mkdirSync(FOLDER, { recursive: true });
let total = 0;
for (const [name, list] of Object.entries({ ...latinLists(), chinese: chineseLists() })) {
  const json = `${JSON.stringify(list, null, 2)}\n`;
  writeFileSync(`${FOLDER}/${name}.json`, json);
  total += gzipSync(json).length;
}
console.log(`${FOLDER}: ${total} bytes gzipped, of at most ${MAX_GZIPPED_BYTES}`);
if (total > MAX_GZIPPED_BYTES) process.exitCode = 1;
