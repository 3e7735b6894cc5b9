import path from 'node:path';

import { readText, ROOT, runExpo, scratchFolder } from './project';

const BUNDLING_MS = 600_000;

const output = scratchFolder();
const sourcesOf = (bundle) => JSON.parse(readText(output, `${bundle}.map`)).sources;
const expo = (...args) => runExpo(ROOT, 'cli', args);

describe('the app', () => {
  let exported;
  beforeAll(() => {
    // Bytecode would hide the text, and its compiler has no build for Linux on Arm.
    expo('export', '--no-bytecode', '--source-maps', '--dump-assetmap', '--output-dir', output);
    exported = JSON.parse(readText(output, 'metadata.json')).fileMetadata;
  }, BUNDLING_MS);

  describe.each(['ios', 'android'])('for %s', (platform) => {
    test('has the real services and no stand-in', () => {
      const sources = sourcesOf(exported[platform].bundle);
      expect(sources).toEqual(expect.arrayContaining(['/app/App.tsx', '/device/services.ts']));
      expect(sources.filter((file) => /^\/(dev|test|bench)\//.test(file))).toEqual([]);
    });

    test('has no sample contact', () => {
      expect(readText(output, exported[platform].bundle).includes('Jordan Lee')).toBe(false);
    });
  });

  test('ships the card fonts and one icon font, and no fallback font', () => {
    const assets = Object.values(JSON.parse(readText(output, 'assetmap.json')));
    const fonts = assets.filter(({ type }) => /ttf|otf|woff/.test(type)).map(({ name }) => name);
    expect(fonts.filter((name) => /noto/i.test(name))).toEqual([]);
    expect(fonts).toHaveLength(9);
  });
});

test(
  "the container's bundle has the signpost and none of the app",
  () => {
    const bundle = path.join(output, 'signpost.js');
    expo(
      'export:embed',
      ...['--entry-file', 'signpost.ts', '--platform', 'ios', '--dev', 'false'],
      ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    );
    const sources = sourcesOf('signpost.js').map((file) => file.replace(ROOT, ''));
    expect(sources).toContain('/app/Signpost.tsx');
    expect(sources.filter((file) => /^\/(dev|test|store|storage|canvas)\//.test(file))).toEqual([]);
  },
  BUNDLING_MS,
);
