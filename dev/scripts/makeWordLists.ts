/** Writes data/redaction/lists/ from the packages that data/redaction/README.md credits. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { packWords } from '@/domain/redaction/text/packedWords';
import { chineseLists } from './wordLists/chinese';
import { latinLists } from './wordLists/latin';

const FOLDER = 'data/redaction/lists';
const MAX_GZIPPED_BYTES = 1_500_000;
const PACKED = ['names', 'spokenWords', 'writtenWords'];

const pack = (_key: string, value: unknown): unknown =>
  typeof value === 'string' ? packWords(value.split(' ')) : value;

mkdirSync(FOLDER, { recursive: true });
let total = 0;
for (const [name, list] of Object.entries({ ...latinLists(), chinese: chineseLists() })) {
  const json = `${JSON.stringify(list, PACKED.includes(name) ? pack : undefined, 2)}\n`;
  writeFileSync(`${FOLDER}/${name}.json`, json);
  total += gzipSync(json).length;
}
console.log(`${FOLDER}: ${total} bytes gzipped, of at most ${MAX_GZIPPED_BYTES}`);
if (total > MAX_GZIPPED_BYTES) process.exitCode = 1;
