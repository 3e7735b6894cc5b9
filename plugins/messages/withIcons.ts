import { generateImageAsync } from '@expo/image-utils';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { MessagesTarget } from '../withMessagesExtension';

const SLOTS = [
  { idiom: 'iphone', width: 29, height: 29, scales: [2, 3] },
  { idiom: 'iphone', width: 60, height: 45, scales: [2, 3] },
  { idiom: 'ipad', width: 29, height: 29, scales: [2] },
  { idiom: 'ipad', width: 67, height: 50, scales: [2] },
  { idiom: 'ipad', width: 74, height: 55, scales: [2] },
  { idiom: 'universal', platform: 'ios', width: 27, height: 20, scales: [2, 3] },
  { idiom: 'universal', platform: 'ios', width: 32, height: 24, scales: [2, 3] },
  { idiom: 'ios-marketing', platform: 'ios', width: 1024, height: 768, scales: [1] },
];

const ICONS = SLOTS.flatMap(({ width, height, scales, ...slot }) =>
  scales.map((scale) => ({
    pixels: { width: width * scale, height: height * scale },
    entry: {
      ...slot,
      size: `${width}x${height}`,
      scale: `${scale}x`,
      filename: `${slot.idiom}-${width}x${height}@${scale}x.png`,
    },
  })),
);

const writeContents = (folder: string, contents: object) =>
  fs.writeFile(
    path.join(folder, 'Contents.json'),
    JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2),
  );

/** Messages does not list an extension without this icon set, whose pictures must be opaque. */
const withIcons: ConfigPlugin<MessagesTarget> = (config, { name, icon }) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const catalog = path.join(platformProjectRoot, name, 'Assets.xcassets');
      const iconSet = path.join(catalog, 'iMessage App Icon.stickersiconset');
      await fs.mkdir(iconSet, { recursive: true });
      await writeContents(catalog, {});
      await writeContents(iconSet, { images: ICONS.map(({ entry }) => entry) });

      const src = path.resolve(projectRoot, icon);
      for (const { pixels, entry } of ICONS) {
        const { source } = await generateImageAsync(
          { projectRoot },
          { src, ...pixels, resizeMode: 'cover', removeTransparency: true },
        );
        await fs.writeFile(path.join(iconSet, entry.filename), source);
      }
      return mod;
    },
  ]);

export default withIcons;
