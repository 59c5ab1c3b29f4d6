import type { SourceDocument } from '@/db/sourceDocuments';
import type { Services } from '@/services/types';
import type { AskPassword } from '../documents/pdf';
import { viewPdf } from '../documents/viewPdf';

/** A record can run to megabytes, and a text view lays out all that it is given. */
const SHOWN_BYTES = 20_000;

/** A source is in the cache until its import is saved. */
export interface SourceFiles {
  kind: SourceDocument['kind'];
  store: 'cache' | 'files';
  paths: string[];
}

/** A PDF or photos have pages, and most records have text. */
export interface OpenSource {
  /** Each gives its picture's address. */
  pages: (() => Promise<string>)[];
  text?: string;
  isCut?: boolean;
  close?: () => Promise<void>;
}

export async function filesOf(
  { files }: Services,
  { kind, localPath }: SourceDocument,
): Promise<SourceFiles> {
  const names = await files.list(localPath);
  return { kind, store: 'files', paths: names.map((name) => `${localPath}/${name}`) };
}

/** Hands a PDF or a record to another app. */
export async function shareSource(
  services: Services,
  source: SourceFiles,
  name: string,
): Promise<void> {
  const uri = await services[source.store].uri(source.paths[0] ?? '');
  const mimeType = source.kind === 'pdf' ? 'application/pdf' : 'application/octet-stream';
  await services.sharing.shareFile({ uri, name, mimeType });
}

/** Gives null when the user gives up on the password. */
export async function openSource(
  services: Services,
  source: SourceFiles,
  askPassword: AskPassword,
): Promise<OpenSource | null> {
  const store = services[source.store];
  const [path] = source.paths;
  if (!path) throw new Error('The source has no files.');

  if (source.kind === 'photo') {
    return { pages: source.paths.map((photo) => () => store.uri(photo)) };
  }
  if (source.kind === 'record') {
    const start = await store.readPart(path, 0, SHOWN_BYTES);
    // Text has no zero bytes, and an archive of records does.
    if (start.includes(0)) return { pages: [] };
    return {
      pages: [],
      text: new TextDecoder().decode(start),
      isCut: start.length === SHOWN_BYTES,
    };
  }
  const pdf = await viewPdf(services, { store, path }, askPassword);
  if (!pdf) return null;
  const pages = Array.from({ length: pdf.pageCount }, (_, index) => () => pdf.pageUri(index + 1));
  return { pages, close: pdf.close };
}
