/** @jest-environment ./__tests__/storage/helpers/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  bakeryWith,
  recordsIn,
  recordsOf,
  sampleBackup,
} from './helpers/records';

test.each([
  ['America/Denver', '2026-07-19T20:00:00Z', '2026-07-19T14:00:00'],
  ['Pacific/Auckland', '2026-07-19T20:00:00.000Z', '2026-07-20T08:00:00'],
  ['Europe/Berlin', '2026-07-19T20:00+05:30', '2026-07-19T16:30:00'],
])('in %s, a dueAt of %s is converted once', async (zone, dueAt, local) => {
  setTimeZone(zone);
  const file = sampleBackup();
  file.orders[0].dueAt = dueAt;
  const bakery = await bakeryWith(file);
  expect(bakery.record('orders', 'wedding').dueAt).toBe(local);

  setTimeZone('Asia/Tokyo');
  await bakery.restore(await bakery.exportText());
  expect(bakery.record('orders', 'wedding').dueAt).toBe(local);
});

// The second order is due in an hour that Denver skips, and Apia skipped this day.
test.each(['America/Denver', 'Pacific/Auckland', 'Pacific/Apia'])(
  'dates read the same in %s',
  async zone => {
    const file = sampleBackup();
    file.payments[0].date = '2011-12-30';
    setTimeZone('UTC');
    const bakery = await bakeryWith(file);

    setTimeZone(zone);
    const expected = recordsIn(JSON.stringify(file));
    expect(await recordsOf(await bakery.restart())).toEqual(expected);
    expect(await recordsOf(await bakeryWith(file))).toEqual(expected);
  },
);
