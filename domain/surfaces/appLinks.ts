/** Any app or web page can open these, so they only ever show a screen and carry no data. */
export const APP_LINKS = {
  today: 'nadilo://today',
  visitPrep: 'nadilo://visit-prep',
  privacy: 'nadilo://privacy',
};

export type Destination = keyof typeof APP_LINKS;

/** Assistants and launchers add a query of their own. */
const TRAILING_EXTRAS = /\/?([?#].*)?$/s;

export function destinationOf(url: string): Destination | null {
  const link = url.toLowerCase().replace(':///', '://').replace(TRAILING_EXTRAS, '');
  const destinations = Object.keys(APP_LINKS) as Destination[];
  return destinations.find((destination) => APP_LINKS[destination] === link) ?? null;
}
