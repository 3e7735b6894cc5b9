import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

import { readText, ROOT } from './project';

// Skia's types describe its browser build too, so they promise methods that a phone does not have.
const CPP = path.join(ROOT, 'node_modules/@shopify/react-native-skia/cpp');
const HEADERS = {
  Skia: 'api/JsiSkApi.h',
  ISkiaViewApi: 'rnskia/RNSkJsiViewApi.h',
};
const EXPORT = /(?:JSI_EXPORT_(?:FUNC|PROP_GET)\(\s*\w+,|install\w+\()\s*"?(\w+)/g;

function exportsOf(typeName) {
  const header = path.join(CPP, HEADERS[typeName] ?? `api/JsiSk${typeName.replace(/^Sk/, '')}.h`);
  if (!fs.existsSync(header)) return [];
  return [...readText(header).matchAll(EXPORT)].map(([, name]) => name);
}

const isSkias = ({ symbol }) =>
  symbol?.declarations?.some((node) => node.getSourceFile().fileName.includes('react-native-skia'));

/** Each `Type.method` of Skia's that the drawing code calls. */
function skiaCalls() {
  const { config } = ts.readConfigFile(path.join(ROOT, 'tsconfig.json'), ts.sys.readFile);
  const include = ['canvas', 'hooks/studio/useStage*', 'types/*.d.ts'];
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include },
    ts.sys,
    ROOT,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const calls = new Set();

  function visit(node) {
    if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression)) {
      const { expression, name } = node.expression;
      const receiver = checker.getTypeAtLocation(expression);
      for (const { aliasSymbol, symbol } of (receiver.types ?? [receiver]).filter(isSkias)) {
        calls.add(`${(aliasSymbol ?? symbol).name}.${name.text}`);
      }
    }
    ts.forEachChild(node, visit);
  }
  fileNames.forEach((file) => visit(program.getSourceFile(file)));
  return [...calls];
}

function isMissing(call) {
  const [typeName, method] = call.split('.');
  return !exportsOf(typeName).includes(method);
}

test("the drawing code calls only what Skia's C++ exports", () => {
  const calls = skiaCalls();
  expect(calls).toEqual(
    expect.arrayContaining(['Skia.Paint', 'SurfaceFactory.Make', 'SkParagraph.dispose']),
  );
  expect(calls.filter(isMissing)).toEqual([]);
});

test.each(['SkMaskFilter.dispose', 'SkParagraphBuilder.dispose'])(
  '%s is missing, which is why canvas/ makes these once',
  (call) => expect(isMissing(call)).toBe(true),
);
