/** `inactive` is iOS's state in the app switcher and under system prompts. */
export type Presence = 'active' | 'inactive' | 'background';

/** What the phone knows about itself, and the small things that it does for an app. */
export interface Device {
  /** The user's languages as BCP 47 tags, favourite first. */
  languageTags: string[];
  /** An ISO 3166 code such as `GB`. */
  region: string | null;
  appVersion: string;
  onPresenceChange(listener: (presence: Presence) => void): () => void;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  openInBrowser(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
