import { test as base, expect } from '@playwright/test';

import { storedPages } from '../support/pages';

/** The app in the dev host, driven as a person would: by roles and names. */
export class Quipsake {
  constructor(page) {
    this.page = page;
    this.drawer = page.getByRole('main', { name: 'Quipsake' });
    this.rows = this.drawer.getByRole('article');
    this.dialog = this.drawer.getByRole('dialog');
    this.errors = [];
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
  }

  async open(switches = {}) {
    await this.page.goto(`/?${new URLSearchParams({ contacts: 'granted', ...switches })}`);
    await this.drawer.waitFor();
  }

  /** Before `open`: puts quotes in a hall's storage, oldest first. A reload does not do it again. */
  async store(quotes, hallId = 'brunch') {
    await this.page.addInitScript(
      (pages) => {
        if (sessionStorage.getItem(pages[0][0])) return;
        sessionStorage.setItem(pages[0][0], 'stored');
        for (const [key, value] of pages) localStorage.setItem(key, value);
      },
      storedPages(hallId, quotes),
    );
  }

  /** Changes one of the dev host's switches under the running app. */
  async flip(name, value) {
    await this.page.getByRole('button', { name: 'Switches' }).click();
    await this.page.locator(`select[name=${name}]`).selectOption(value);
    await this.page.keyboard.press('Escape');
  }

  button(name, within = this.drawer) {
    return within.getByRole('button', { name, exact: true });
  }

  field(name) {
    return this.drawer.getByRole('textbox', { name, exact: true });
  }

  /** Text that a person can see and reach, so not that of a screen or drawer state out of sight. */
  text(text) {
    return this.drawer.getByText(text).and(this.page.locator(':visible:not([inert] *)'));
  }

  row(text) {
    return this.rows.filter({ hasText: text });
  }

  copy(text) {
    return this.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  }

  /** Taps each in turn. */
  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async fillQuote(text, speaker) {
    await this.field('Quote').fill(text);
    await this.field('Speaker').fill(speaker);
  }

  /** From the Compact Hall or the Hall. Ends on the Hall. */
  async saveQuote(text, speaker) {
    await this.tap('Save quote');
    await this.fillQuote(text, speaker);
    await this.tap('Save');
    await expect(this.text('Just saved')).toBeVisible();
  }

  /** From the Hall to Quote Detail. */
  async openQuote(text) {
    await this.row(text).getByText(text).click();
    await expect(this.button('Copy citation')).toBeVisible();
  }

  async react(text, ...emoji) {
    for (const name of emoji) await this.row(text).getByRole('button', { name }).click();
  }

  /** The rows' text from top to bottom. The list reuses rows, so the page's order is not the screen's. */
  rowTexts() {
    return this.rows.evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText),
    );
  }
}

/** Every test also fails on an uncaught error or a console error. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const app = new Quipsake(page);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});

export { expect };
