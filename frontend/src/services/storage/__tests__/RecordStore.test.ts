import { z } from 'zod';

import { FakeKeyValueStore } from '../../../../test/FakeKeyValueStore';
import { RecordStore } from '../RecordStore';

const schema = z.number();
const NEWER_RECORD = '{"format":2,"data":7}';

function createRecords(store = new FakeKeyValueStore()) {
  const reportProblem = jest.fn();
  return { store, reportProblem, records: new RecordStore(store, reportProblem) };
}

function failReadsOf(store: FakeKeyValueStore, failingKey: string) {
  const multiGet = store.multiGet.bind(store);
  jest.spyOn(store, 'multiGet').mockImplementation(async (keys) => {
    if (keys.includes(failingKey)) throw new Error('Row too big to fit into CursorWindow');
    return multiGet(keys);
  });
}

describe('reading', () => {
  test.each(['{"format":1,"da', '{"format":1,"data":"text"}', '7', 'null', ''])(
    'reports the value %j as unreadable',
    async (value) => {
      const { store, records, reportProblem } = createRecords();
      store.values.set('a', value);

      expect(await records.read('a', schema)).toBeNull();
      expect(reportProblem).toHaveBeenCalledWith('recordUnreadable');
    },
  );

  test('reports nothing for a missing record', async () => {
    const { records, reportProblem } = createRecords();

    await records.read('a', schema);

    expect(reportProblem).not.toHaveBeenCalled();
  });

  test('reports a newer format', async () => {
    const { store, records, reportProblem } = createRecords();
    store.values.set('a', NEWER_RECORD);

    await records.read('a', schema);

    expect(reportProblem).toHaveBeenCalledWith('newerFormat');
  });

  test('a row that fails to read affects no other row', async () => {
    const { store, records } = createRecords();
    await records.write('b', schema, 2);
    failReadsOf(store, 'a');

    expect(await records.readMany(['a', 'b'], schema)).toEqual([
      { kind: 'readFailed' },
      { kind: 'valid', data: 2 },
    ]);
  });
});

describe('writing', () => {
  test('stores the format version with the data', async () => {
    const { store, records } = createRecords();

    await records.write('a', schema, 7);

    expect(store.values.get('a')).toBe('{"format":1,"data":7}');
  });

  test('serialises concurrent updates', async () => {
    const { store, records } = createRecords();
    store.readDelayMs = 1;
    const increment = () => records.update('count', schema, (count) => (count ?? 0) + 1);

    await Promise.all(Array.from({ length: 10 }, increment));

    expect(await records.read('count', schema)).toBe(10);
  });

  test('reports a full disk and rejects', async () => {
    const { store, records, reportProblem } = createRecords();
    store.isFull = true;

    await expect(records.write('a', schema, 1)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(reportProblem).toHaveBeenCalledWith('saveFailed');
  });

  test('continues after a failed write', async () => {
    const { store, records } = createRecords();
    jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

    await Promise.allSettled([records.write('a', schema, 1), records.write('b', schema, 2)]);

    expect(await records.read('b', schema)).toBe(2);
  });

  test('copies a corrupt value before reusing its key', async () => {
    const { store, records } = createRecords();
    store.values.set('a', 'corrupt');

    await records.write('a', schema, 1);

    expect([...store.values.values()]).toEqual(['{"format":1,"data":1}', 'corrupt']);
  });

  test('keeps a corrupt value in place if the copy fails', async () => {
    const { store, records } = createRecords();
    store.values.set('a', 'corrupt');
    jest.spyOn(store, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

    await expect(records.write('a', schema, 1)).rejects.toThrow();
    expect(store.values.get('a')).toBe('corrupt');
  });

  test('never replaces a record in a newer format', async () => {
    const { store, records } = createRecords();
    store.values.set('a', NEWER_RECORD);

    await expect(records.write('a', schema, 1)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(store.values.get('a')).toBe(NEWER_RECORD);
  });

  test('never replaces a row that fails to read', async () => {
    const { store, records } = createRecords();
    store.values.set('a', 'unknown');
    failReadsOf(store, 'a');

    await expect(records.write('a', schema, 1)).rejects.toMatchObject({ code: 'storage_failed' });
    expect(store.values.get('a')).toBe('unknown');
  });
});

describe('removal', () => {
  async function createTwoTrees() {
    const context = createRecords();
    await context.records.write('a/1', schema, 1);
    await context.records.write('b/1', schema, 1);
    return context;
  }

  test('removes only the keys under the prefix', async () => {
    const { store, records } = await createTwoTrees();

    await records.removeTree('a/');

    expect(await store.getAllKeys()).toEqual(['b/1']);
  });

  test('works on a full disk', async () => {
    const { store, records } = await createTwoTrees();
    store.isFull = true;

    await records.removeTree('a/');

    expect(await store.getAllKeys()).toEqual(['b/1']);
  });

  test('ignores writes that are queued behind it', async () => {
    const { store, records } = await createTwoTrees();

    await Promise.all([
      records.removeTree('a/'),
      records.write('a/2', schema, 2),
      records.openScope('a/').setItem('3', 'audio'),
    ]);

    expect(await store.getAllKeys()).toEqual(['b/1']);
  });

  test('hides keys whose removal failed', async () => {
    const { store, records } = await createTwoTrees();
    jest.spyOn(store, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

    await records.removeTree('a/');

    expect(await records.listKeys('a/')).toEqual([]);
  });

  test('is completed by the next launch after a failure', async () => {
    const { store, records } = await createTwoTrees();
    jest.spyOn(store, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await records.removeTree('a/');

    await createRecords(store).records.finishRemovals();

    expect(await store.getAllKeys()).toEqual(['b/1']);
  });

  test('rejects if neither the marker nor the removal is stored', async () => {
    const { store, records } = await createTwoTrees();
    store.isFull = true;
    jest.spyOn(store, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

    await expect(records.removeTree('a/')).rejects.toMatchObject({ code: 'storage_failed' });
  });
});

test('a scope exposes only its own keys, without the prefix', async () => {
  const { records } = createRecords();
  await records.openScope('b/').setItem('2', 'other');
  const scope = records.openScope('a/');
  await scope.setItem('1', 'audio');

  expect(await scope.multiGet(await scope.getAllKeys())).toEqual([['1', 'audio']]);
});
