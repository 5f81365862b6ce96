import {pickTextFile} from '../../src/services/documentPicker';
import {device} from '../support/fakes/device';

test('a large file is read in steps, and no character is split between two', async () => {
  device.fileToPick = 'Zoë 誕生日 🎂'.repeat(30000);
  const shares = [];

  const text = await pickTextFile(Infinity, share => shares.push(share));

  expect(text === device.fileToPick).toBe(true);
  expect(shares.length).toBeGreaterThan(4);
});
