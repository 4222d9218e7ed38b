import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const DIRECTORY = 'test/e2e';

for (const fileName of readdirSync(DIRECTORY).filter((name) => name.endsWith('.test.js'))) {
  test(`${fileName} runs under the guard against network requests`, () => {
    const source = readFileSync(`${DIRECTORY}/${fileName}`, 'utf8');

    assert.match(source, /import \{[^}]*\btest\b[^}]*\} from '\.\.\/support\/browser\.js'/);
    assert.doesNotMatch(source, /browser\.new(Context|Page)\(/);
  });
}
