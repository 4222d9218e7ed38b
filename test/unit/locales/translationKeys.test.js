import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import escapeRegExp from 'lodash/escapeRegExp.js';
import uniq from 'lodash/uniq.js';
import english from '../../../locales/en.json' with { type: 'json' };

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'providers', 'lib'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const PLACEHOLDER_PATTERN = /\$\{[^}]+\}/;

// A string or template literal that starts with a top-level key and a period. In a validation
// message, a colon ends the key.
const KEY_LITERAL_PATTERN = new RegExp(
  String.raw`['"\`]((?:${Object.keys(english).join('|')})\.(?:[\w.]|${PLACEHOLDER_PATTERN.source})+)[:'"\`]`,
  'g',
);

function listKeys(translations) {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [name.replace(PLURAL_SUFFIX_PATTERN, '')]
      : listKeys(value).map((key) => `${name}.${key}`),
  );
}

function listKeyLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(KEY_LITERAL_PATTERN), (match) => match[1]));
}

/** A placeholder in a template literal matches one segment of a key. */
function createKeyPattern(literal) {
  return new RegExp(`^${literal.split(PLACEHOLDER_PATTERN).map(escapeRegExp).join('[^.]+')}$`);
}

const definedKeys = listKeys(english);
const usedKeyPatterns = uniq(SOURCE_DIRECTORIES.flatMap(listKeyLiterals)).map(createKeyPattern);

test('every translation key in the source is defined', () => {
  const missingPatterns = usedKeyPatterns.filter(
    (pattern) => !definedKeys.some((key) => pattern.test(key)),
  );

  assert.deepEqual(missingPatterns, []);
});

test('every defined translation key is used', () => {
  const unusedKeys = definedKeys.filter(
    (key) => !usedKeyPatterns.some((pattern) => pattern.test(key)),
  );

  assert.deepEqual(unusedKeys, []);
});

test('no interface string gives advice', () => {
  assert.doesNotMatch(JSON.stringify(english), /ready to file|\beligible|too late/i);
});
