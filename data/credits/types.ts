export interface Credit {
  name: string;
  licence: string;
  /** Its notice, in the language in which it was given. */
  text: string;
}
