/** Lists every package that ships, with its licence, for the app's Licences screen. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Credit } from '@/data/credits/types';
import { dependencies } from '@/package.json';
import { exportBundles } from './exportBundles';

const OUTPUT = 'data/credits/packages.json';
/** The redactor's word lists are made from these. */
const WORD_SOURCES = [
  '@faker-js/faker',
  '@node-rs/jieba',
  '@zxcvbn-ts/language-common',
  'compromise',
  'stopwords-iso',
];
const PACKAGE_FOLDER = /^\/?(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const LICENCE_FILE = /^(licen[cs]e|notice)/i;

/** Licence files are wrapped for a terminal, which reads badly on a phone. */
function unwrapped(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function creditFor(folder: string): Credit {
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8');
  const { name, license = '', author } = JSON.parse(read('package.json'));
  const texts = readdirSync(folder)
    .filter((file) => LICENCE_FILE.test(file))
    .map(read);
  const byline = [license, author?.name ?? author].filter(Boolean).join('\n\n');
  return { name, licence: license, text: unwrapped(texts.join('\n\n') || byline) };
}

async function main(): Promise<void> {
  const bundled = (await exportBundles())
    .flatMap(({ sources }) => sources)
    .flatMap((source) => PACKAGE_FOLDER.exec(source)?.[1] ?? []);
  // Some dependencies ship only native code, which no bundle shows.
  const direct = [...Object.keys(dependencies), ...WORD_SOURCES].map(
    (name) => `node_modules/${name}`,
  );
  const credits = [...new Set([...bundled, ...direct])].map(creditFor);
  credits.push({
    name: 'Adobe CMap resources',
    licence: 'BSD-3-Clause',
    text: unwrapped(
      readFileSync('node_modules/pdfjs-dist/cmaps/LICENSE', 'utf8').replaceAll('%%Copyright:', ''),
    ),
  });
  const byName = new Map(credits.map((credit) => [credit.name, credit]));
  const sorted = [...byName.values()].sort((a, b) => a.name.localeCompare(b.name));
  writeFileSync(OUTPUT, `${JSON.stringify(sorted, null, 2)}\n`);
  console.log(`${sorted.length} packages in ${OUTPUT}`);
}

void main();
