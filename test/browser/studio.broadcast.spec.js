import { expect, test } from './studio';
import { broadcast } from '../../constants/templates/broadcast';

async function setFill(app, studio, { type, color, stops, angle }) {
  await app.tap('Fill', 'Custom color');
  if (type === 'solid') return studio.type({ 'Hex color': color });
  await studio.choose('Gradient');
  for (const [index, stop] of stops.entries()) {
    await app.drawer.getByRole('slider', { name: `Stop ${index + 1}` }).click();
    await studio.type({ 'Hex color': stop.color });
  }
  await app.tap(/^Angle/);
  await studio.type({ 'Gradient angle': angle });
}

async function addShape(app, studio, { shapeType, fill, cornerRadius }) {
  await app.tap('Shape', shapeType === 'rect' ? 'Rectangle' : 'Ellipse');
  await setFill(app, studio, fill);
  if (cornerRadius === 0) return;
  await app.tap('Corners');
  await studio.type({ 'Corner radius': cornerRadius });
}

async function addText(app, studio, layer) {
  const tiles = { quoteText: 'Quote', speaker: 'Speaker', date: 'Date', static: 'Custom' };
  await app.tap('Text', tiles[layer.binding]);
  if (layer.staticText) await studio.type({ 'Custom text': layer.staticText });
  await app.tap(/^Font/);
  await studio.choose(new RegExp(layer.fontId, 'i'));
  await app.tap(/^Size/);
  await studio.type({ 'Font size': layer.fontSize });
  if (layer.grow) await app.tap('Grow to fill');
  await app.tap('Color', 'Custom color');
  await studio.type({ 'Hex color': layer.color });
  await app.tap(/^Alignment/);
  await studio.choose(new RegExp(layer.align, 'i'));
  await app.tap(/^Maximum/);
  await studio.type({ 'Maximum lines': layer.maxLines });
  await app.tap('Style');
  await studio.type({ 'Letter spacing': layer.letterSpacing });
  if (layer.capitals) await app.tap('Capitals');
}

/** Leaves out ids, and the colors that a fill keeps for its other type. */
function looksOf({ id, fill, ...layer }) {
  return { ...layer, fill: fill?.type === 'gradient' ? [fill.angle, fill.stops] : fill?.color };
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`Broadcast can be rebuilt from a blank template at ${viewport.width} pt`, async ({
    app,
    studio,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await studio.openBlank();
    const [ground, ...rest] = broadcast.layers;

    await app.tap('Delete');
    await studio.tapCard([540, 1050]);
    await app.tap('Delete');
    await studio.tapCard([540, 100]);
    await setFill(app, studio, ground.fill);
    await app.tap('Done');
    for (const layer of rest) {
      await (layer.kind === 'shape' ? addShape : addText)(app, studio, layer);
      await app.tap('Arrange');
      await studio.choose('Resize');
      await studio.type({ Width: layer.w, Height: layer.h });
      await studio.choose('Move');
      await studio.type({ 'From left': layer.x, 'From top': layer.y });
      await app.tap('Done');
    }
    await studio.save('Rebuilt');

    await expect(app.button('Rebuilt')).toBeInViewport();
    const [rebuilt] = await studio.templates();
    expect(rebuilt.layers.map(looksOf)).toEqual(broadcast.layers.map(looksOf));
  });
}
