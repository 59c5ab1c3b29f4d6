import { createHash } from 'node:crypto';
import type { TextBox } from '@/domain/documents/types';
import { FONT_SIZE, typeset } from './typeset';

const PAGE_SIDE = 1000;
const FILE_ID = Buffer.alloc(16, 1);
const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

const LATIN_FONT =
  '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>';

/** It is not embedded, so it can't be read without Adobe's character maps. */
const CHINESE_FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /STSong-Light /Encoding /UniGB-UCS2-H
    /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /STSong-Light
      /CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 4 >>
      /FontDescriptor << /Type /FontDescriptor /FontName /STSong-Light /Flags 6 >> >>] >>`;

const md5 = (...parts: Buffer[]) => createHash('md5').update(Buffer.concat(parts)).digest();

function rc4(key: Buffer, data: Buffer) {
  const state = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
  const at = (index: number) => state.readUInt8(index % 256);
  const swap = (a: number, b: number) => ([state[a % 256], state[b % 256]] = [at(b), at(a)]);
  for (let i = 0, j = 0; i < 256; i += 1) {
    j += at(i) + key.readUInt8(i % key.length);
    swap(i, j);
  }
  let j = 0;
  return Buffer.from(
    data.map((byte, index) => {
      j += at(index + 1);
      swap(index + 1, j);
      return byte ^ at(at(index + 1) + at(j));
    }),
  );
}

/** The PDF standard's simplest lock: revision 2. Only page contents are locked, so keep them Latin. */
function lockWith(password: string) {
  const padded = Buffer.concat([Buffer.from(password), PASSWORD_PADDING]).subarray(0, 32);
  const owner = rc4(md5(padded).subarray(0, 5), padded);
  const key = md5(padded, owner, Buffer.alloc(4, 0xff), FILE_ID).subarray(0, 5);
  const [o, u, id] = [owner, rc4(key, PASSWORD_PADDING), FILE_ID].map((part) =>
    part.toString('hex'),
  );
  return {
    trailer: `/Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O <${o}> /U <${u}> >> /ID [<${id}> <${id}>]`,
    encrypt(stream: string, object: number) {
      const objectKey = md5(key, Buffer.from([object, object >> 8, 0, 0, 0])).subarray(0, 10);
      return rc4(objectKey, Buffer.from(stream, 'latin1')).toString('latin1');
    },
  };
}

function draw({ text, x, y, width }: TextBox) {
  const isLatin = /^[ -ÿ]*$/.test(text);
  const bytes = isLatin ? Buffer.from(text, 'latin1') : Buffer.from(text, 'utf16le').swap16();
  const font = `/${isLatin ? 'Latin' : 'Chinese'} ${FONT_SIZE} Tf`;
  return `BT ${font} ${x - width / 2} ${PAGE_SIDE - y} Td <${bytes.toString('hex')}> Tj ET`;
}

function assemble(objects: string[], trailer: string) {
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${file.length}\n%%EOF`;
  return new Uint8Array(Buffer.from(file + index + end, 'latin1'));
}

/** A real PDF with one page for each text, laid out as typed. An empty text is a page with no text. */
export function pdfOf(pages: string[], { password }: { password?: string } = {}): Uint8Array {
  const lock = password === undefined ? undefined : lockWith(password);
  const pageObject = (index: number) => 5 + index * 2;
  const kids = pages.map((_, index) => `${pageObject(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 ${PAGE_SIDE} ${PAGE_SIDE}]
      /Resources << /Font << /Latin 3 0 R /Chinese 4 0 R >> >> >>`,
    LATIN_FONT,
    CHINESE_FONT,
  ];
  pages.forEach((text, index) => {
    const contents = pageObject(index) + 1;
    const plain = typeset(text).map(draw).join('\n');
    const stream = lock?.encrypt(plain, contents) ?? plain;
    objects.push(
      `<< /Type /Page /Parent 2 0 R /Contents ${contents} 0 R >>`,
      `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    );
  });
  return assemble(objects, lock?.trailer ?? '');
}
