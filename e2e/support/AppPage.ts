import type {Locator, Page} from '@playwright/test';

import {USER_KEY_PREFIX} from '../../dev/preview/storageKeys';
import type {Language} from '../../src/api/types';
import {storeUserData, type UserData} from '../../test/factories/userData';
import {InMemoryStorage} from '../../test/fakes/InMemoryStorage';

type Name = string | RegExp;

interface OpenOptions extends UserData {
  /** Further entries, such as a token; see `dev/preview/storageKeys.ts`. */
  localStorageEntries?: Record<string, string>;
  /** The browser's clock. It is fixed so that the starter catalogue's windows keep their status. */
  now?: string;
}

/** Drives the preview as a user does: by role and visible name. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly language: Language = 'en',
  ) {}

  async openApp({
    localStorageEntries,
    now = '2027-01-08T10:00:00+02:00',
    profile,
    ...userData
  }: OpenOptions = {}): Promise<void> {
    const storage = new InMemoryStorage();
    await storeUserData(storage, {
      ...userData,
      profile: profile === null ? null : {language: this.language, ...profile},
    });
    const entries = {
      ...Object.fromEntries(
        [...storage.values].map(([key, value]) => [USER_KEY_PREFIX + key, value]),
      ),
      ...localStorageEntries,
    };
    await this.page.addInitScript(initialEntries => {
      // The script also runs in frames, and on a reload, which must keep what the app has stored.
      if (window === window.top && localStorage.length === 0) {
        Object.assign(localStorage, initialEntries);
      }
    }, entries);
    await this.page.clock.setSystemTime(now);
    await this.page.goto('/');
  }

  findByRole(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, {name, exact: true}).first();
  }

  findText(text: Name): Locator {
    // Inactive tabs stay in the document behind the active one.
    const activeElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, {exact: true})
      .and(activeElements)
      .filter({visible: true})
      .first();
  }

  pressButton(name: Name): Promise<void> {
    return this.findByRole('button', name).click();
  }

  /** Presses the first card or row whose name includes `text`. */
  pressCard(text: string): Promise<void> {
    return this.page.getByRole('button').filter({hasText: text}).first().click();
  }

  selectOption(name: Name): Promise<void> {
    return this.findByRole('radio', name).click();
  }

  openTab(name: Name): Promise<void> {
    return this.findByRole('tab', name).click();
  }

  enterText(label: Name, text: string): Promise<void> {
    return this.findByRole('textbox', label).or(this.findByRole('searchbox', label)).fill(text);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
    // A machine without a network is always offline to Chromium, which then sends no event.
    await this.page.evaluate(
      type => dispatchEvent(new Event(type)),
      isOnline ? 'online' : 'offline',
    );
  }
}
