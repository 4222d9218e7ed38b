import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { createFakeCrypto } from '../../../dev/fakes/crypto.js';
import {
  decodeSecret,
  generateRecoveryCode,
  recoveryCodeSchema,
  splitIntoGroups,
} from '../../../lib/backup/recoveryCode.js';
import { RECOVERY_CODE } from '../../support/backups.js';

const GROUPS = splitIntoGroups(RECOVERY_CODE);

function listMessages(text) {
  return v.safeParse(recoveryCodeSchema, text).issues?.map(({ message }) => message);
}

test('a code holds 144 random bits', () => {
  const randomBytes = createFakeCrypto().createRandomBytes(144 / 8);

  const code = generateRecoveryCode({
    createRandomBytes: (length) => randomBytes.slice(0, length),
  });

  assert.deepEqual(decodeSecret(code), randomBytes);
});

test('a code has 32 characters and no I, L, O or U', () => {
  for (let index = 0; index < 100; index += 1) {
    assert.match(generateRecoveryCode(createFakeCrypto()), /^[0-9A-HJKMNP-TV-Z]{32}$/);
  }
});

const TYPED_TEXT_BY_DESCRIPTION = {
  'in lower case': RECOVERY_CODE.toLowerCase(),
  'with spaces and line breaks': ` ${GROUPS.join(' \n')}\u00A0`,
  'with hyphens': GROUPS.join('-'),
  'with en dashes': GROUPS.join('–'),
  'with O for 0': RECOVERY_CODE.replace('0', 'o'),
  'with I and l for 1': RECOVERY_CODE.replace('1', 'I').replace('1', 'l'),
  'with U for V': RECOVERY_CODE.replace('V', 'U'),
  'with a full-width digit': RECOVERY_CODE.replace('7', '７'),
};

for (const [description, text] of Object.entries(TYPED_TEXT_BY_DESCRIPTION)) {
  test(`a code typed ${description} is accepted`, () => {
    assert.equal(v.parse(recoveryCodeSchema, text), RECOVERY_CODE);
  });
}

test('a wrong character at any index is reported as a typing mistake', () => {
  for (let index = 0; index < RECOVERY_CODE.length; index += 1) {
    const text = [...RECOVERY_CODE].with(index, 'Z').join('');

    assert.deepEqual(listMessages(text), ['backup.code.mistyped']);
  }
});

test('a missing character is reported with the expected length', () => {
  assert.deepEqual(listMessages(RECOVERY_CODE.slice(1)), ['backup.code.invalidLength:32']);
});

test('a character outside the alphabet is reported', () => {
  assert.deepEqual(listMessages(`Ж${RECOVERY_CODE.slice(1)}`), ['backup.code.invalidCharacter']);
});
