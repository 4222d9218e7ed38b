import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { createFakeCrypto } from '../../../dev/fakes/crypto.js';
import {
  decodeSecret,
  generateRecoveryCode,
  recoveryCodeSchema,
  splitIntoLines,
} from '../../../lib/backup/recoveryCode.js';
import { OTHER_RECOVERY_CODE, RECOVERY_CODE } from '../../support/backups.js';

const LINES = splitIntoLines(RECOVERY_CODE);

function listMessages(text) {
  return v.safeParse(recoveryCodeSchema, text).issues?.map(({ message }) => message);
}

test('a code encodes 18 random bytes', ({ mock }) => {
  const createRandomBytes = mock.fn(createFakeCrypto().createRandomBytes);

  const secret = decodeSecret(generateRecoveryCode({ createRandomBytes }));

  assert.equal(secret.length, 18);
  assert.deepEqual(secret, createRandomBytes.mock.calls.at(-1).result);
});

test('a code has 32 characters and no homoglyph', () => {
  for (let index = 0; index < 20; index += 1) {
    assert.match(generateRecoveryCode(createFakeCrypto()), /^[0-9ACEFHJKMNPQRTVWXY]{32}$/);
  }
});

const TYPED_TEXT_BY_DESCRIPTION = {
  'in lower case': RECOVERY_CODE.toLowerCase(),
  'with spaces and line breaks': ` ${LINES.join(' \n')}\u00A0`,
  'with hyphens': LINES.join('-'),
  'with en dashes': LINES.join('–'),
  'with a full-width digit': RECOVERY_CODE.replace('7', '７'),
};

for (const [description, text] of Object.entries(TYPED_TEXT_BY_DESCRIPTION)) {
  test(`a code typed ${description} is accepted`, () => {
    assert.equal(v.parse(recoveryCodeSchema, text), RECOVERY_CODE);
  });
}

for (const [homoglyph, character] of ['O0', 'D0', 'I1', 'l1', 'Z2', 'S5', 'G6', 'B8', 'UV']) {
  test(`a typed ${homoglyph} is read as ${character}`, () => {
    const text = OTHER_RECOVERY_CODE.replace(character, homoglyph);

    assert.notEqual(text, OTHER_RECOVERY_CODE);
    assert.equal(v.parse(recoveryCodeSchema, text), OTHER_RECOVERY_CODE);
  });
}

test('a wrong character at any index is reported as a typing mistake', () => {
  for (let index = 0; index < RECOVERY_CODE.length; index += 1) {
    const text = [...RECOVERY_CODE].with(index, 'Y').join('');

    assert.deepEqual(listMessages(text), ['backup.code.mistyped']);
  }
});

test('a missing character is reported with the expected length', () => {
  assert.deepEqual(listMessages(RECOVERY_CODE.slice(1)), ['backup.code.invalidLength:32']);
});

test('a character outside the alphabet is reported', () => {
  assert.deepEqual(listMessages(`Ж${RECOVERY_CODE.slice(1)}`), ['backup.code.invalidCharacter']);
});
