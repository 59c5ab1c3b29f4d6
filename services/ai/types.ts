import type { AiAccount } from '@/domain/ai/account';
import type {
  ExplainItem,
  Explanation,
  Material,
  Prompt,
  Turn,
  WriteKind,
  Writing,
} from '@/domain/ai/requests';
import type { Summary } from '@/domain/ai/summaries';
import type { Language } from '@/domain/language';

/** What a request needs besides its content. Only `workflows/ai/door.ts` makes one. */
export interface AiCall {
  account: AiAccount;
  model: string;
  language: Language;
  signal?: AbortSignal;
  /** Awaited before each request leaves, a retry included. */
  beforeSend(prompt: Prompt): Promise<void>;
  /** Gets the whole reply so far, each time it grows. */
  onText(text: string): void;
}

/** Every method rejects with an `AiError`. */
export interface AiClient {
  /** Newest first. It sends nothing but the key, so it is also how a key is checked. */
  listModels(account: AiAccount): Promise<string[]>;
  write(summary: Material, kind: WriteKind, call: AiCall): Promise<Writing>;
  chat(messages: Turn[], context: Summary[], call: AiCall): Promise<string>;
  explain(item: ExplainItem, call: AiCall): Promise<Explanation>;
}

/** The wire under an `AiClient`. Each call is exactly one request. */
export interface AiTransport {
  listModels: AiClient['listModels'];
  complete(prompt: Prompt, call: AiCall): Promise<string>;
}
