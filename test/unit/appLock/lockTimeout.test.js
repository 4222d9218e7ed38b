import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasLockTimedOut } from '../../../lib/appLock/lockTimeout.js';

const START = { wallMs: 0, monotonicMs: 0 };

test('the lock does not time out before 2 minutes', () => {
  assert.equal(hasLockTimedOut(START, { wallMs: 119_999, monotonicMs: 119_999 }), false);
});

test('the lock times out at 2 minutes', () => {
  assert.equal(hasLockTimedOut(START, { wallMs: 120_000, monotonicMs: 120_000 }), true);
});

test('the lock times out when the monotonic clock paused during sleep', () => {
  assert.equal(hasLockTimedOut(START, { wallMs: 180_000, monotonicMs: 5000 }), true);
});

test('the lock times out when the wall clock was set back', () => {
  assert.equal(hasLockTimedOut(START, { wallMs: 1000, monotonicMs: 30_000 }), true);
});

test('a clock correction of one second does not time out the lock', () => {
  assert.equal(hasLockTimedOut(START, { wallMs: 29_000, monotonicMs: 30_000 }), false);
});
