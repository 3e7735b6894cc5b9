/** Decodes an image on the page. `shareOf` is how much of a box, in card pixels, is near a color. */
export function cardImage(locator) {
  return {
    size: () =>
      locator.evaluate(async (image) => {
        await image.decode();
        return [image.naturalWidth, image.naturalHeight];
      }),
    shareOf: (rgb, box) =>
      locator.evaluate(
        async (image, [wanted, area]) => {
          await image.decode();
          const context = new OffscreenCanvas(1080, 1350).getContext('2d');
          context.drawImage(image, 0, 0, 1080, 1350);
          const { data } = context.getImageData(...area);
          let near = 0;
          for (let at = 0; at < data.length; at += 4) {
            if (wanted.every((level, channel) => Math.abs(data[at + channel] - level) < 48))
              near += 1;
          }
          return near / (data.length / 4);
        },
        [rgb, box],
      ),
  };
}

export const attachment = (page) => page.getByRole('img', { name: 'Card attachment' });
