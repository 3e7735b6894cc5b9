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

  /** Before `open`: puts `[key, value]` pairs in storage. A reload does not do it again. */
  async storeRecords(records) {
    await this.page.addInitScript((pairs) => {
      if (sessionStorage.getItem(pairs[0][0])) return;
      sessionStorage.setItem(pairs[0][0], 'stored');
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, records);
  }

  /** The same for a hall's quotes, oldest first. */
  store(quotes, hallId = 'brunch') {
    return this.storeRecords(storedPages(hallId, quotes));
  }

  /** Changes one of the dev host's switches under the running app, which keeps the focus. */
  async flip(name, value) {
    await this.page.locator(`select[name=${name}]`).selectOption(value, { force: true });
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

  async chooseBackup(buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose a file');
    await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  }

  /** Holds back every read of the chosen file from the `nth` on, until `resumeReading`. */
  async stallReading(nth) {
    await this.page.evaluate((readsLeft) => {
      const gate = new Promise((resolve) => (window.resumeReading = resolve));
      const { arrayBuffer } = Blob.prototype;
      Blob.prototype.arrayBuffer = async function () {
        if (--readsLeft <= 0) await gate;
        return arrayBuffer.call(this);
      };
    }, nth);
  }

  resumeReading() {
    return this.page.evaluate(() => window.resumeReading());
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
