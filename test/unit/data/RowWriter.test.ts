import {RowWriter} from 'data/storage/RowWriter';
import {InMemoryKeyValueStore} from '../../fakes/InMemoryKeyValueStore';

function createChange(key: string) {
  return {recordKey: key, rows: {[key]: {}}};
}

test.each(['row:0', 'row:new'])(
  'a change to %s does not wait behind 1,000 earlier ones',
  async key => {
    const store = new InMemoryKeyValueStore();
    const writer = new RowWriter(store, () => undefined);
    writer.enqueue(
      Array.from({length: 1000}, (_, index) => createChange(`row:${index}`)),
    );

    writer.enqueue([createChange(key)]);
    await writer.flush();

    expect(store.writtenKeys[0]).toContain(key);
  },
);
