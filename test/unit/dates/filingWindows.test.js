import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateFilingWindow } from '../../../lib/dates/filingWindows.js';

const THREE_YEAR_DATES = {
  residentSinceDate: '2024-05-01',
  marriageDate: '2020-06-01',
  spouseCitizenshipDate: '2010-01-01',
};

function getStartDate(ruleId, inputDates) {
  return calculateFilingWindow(ruleId, inputDates).startDate;
}

test('USCIS example: five years complete on June 10, 2010 open N-400 on March 12', () => {
  assert.equal(getStartDate('n400FiveYear', { residentSinceDate: '2005-06-10' }), '2010-03-12');
});

test('USCIS example: residence since July 4, 2006 opens N-400 on April 5, 2011', () => {
  const filingWindow = calculateFilingWindow('n400FiveYear', { residentSinceDate: '2006-07-04' });

  assert.deepEqual(filingWindow, { startDate: '2011-04-05', endDate: null });
});

test('USCIS example: a card that expires on June 30, 2023 opens I-751 on Saturday, April 1', () => {
  assert.equal(getStartDate('i751Joint', { expiryDate: '2023-06-30' }), '2023-04-01');
});

test('the I-751 window ends the day before the card expires', () => {
  const filingWindow = calculateFilingWindow('i751Joint', { expiryDate: '2028-05-01' });

  assert.deepEqual(filingWindow, { startDate: '2028-02-01', endDate: '2028-04-30' });
});

test('the anniversary of February 29 counts as March 1', () => {
  assert.equal(getStartDate('n400FiveYear', { residentSinceDate: '2024-02-29' }), '2028-12-01');
});

test('the three-year rule opens 90 days before three years of residence', () => {
  assert.equal(getStartDate('n400ThreeYear', THREE_YEAR_DATES), '2027-01-31');
});

test("the spouse's three years of citizenship get no early filing period", () => {
  const inputDates = { ...THREE_YEAR_DATES, spouseCitizenshipDate: '2024-09-15' };

  assert.equal(getStartDate('n400ThreeYear', inputDates), '2027-09-15');
});

test('the three years of marriage get no early filing period', () => {
  const inputDates = { ...THREE_YEAR_DATES, marriageDate: '2024-04-01' };

  assert.equal(getStartDate('n400ThreeYear', inputDates), '2027-04-01');
});

test('I-90 opens six months before the card expires', () => {
  assert.equal(getStartDate('i90Renewal', { expiryDate: '2027-09-15' }), '2027-03-15');
});

test('I-90 does not open early when the earlier month is short', () => {
  assert.equal(getStartDate('i90Renewal', { expiryDate: '2027-08-31' }), '2027-03-01');
});

test('I-765 renewal opens 180 days before the card expires', () => {
  assert.equal(getStartDate('i765Renewal', { expiryDate: '2027-09-30' }), '2027-04-03');
});

test('AR-11 ends 10 days after the move, even on a Sunday', () => {
  const filingWindow = calculateFilingWindow('ar11AddressChange', { moveDate: '2027-01-07' });

  assert.deepEqual(filingWindow, { startDate: null, endDate: '2027-01-17' });
});

test('an unknown rule is named in the error', () => {
  assert.throws(() => calculateFilingWindow('rfe', {}), /ruleId=rfe/);
});
