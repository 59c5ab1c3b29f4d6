/** Everything that Nadilo keeps in the keychain. */
export const SECRET_NAMES = ['databaseKey', 'aiKey', 'recoveryCode'] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  /** Null only when there is no such item. Any other trouble, such as a locked phone, throws. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
