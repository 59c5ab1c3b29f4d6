import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { Scenario } from '../scenario';

type Role = Parameters<Page['getByRole']>[0];

/** The preview, in the hands of a user. Name controls with `t`, so a scene works in any language. */
export interface Phone {
  page: Page;
  t: TFunction;
  /** Taps the control whose label starts with `name`. Of several, the last is the one on top. */
  tap(name: string | RegExp, role?: Role): Promise<void>;
  openTab(tab: 'Labs' | 'Ask' | 'Today' | 'Journal' | 'Prepare'): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Waits for a text and scrolls to it. */
  see(text: string | RegExp): Promise<void>;
}

export interface Scene {
  name: string;
  scenario?: Partial<Scenario>;
  /** From the app's first screen to the one to picture. */
  steps?: (phone: Phone) => Promise<void>;
}

const onTop = (locator: Locator): Locator => locator.filter({ visible: true }).last();

function startingWith(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

export function createPhone(page: Page, t: TFunction): Phone {
  const tap: Phone['tap'] = (name, role = 'button') =>
    onTop(
      page.getByRole(role, { name: typeof name === 'string' ? startingWith(name) : name }),
    ).click();
  return {
    page,
    t,
    tap,
    openTab: (tab) => tap(t(`common.tabs.${tab}`), 'tab'),
    type: (label, text) =>
      onTop(page.getByRole('textbox', { name: label, exact: true })).fill(text),
    see: (text) =>
      onTop(page.getByText(text)).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      ),
  };
}
