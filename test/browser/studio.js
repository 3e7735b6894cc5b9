import { test as base, expect } from './quipsake';

/** Screen points around the card. */
const MARGIN = 16;

/** The Studio, driven by pointer and by names. Places on the card are `[x, y]` in card pixels. */
export class Studio {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.canvas = app.drawer.getByRole('img', { name: 'Card canvas' });
  }

  /** From the Compact Hall of a chat with no quotes. */
  async openManager() {
    await this.app.tap('Save quote', 'Cancel', 'Menu', 'Templates');
  }

  async openBlank(switches) {
    await this.app.open(switches);
    await this.app.saveQuote('We ride at dawn', 'Sam');
    await this.app.tap('Make card', 'New template');
    await this.canvas.waitFor();
  }

  option(name) {
    return this.app.drawer.getByRole('radio', { name, exact: true });
  }

  async choose(...names) {
    for (const name of names) await this.option(name).click();
  }

  async type(values) {
    for (const [name, value] of Object.entries(values)) {
      await this.app.field(name).fill(String(value));
      await this.page.keyboard.press('Enter');
    }
  }

  async save(name, action = 'Save') {
    await this.app.tap('Save');
    if (name) await this.app.field('Template name').fill(name);
    await this.app.button(action, this.app.dialog).click();
  }

  /** Waits until the canvas has caught up with the dock and the layers. */
  caughtUp() {
    return this.page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame += 1) {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      }
    });
  }

  async onScreen(...places) {
    await this.caughtUp();
    const { x, y, width, height } = await this.canvas.boundingBox();
    const scale = Math.min((width - 2 * MARGIN) / 1080, (height - 2 * MARGIN) / 1350);
    return places.map(([across, down]) => ({
      x: x + width / 2 + (across - 540) * scale,
      y: y + height / 2 + (down - 675) * scale,
    }));
  }

  async tapCard(place) {
    const [{ x, y }] = await this.onScreen(place);
    await this.page.mouse.click(x, y);
  }

  /** Between two points of the screen. */
  async pull(from, to, beforeRelease) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 6 });
    await beforeRelease?.();
    await this.page.mouse.up();
  }

  async drag(from, to, beforeRelease) {
    await this.pull(...(await this.onScreen(from, to)), beforeRelease);
  }

  /** Two fingers, from one pair of places to another. */
  async pinch(from, to) {
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, points) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
    const [start, end] = [await this.onScreen(...from), await this.onScreen(...to)];
    await touch('touchStart', start.slice(0, 1));
    await touch('touchStart', start);
    await touch('touchMove', end);
    await this.caughtUp();
    await touch('touchEnd', []);
  }

  /** The color that the canvas shows at a place, each channel rounded to off or on. */
  async colorAt(place) {
    const [point] = await this.onScreen(place);
    const shot = await this.page.screenshot({ clip: { ...point, width: 2, height: 2 } });
    return (await this.quarters(shot)).colors[0];
  }

  /** An image whose quarters have these colors, in reading order. */
  async makeImage(colors, { width = 400, height = 500, type = 'image/jpeg' } = {}) {
    const bytes = await this.page.evaluate(
      async ([fills, w, h, format]) => {
        const canvas = new OffscreenCanvas(w, h);
        const context = canvas.getContext('2d');
        for (let quarter = 0; quarter < 4; quarter += 1) {
          context.fillStyle = fills[quarter % fills.length];
          context.fillRect(
            ((quarter % 2) * w) / 2,
            (Math.floor(quarter / 2) * h) / 2,
            w / 2,
            h / 2,
          );
        }
        return (await canvas.convertToBlob({ type: format })).bytes();
      },
      [colors, width, height, type],
    );
    return Buffer.from(bytes);
  }

  /** An image's size, and the color of each quarter as `#f00` or `transparent`. */
  quarters(file) {
    return this.page.evaluate(async (bytes) => {
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(2, 2).getContext('2d');
      context.drawImage(image, 0, 0, 2, 2);
      const { data } = context.getImageData(0, 0, 2, 2);
      const digit = (at) => (data[at] > 127 ? 'f' : '0');
      const colors = [0, 4, 8, 12].map((at) =>
        data[at + 3] > 127 ? `#${digit(at)}${digit(at + 1)}${digit(at + 2)}` : 'transparent',
      );
      return { size: [image.width, image.height], colors };
    }, new Uint8Array(file));
  }

  /** Answers the photo picker with a file, or cancels it when given none. */
  async pick(buffer, { mimeType = 'image/jpeg', button = 'Photo' } = {}) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.app.tap(button);
    await expect(this.app.button('Photo')).toHaveAttribute('aria-busy', 'true');
    await (await chooser).setFiles(buffer ? { name: 'picked', mimeType, buffer } : []);
    await expect(this.app.button('Photo')).not.toHaveAttribute('aria-busy', 'true');
  }

  records(prefix) {
    return this.page.evaluate(
      (start) =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith(start))
          .map(([, stored]) => JSON.parse(stored)),
      prefix,
    );
  }

  templates() {
    return this.records('template/');
  }

  /** The layers of the stored draft. */
  async draft() {
    return (await this.records('studio-draft'))[0]?.value?.layers ?? [];
  }

  expectLayer(index) {
    return expect.poll(async () => (await this.draft()).at(index) ?? {});
  }

  /** The stored photos and masks, by path. */
  files() {
    return this.page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const documents = await done(indexedDB.open('quipsake-documents'));
      const store = documents.transaction('files').objectStore('files');
      const [paths, files] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
      return Object.fromEntries(paths.map((path, index) => [path, files[index]]));
    });
  }
}

export const test = base.extend({
  // The card would otherwise still be gliding when the pointer lands on it.
  contextOptions: { reducedMotion: 'reduce' },
  studio: ({ app }, provide) => provide(new Studio(app)),
});

export { expect };
