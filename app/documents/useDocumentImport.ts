import { useState } from 'react';
import { LabFileError, type RefusalReason } from '@/domain/labs/refusal';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { LabSource } from '@/workflows/documents/readLabFile';
import type { PagedSource, ReadOptions } from '@/workflows/documents/readPages';
import { discardPicked } from '@/workflows/labs/sourceFiles';
import { usePasswordPrompt, type PasswordPrompt } from './usePasswordPrompt';

/** `file` is a PDF or a picture from the phone's files, for when photo access is denied. */
export type Origin = 'pdf' | 'camera' | 'library' | 'record' | 'file';

type Step =
  | { name: 'choosing' }
  | { name: 'photographing'; paths: string[] }
  | { name: 'denied' }
  | { name: 'reading'; progress?: { page: number; pageCount: number } }
  | { name: 'refused'; reason: RefusalReason };

/** Gives null when the user gave up, and throws `LabFileError` to refuse the file. */
type Reader<Source, Contents> = (source: Source, options: ReadOptions) => Promise<Contents | null>;

export interface ImportJob<Contents> {
  read: Reader<PagedSource, Contents>;
  /** With this, a record file is offered too. */
  readRecord?: Reader<LabSource, Contents>;
  /** Takes the picked files over: remove them with `discardPicked` when done. */
  onRead: (contents: Contents, source: LabSource, fileName: string | null) => void;
  /** Called at every ending, also just before `onRead`. */
  onClose: () => void;
}

export interface ImportFlow {
  step: Step;
  passwordPrompt: PasswordPrompt | null;
  pickFrom: (origin: Origin) => void;
  readPhotos: () => void;
  removePhoto: (path: string) => void;
  startOver: () => void;
  close: () => void;
}

// Phones know no type for HL7, NDJSON and the like, and would grey those files out.
const MIME_TYPES = {
  pdf: ['application/pdf'],
  file: ['application/pdf', 'image/*'],
  record: ['*/*'],
};

const PDF_NAME = /\.pdf$/i;
const PICTURE_NAME = /\.(jpe?g|png|hei[cf]|webp)$/i;

/** A PDF or a picture is read as one, whichever row it was picked under. */
function sourceOf(path: string, origin: Origin): LabSource {
  if (PICTURE_NAME.test(path)) return { kind: 'photo', paths: [path] };
  return { kind: origin === 'record' && !PDF_NAME.test(path) ? 'record' : 'pdf', path };
}

export function useDocumentImport<Contents>(job: ImportJob<Contents>): ImportFlow {
  const services = useServices();
  const [step, setStep] = useState<Step>({ name: 'choosing' });
  const [closing] = useState(() => new AbortController());
  const { passwordPrompt, askPassword } = usePasswordPrompt();
  const photos = step.name === 'photographing' ? step.paths : [];

  async function readSource(source: LabSource): Promise<Contents | null | undefined> {
    const options: ReadOptions = {
      askPassword,
      signal: closing.signal,
      onProgress: (progress) => setStep({ name: 'reading', progress }),
    };
    return source.kind === 'record' ? job.readRecord?.(source, options) : job.read(source, options);
  }

  async function read(source: LabSource, fileName: string | null = null): Promise<void> {
    async function giveUp(error?: unknown): Promise<void> {
      await discardPicked(services, source);
      if (error instanceof LabFileError) return setStep({ name: 'refused', reason: error.reason });
      setStep({ name: 'choosing' });
      if (error) throw error;
    }

    setStep({ name: 'reading' });
    await readSource(source).then((contents) => {
      if (!contents || closing.signal.aborted) return giveUp();
      job.onClose();
      return job.onRead(contents, source, fileName);
    }, giveUp);
  }

  async function takePhoto(): Promise<void> {
    const photo = await services.picker.takePhoto();
    if (photo === 'denied') setStep({ name: 'denied' });
    else if (photo) setStep({ name: 'photographing', paths: [...photos, photo.path] });
  }

  async function pickPhotos(): Promise<void> {
    const picked = await services.picker.pickPhotos();
    if (picked === 'denied') setStep({ name: 'denied' });
    else if (picked.length > 0)
      await read({ kind: 'photo', paths: picked.map(({ path }) => path) });
  }

  const picking = useAction(async (origin: Origin) => {
    if (origin === 'camera') return takePhoto();
    if (origin === 'library') return pickPhotos();
    const file = await services.picker.pickFile(MIME_TYPES[origin]);
    if (file) await read(sourceOf(file.path, origin), file.name);
  });
  const readingPhotos = useAction(() => read({ kind: 'photo', paths: photos }));

  function keepPhotos(kept: string[]): void {
    const paths = photos.filter((path) => !kept.includes(path));
    void discardPicked(services, { kind: 'photo', paths });
    setStep(kept.length > 0 ? { name: 'photographing', paths: kept } : { name: 'choosing' });
  }

  return {
    step,
    passwordPrompt,
    pickFrom: picking.run,
    readPhotos: readingPhotos.run,
    removePhoto: (removed) => keepPhotos(photos.filter((path) => path !== removed)),
    startOver: () => setStep({ name: 'choosing' }),
    close() {
      closing.abort();
      keepPhotos([]);
      job.onClose();
    },
  };
}
