import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveCase } from '../../../lib/cases/caseOperations.js';
import { maskText } from '../../../lib/identifiers/masking.js';
import { createMaskOptionsSelector, getMaskOptions } from '../../../lib/identifiers/maskOptions.js';
import { buildCase, buildProfile } from '../../support/records.js';
import { seedRepository } from '../../support/repository.js';

async function maskWithRecords(text, records) {
  const { repository } = await seedRepository(records);
  return maskText(text, getMaskOptions(repository.store.getState()));
}

test('a reference number is masked in text with other separators and letter case', async () => {
  const cases = [buildCase({ referenceNumber: '2027AF12345' })];

  assert.equal(await maskWithRecords('Lottery 2027-af-12345', { cases }), 'Lottery *******2345');
});

test('a reference number with fewer than five digits is not masked in text', async () => {
  const cases = [buildCase({ referenceNumber: '2027' })];

  assert.equal(await maskWithRecords('Mar 4, 2027', { cases }), 'Mar 4, 2027');
});

test('a stored eight-digit A-number is masked without a label', async () => {
  const profiles = [buildProfile({ aNumber: '12345678' })];

  assert.equal(await maskWithRecords('Card 1234 5678', { profiles }), 'Card *****678');
});

test('a stored A-number is masked when it is written like an amount', async () => {
  const profiles = [buildProfile({ aNumber: '123456789' })];

  assert.equal(await maskWithRecords('Card 123,456,789', { profiles }), 'Card ******789');
});

test('a stored receipt number is masked when it resembles a phone number', async () => {
  const cases = [buildCase({ receiptNumber: 'XYZ2025550123' })];

  assert.equal(await maskWithRecords('xyz 202-555-0123', { cases }), 'XYZ******0123');
});

test('the selected options keep their identity when a case is renamed', async () => {
  const { repository } = await seedRepository({
    cases: [buildCase({ referenceNumber: '123456' })],
  });
  const selectOptions = createMaskOptionsSelector();
  const options = selectOptions(repository.store.getState());

  await repository.commit(saveCase, { id: 'case-1', values: { title: 'Renamed' } });

  assert.equal(selectOptions(repository.store.getState()), options);
});

test('the selected options include a newly saved reference number', async () => {
  const { repository } = await seedRepository({ cases: [buildCase()] });
  const selectOptions = createMaskOptionsSelector();
  selectOptions(repository.store.getState());

  await repository.commit(saveCase, { id: 'case-1', values: { referenceNumber: '123456' } });

  assert.equal(maskText('123456', selectOptions(repository.store.getState())), '**3456');
});
