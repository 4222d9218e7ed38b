// Runs after `npm run export`, on its output.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist/production';
const MAX_BYTECODE_BYTES = 7_000_000;

function readJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;

  test(`the ${platform} bundle holds the device adapters and no development code`, () => {
    const { sources } = readJson(`${bundlePath}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));

    assert.ok(projectSources.some((source) => source.endsWith('services/createDeviceServices.js')));
    assert.deepEqual(
      projectSources.filter((source) => /^\/?(dev|test|benchmark)\//.test(source)),
      [],
    );
  });

  test(`the ${platform} bytecode is under 7 MB`, () => {
    const byteCount = readFileSync(`${OUTPUT_DIRECTORY}/${bundlePath}`).length;

    assert.ok(byteCount < MAX_BYTECODE_BYTES, `byteCount=${byteCount}`);
  });
}
