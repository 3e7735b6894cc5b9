import { sizeOfCopy } from '@/rules/cards/photoCopies';

it.each([
  [3024, 4032, '1536x2048', '768x1024'],
  [3024, 3024, '2048x2048', '887x887'],
  [20_000, 4, '2048x1', '1024x1'],
  [640, 480, '640x480', '640x480'],
])('stores a %i by %i photo at %s, and at %s for screens', (width, height, ...expected) => {
  const sizes = ['full', 'preview'].map((copy) => sizeOfCopy({ width, height }, copy));
  expect(sizes.map((size) => `${size.width}x${size.height}`)).toEqual(expected);
});
