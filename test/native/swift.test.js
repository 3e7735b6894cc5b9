import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';
import fs from 'node:fs';
import path from 'node:path';

import { readText, ROOT } from './project';
import { fakeMessages } from '../doubles/messages.module';

registerDynamicLanguage({ swift });

const MODULE = path.join(ROOT, 'modules/messages-host');
const SWIFT_FILES = fs
  .readdirSync(MODULE, { recursive: true })
  .filter((file) => file.endsWith('.swift'));

const allSwift = SWIFT_FILES.map((file) => readText(MODULE, file)).join('\n');
const inSwift = (pattern) => [...allSwift.matchAll(pattern)].map(([, name]) => name).sort();

const declarations = parse(Lang.TypeScript, readText(MODULE, 'index.ts')).root();
const membersOf = (name) =>
  declarations.findAll({
    rule: {
      any: [{ kind: 'method_signature' }, { kind: 'property_signature' }],
      inside: { stopBy: 'end', has: { field: 'name', regex: `^${name}$` } },
    },
  });
const nameOf = (member) => member.field('name').text();
const namesIn = (type) => membersOf(type).map(nameOf).sort();

// The parser recovers from a mistake with an ERROR node, or by making up an empty token.
const mistakesIn = (node) =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}: ${node.text()}`]
    : node.children().flatMap(mistakesIn);
const syntaxErrors = (source) => mistakesIn(parse('swift', source).root());

test.each(SWIFT_FILES)('%s parses', (file) => {
  expect(syntaxErrors(readText(MODULE, file))).toEqual([]);
});

test.each(['class A { func b() {}', 'let a = b(1'])('the parser rejects `%s`', (source) => {
  expect(syntaxErrors(source)).not.toEqual([]);
});

describe('Swift, TypeScript and the test double agree on', () => {
  const { messages, drawer } = fakeMessages();

  test("the module's names", () => {
    const [name] = inSwift(/\bName\("(\w+)"\)/g);
    expect(declarations.text()).toContain(`NativeModule<MessagesHostModule>('${name}')`);
    const { apple } = JSON.parse(readText(MODULE, 'expo-module.config.json'));
    expect(inSwift(/class (\w+): Module\b/g)).toEqual(apple.modules);
  });

  test('the functions, how many arguments each takes, and which return a promise', () => {
    const defined = [...allSwift.matchAll(/(Async)?Function\("(\w+)"\) \{ \((.*?)\)/g)].map(
      ([, async, name, parameters]) => [
        name,
        parameters.match(/: (?!Promise)/g)?.length ?? 0,
        Boolean(async),
      ],
    );
    const declared = membersOf('MessagesHostModule').map((method) => [
      nameOf(method),
      method.findAll({ rule: { kind: 'required_parameter' } }).length,
      method.field('return_type').text().includes('Promise'),
    ]);
    expect(defined.sort()).toEqual(declared.sort());
    expect(Object.keys(messages).sort()).toEqual(['addListener', ...namesIn('MessagesHostModule')]);
  });

  test('the events, as registered and as sent', () => {
    const events = namesIn('MessagesHostEvents');
    expect(JSON.parse(`[${inSwift(/\bEvents\((.+)\)/g)}]`).sort()).toEqual(events);
    expect(inSwift(/\bsend\("(\w+)"\)/g)).toEqual(events);
    expect(drawer.events.sort()).toEqual(events);
  });

  test("the state's fields", () => {
    expect(inSwift(/^ +"(\w+)": /gm)).toEqual(namesIn('DrawerState'));
    expect(Object.keys(drawer.state).sort()).toEqual(namesIn('DrawerState'));
  });
});
