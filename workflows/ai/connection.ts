import {
  clearAiState,
  readAiState,
  replaceAiState,
  updateAiState,
  type StoredAiState,
} from '@/db/ai/state';
import { recipientOf, type AiAccount } from '@/domain/ai/account';
import { chatModels } from '@/domain/ai/models';
import { AiError, canBeResumed, pauseAt, workingState } from '@/domain/ai/state';
import type { Services } from '@/services/types';
import { timestamp } from '../time';

/** What screens may know of the connected account: everything but its key. */
export interface Connection extends StoredAiState {
  recipient: string;
}

interface Credentials {
  account: AiAccount;
  state: StoredAiState;
}

/** It takes both: a keychain item can outlive an uninstall, and a restored database has no key. */
async function loadCredentials({ db, secrets }: Services): Promise<Credentials | null> {
  const state = await readAiState(db);
  const stored = state && (await secrets.get('aiKey'));
  return state && stored ? { state, account: JSON.parse(stored) } : null;
}

export async function loadConnection(services: Services): Promise<Connection | null> {
  const credentials = await loadCredentials(services);
  return credentials && { ...credentials.state, recipient: recipientOf(credentials.account) };
}

/** The only way to the key. It throws the reason when the provider must not be contacted now. */
export async function usableCredentials(services: Services): Promise<Credentials> {
  if (!services.network.isOnline()) throw new AiError('offline');
  const credentials = await loadCredentials(services);
  if (!credentials) throw new AiError('noKey');

  const pause = pauseAt(credentials.state, services.clock.now());
  if (pause) throw new AiError(pause, credentials.state.resetsAt);
  return credentials;
}

/** Pasting the same key again is no change of key, so its reset time still holds. */
async function refuseSpentKey(services: Services, { key, address }: AiAccount): Promise<void> {
  const current = await loadCredentials(services);
  if (current?.account.key !== key || current.account.address !== address) return;
  const pause = pauseAt(current.state, services.clock.now());
  if (pause && current.state.resetsAt) throw new AiError(pause, current.state.resetsAt);
}

export async function saveAccount(
  services: Services,
  account: AiAccount,
  model: string,
): Promise<void> {
  await services.secrets.set('aiKey', JSON.stringify(account));
  const id = services.cipher.newId();
  await replaceAiState(services.db, { id, model, ...workingState(timestamp(services)) });
}

/** Checks the key with its provider. One that fails leaves the connected account as it was. */
export async function connect(services: Services, account: AiAccount): Promise<void> {
  if (!services.network.isOnline()) throw new AiError('offline');
  await refuseSpentKey(services, account);

  const [model] = chatModels(await services.ai.listModels(account));
  if (!model) throw new AiError('notAccepted');
  await saveAccount(services, account, model);
}

export async function disconnect({ db, secrets }: Services): Promise<void> {
  await secrets.remove('aiKey');
  await clearAiState(db);
}

export async function loadModels(services: Services): Promise<string[]> {
  const { account } = await usableCredentials(services);
  return chatModels(await services.ai.listModels(account));
}

/** Retry and Check again. They send nothing themselves: the next request is the check. */
export async function resume(services: Services): Promise<void> {
  const state = await readAiState(services.db);
  if (state && canBeResumed(state)) {
    await updateAiState(services.db, workingState(timestamp(services)));
  }
}

/** Another network may reach the provider. It can't refill a quota. */
export async function resumeOnNewNetwork(services: Services): Promise<void> {
  if ((await readAiState(services.db))?.status === 'unreachable') await resume(services);
}
