import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDateParameter } from '../../../lib/dates/dateParameter.js';

for (const value of [undefined, 'soon', '2027-02-31', '0001-01-01', ['2027-03-04']]) {
  test(`the route parameter ${JSON.stringify(value)} is not a date`, () => {
    assert.equal(parseDateParameter(value), null);
  });
}
