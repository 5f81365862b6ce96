import {pickBackupFile, saveBackupFile} from '../../src/services/backupFiles';
import {device, resetDevice} from '../support/fakes/device';

jest.mock('../../src/constants/limits', () => ({MAX_BACKUP_BYTES: 100}));

const save = (...pieces) =>
  saveBackupFile('cake orders.json', async append => {
    for (const piece of pieces) {
      await append(piece);
    }
  });

beforeEach(resetDevice);

// No outcome may leave her records lying in the cache.
afterEach(() => expect([...device.files.keys()]).toEqual([]));

describe('saving', () => {
  test('joins the pieces under the name given', async () => {
    expect(await save('{"a":"كعكة', ' 🎂"}')).toBe('saved');
    expect(device.savedFiles).toEqual([
      {name: 'cake orders.json', text: '{"a":"كعكة 🎂"}'},
    ]);
  });

  test('saves nothing when dismissed', async () => {
    device.dismissSave = true;
    expect(await save('{}')).toBe('dismissed');
    expect(device.savedFiles).toEqual([]);
  });

  test.each(['failSave', 'diskFull'])('rejects on %s', async fault => {
    device[fault] = true;
    await expect(save('{}')).rejects.toMatchObject({code: 'writeFailed'});
  });

  test("passes on the producer's own error", async () => {
    const error = new Error('Stopped');
    const saving = saveBackupFile('a.json', async append => {
      await append('{');
      throw error;
    });
    await expect(saving).rejects.toBe(error);
    expect(device.savedFiles).toEqual([]);
  });

  test('refuses a file too large to restore, counting bytes', async () => {
    await expect(save('é'.repeat(51))).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(await save('é'.repeat(50))).toBe('saved');
  });
});

describe('picking', () => {
  test.each(['{"a":"ケーキ"}', '\ufeff{}', '', 'x'.repeat(100)])(
    'reads %j',
    async text => {
      device.fileToPick = text;
      expect(await pickBackupFile(jest.fn())).toBe(text);
    },
  );

  test('resolves null when dismissed', async () => {
    expect(await pickBackupFile(jest.fn())).toBeNull();
  });

  test('refuses a large file before copying it', async () => {
    Object.assign(device, {fileToPick: 'x'.repeat(101), failCopy: true});
    await expect(pickBackupFile(jest.fn())).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test('refuses a large file whose size the provider does not know', async () => {
    Object.assign(device, {fileToPick: 'x'.repeat(101), reportedSize: null});
    await expect(pickBackupFile(jest.fn())).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test('rejects when the copy fails', async () => {
    Object.assign(device, {fileToPick: '{}', failCopy: true});
    await expect(pickBackupFile(jest.fn())).rejects.toMatchObject({
      code: 'readFailed',
    });
  });
});
