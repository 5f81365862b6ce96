import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {openBakery} from '../../support/bakery';
import {createFakeStore} from '../../support/fakes/keyValueStores';

export const fixtureText = name =>
  readFileSync(join(__dirname, '../../fixtures', name), 'utf8');

// A new copy each time, with every optional field in use.
export const sampleBackup = () =>
  JSON.parse(fixtureText('backupVersion1.json'));

export const diskWith = entries => {
  const disk = createFakeStore();
  for (const [key, value] of entries) disk.data.set(key, value);
  return disk;
};

export const bakeryWith = async backup => {
  const bakery = await openBakery();
  await bakery.restore(JSON.stringify(backup));
  return bakery;
};

export const recordsIn = text => {
  const {exportedAt, lacks, ...records} = JSON.parse(text);
  return records;
};

export const recordsOf = async bakery => recordsIn(await bakery.exportText());

export const ordersOf = bakery => bakery.getState().shelves.orders.flat();
