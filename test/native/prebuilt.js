import fs from 'node:fs';
import path from 'node:path';

import { ROOT, runExpo, scratchFolder } from './project';

const INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];

export const TEAM_ID = 'ABCDE12345';

export const prebuild = (folder, platform, ...options) =>
  runExpo(folder, 'cli', ['prebuild', '--no-install', '--platform', platform, ...options], {
    APPLE_TEAM_ID: TEAM_ID,
  });

/** A scratch copy of the project, with one platform's native folder generated in it. */
export function prebuiltProject(platform) {
  const folder = scratchFolder();
  beforeAll(() => {
    for (const input of INPUTS) {
      fs.cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
    prebuild(folder, platform);
  });
  return folder;
}
