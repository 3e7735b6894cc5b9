import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');

/** An empty folder that is removed after the test file. */
export function scratchFolder() {
  const folder = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'quipsake-')));
  afterAll(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs one of Expo's programs offline. A failure throws with the program's error output. */
export const runExpo = (cwd, program, args, env) =>
  execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin', program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    // Nothing of Jest's environment: Babel presets change their output for it.
    env: {
      PATH: process.env.PATH,
      HOME: os.homedir(),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
