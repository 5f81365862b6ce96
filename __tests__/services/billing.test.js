import billing from '../../src/services/billing';
import {resetDevice} from '../support/fakes/device';
import {fakeDatabase} from '../support/fakes/keyValueStores';

beforeEach(resetDevice);
afterEach(() => {
  global.__DEV__ = true;
});

test('a debug build starts unlocked', async () => {
  expect(await billing.isUnlocked()).toBe(true);
});

test.each(['buy', 'restore'])('%s lifts a local lock', async action => {
  fakeDatabase('entitlement-local').data.set('unlocked', 'false');
  const listener = jest.fn();
  const stop = billing.watch(listener);
  expect(await billing.isUnlocked()).toBe(false);

  expect(await billing[action]()).toBe('unlocked');
  expect(await billing.isUnlocked()).toBe(true);

  stop();
  await billing[action]();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a release build starts locked, whatever the local flag says', async () => {
  global.__DEV__ = false;
  jest.resetModules();
  require('../support/fakes/keyValueStores')
    .fakeDatabase('entitlement-local')
    .data.set('unlocked', 'true');

  const releaseBilling = require('../../src/services/billing').default;
  expect(await releaseBilling.isUnlocked()).toBe(false);
});
