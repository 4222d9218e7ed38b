import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDocumentName, toPdfFileName } from '../../../lib/documents/fileNames.js';

const FILE_NAME_BY_DOCUMENT_NAME = {
  'Cita de José Nguyễn': 'Cita de José Nguyễn.pdf',
  王伟的护照: '王伟的护照.pdf',
  'I-485/I-765 receipt': 'I-485-I-765 receipt.pdf',
  'Passport [old]': 'Passport (old).pdf',
  '../../notice': 'notice.pdf',
  '...': 'Document.pdf',
};

for (const [documentName, fileName] of Object.entries(FILE_NAME_BY_DOCUMENT_NAME)) {
  test(`"${documentName}" is shared as "${fileName}"`, () => {
    assert.equal(toPdfFileName(documentName), fileName);
  });
}

test('a long CJK name keeps its extension within 255 bytes', () => {
  const fileName = toPdfFileName('𠮷'.repeat(100));

  assert.match(fileName, /^𠮷+\.pdf$/u);
  assert.ok(Buffer.byteLength(fileName) <= 255);
});

test('a picked file name loses its extension and underscores', () => {
  assert.equal(toDocumentName('I-797_receipt.PDF'), 'I-797 receipt');
});

test('a picked file name without an extension keeps the text after its last dot', () => {
  assert.equal(toDocumentName('Notice 03.04.2027'), 'Notice 03.04.2027');
});
