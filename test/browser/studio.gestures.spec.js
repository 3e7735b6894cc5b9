import { watchRenders } from './renders';
import { expect, test } from './studio';

test('a drag, resize, turn or stroke renders nothing until release, and is one step', async ({
  app,
  studio,
  page,
}) => {
  await page.addInitScript(watchRenders);
  await studio.openBlank();
  await studio.pick(await studio.makeImage(['#0f0']));
  await app.tap('Shape', 'Rectangle');

  async function gesture(from, to, check) {
    const commits = () => studio.caughtUp().then(() => page.evaluate(() => window.commits));
    await page.mouse.move(from.x, from.y);
    // A button tapped just before renders as it is let go, and as it loses the focus.
    await page.evaluate(() => document.activeElement.blur());
    await page.waitForTimeout(400);
    const before = await commits();
    await studio.pull(from, to, async () => {
      await check?.();
      expect(await commits()).toBe(before);
    });
    expect(await commits()).toBeGreaterThan(before);
  }

  await gesture(...(await studio.onScreen([540, 675], [548, 1185])), async () =>
    expect(await studio.colorAt([400, 1300])).toBe('#ff0'),
  );
  const snapped = { x: 290, y: 1030, w: 500, h: 320 };
  await studio.expectLayer(-1).toMatchObject(snapped);

  await gesture(...(await studio.onScreen([290, 1030], [6, 750])));
  await studio.expectLayer(-1).toMatchObject({ x: 0, w: 790, h: expect.closeTo(600, -1) });

  const [top, right] = await studio.onScreen([395, 750], [900, 1060]);
  await gesture({ x: top.x, y: top.y - 28 }, right);
  await studio.expectLayer(-1).toMatchObject({ rotation: 90 });

  await app.tap('Erase');
  await gesture(...(await studio.onScreen([1000, 1000], [1000, 1300])), async () =>
    expect(await studio.colorAt([1000, 1200])).toBe('#f00'),
  );

  await app.tap('Undo', 'Undo', 'Undo');
  await studio.expectLayer(-1).toMatchObject({ ...snapped, rotation: 0 });
  await expect.poll(() => studio.colorAt([1000, 1200])).toBe('#0f0');
  await app.tap('Redo', 'Redo', 'Redo');
  await expect.poll(() => studio.colorAt([1000, 1200])).toBe('#f00');
  await expect(app.button('Redo')).toBeDisabled();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('two fingers pinch and turn a layer, and zoom the eraser', async ({ app, studio }) => {
    await studio.openBlank();
    await app.tap('Shape', 'Rectangle');
    await studio.pinch(
      [
        [440, 675],
        [640, 675],
      ],
      [
        [540, 525],
        [540, 825],
      ],
    );
    await studio.expectLayer(-1).toMatchObject({ rotation: 90, w: expect.closeTo(750, -1) });
    await app.tap('Undo');
    await studio.expectLayer(-1).toMatchObject({ rotation: 0, w: 500 });

    await studio.pick(await studio.makeImage(['#0f0']));
    await app.tap('Erase');
    await studio.pinch(
      [
        [490, 675],
        [590, 675],
      ],
      [
        [290, 675],
        [790, 675],
      ],
    );
    await expect.poll(() => studio.colorAt([100, 200])).toBe('#ff0');
    await app.tap('Undo');
    await expect.poll(() => studio.draft()).toHaveLength(4);
  });
});

test('a tap finds a thin turned line, and a locked layer stays put', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Shape', 'Line', 'Arrange');
  await studio.choose('Rotate');
  await studio.type({ Rotation: -45 });
  await app.tap('Done', 'Lock');
  await studio.tapCard([60, 60]);
  await expect(app.text('Background')).toBeVisible();
  await studio.tapCard([720, 800]);
  await expect(app.drawer.getByRole('heading', { name: 'Line' })).toBeVisible();
  await studio.drag([720, 800], [300, 300]);
  await app.tap('Undo');
  await studio.expectLayer(-1).toMatchObject({ x: 240, y: 950, rotation: -45, locked: false });
});

test('a slider shows on the canvas as it moves, and is one step', async ({ app, studio }) => {
  await studio.openBlank();
  await app.tap('Size 56', 'Increase font size');
  await studio.expectLayer(1).toMatchObject({ fontSize: 57, grow: false });

  await studio.tapCard([60, 1300]);
  await app.tap('Opacity');
  await studio.caughtUp();
  const { x, y, width } = await app.drawer.getByRole('slider', { name: 'Opacity' }).boundingBox();
  await studio.pull({ x: x + width - 12, y: y + 22 }, { x, y: y + 22 }, () =>
    expect.poll(() => studio.colorAt([60, 1300])).toBe('#fff'),
  );
  await app.tap('Undo');
  await expect.poll(() => studio.colorAt([60, 1300])).toBe('#f00');
  await expect(app.field('Opacity')).toHaveValue('100');
});

test('a gradient stop is dragged, and its color mixed on the pad', async ({ app, studio }) => {
  const slide = async (name, [fromX, fromY], [toX, toY]) => {
    await studio.caughtUp();
    const { x, y, width, height } = await app.drawer.getByRole('slider', { name }).boundingBox();
    const at = (across, down) => ({ x: x + across * width, y: y + down * height });
    await studio.pull(at(fromX, fromY), at(toX, toY));
  };
  await studio.openBlank();
  await studio.tapCard([60, 60]);
  await app.tap('Fill', 'Custom color', 'Add stop');
  await expect(app.button('Add stop')).toBeDisabled();
  await slide('Stop 2', [0.5, 0.5], [11, 0.5]);
  await slide('Hue', [0.5, 0.5], [0, 0.5]);
  await slide('Saturation', [0.5, 0.5], [1, 0]);
  await expect
    .poll(async () => (await studio.draft())[0].fill.stops[1])
    .toEqual({ offset: 1, color: '#FF0000' });
});
