import type { Language } from '@/domain/language';

export type ModelAvailability =
  'available' | 'unsupportedDevice' | 'switchedOff' | 'downloading' | 'unsupportedLanguage';

export interface ModelRequest {
  instructions: string;
  prompt: string;
}

/** The system's own language model. It needs no key and no network. */
export interface OnDeviceModel {
  availability(language: Language): Promise<ModelAvailability>;
  /** A few sentences of plain text. Rejects when the model is unavailable or declines. */
  write(request: ModelRequest): Promise<string>;
}
