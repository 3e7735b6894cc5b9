const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
  NAMES.map((name) => path.join(folder, name)),
);
const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');

module.exports = { launchOptions: { executablePath } };
