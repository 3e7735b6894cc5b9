import { transformFileSync } from '@babel/core';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// The compiler skips what it cannot handle without a word, and that code then runs on every render.
test.each(['app', 'components', 'hooks', 'contexts'])(
  'React Compiler compiles all of %s/',
  (name) => {
    const folder = path.join(__dirname, '..', name);
    const outcomes = [];
    const logger = {
      logEvent: (file, { kind, detail }) => outcomes.push({ file, kind, reason: detail?.reason }),
    };
    for (const file of readdirSync(folder, { recursive: true }).filter((each) =>
      /\.tsx?$/.test(each),
    )) {
      transformFileSync(path.join(folder, file), {
        configFile: false,
        parserOpts: { plugins: ['typescript', ...(file.endsWith('x') ? ['jsx'] : [])] },
        plugins: [['react-compiler', { logger }]],
      });
    }
    expect(outcomes).not.toEqual([]);
    expect(outcomes.filter(({ kind }) => kind !== 'CompileSuccess')).toEqual([]);
  },
);
