import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const DIRECTORY = 'test/e2e';

for (const fileName of readdirSync(DIRECTORY).filter((name) => name.endsWith('.test.js'))) {
  const source = readFileSync(`${DIRECTORY}/${fileName}`, 'utf8');

  test(`${fileName} runs under the guard against network requests`, () => {
    assert.match(source, /import \{[^}]*\btest\b[^}]*\} from '\.\.\/support\/browser\.js'/);
  });

  // The shared guard covers only the browser context of the `page` fixture.
  if (/browser\.new(Context|Page)\(/.test(source)) {
    test(`${fileName} also guards the browser context that it creates`, () => {
      assert.match(source, /route\.abort\(\)[^]*expect\(violations\)\.toEqual\(\[\]\)/);
    });
  }
}
