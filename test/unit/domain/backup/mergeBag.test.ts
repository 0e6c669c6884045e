import fc from 'fast-check';
import {repairLedger} from 'domain/bag/repairLedger';
import type {FrameRecord} from 'domain/bag/schema';
import {flattenBag, mergeBag} from 'domain/backup/mergeBag';
import {buildFrameRecord, buildStringing} from '../../../factories/bag';
import {bagArbitrary} from '../../../factories/backup';
import {expectConsistentLedger} from '../bag/expectConsistentLedger';

const LATER = '2026-06-01T00:00:00.000Z';

function merge(local: FrameRecord[], imported: FrameRecord[]) {
  return mergeBag(local, flattenBag(imported));
}

function getIds(bag: FrameRecord[]) {
  const {frames, stringings} = flattenBag(bag);
  return new Set([...frames, ...stringings].map(({id}) => id));
}

test('merging any two bags leaves each frame at most one open stringing and no overlap', () => {
  fc.assert(
    fc.property(bagArbitrary, bagArbitrary, (local, imported) => {
      for (const {stringings} of merge(local, imported)) {
        expectConsistentLedger(stringings);
      }
    }),
  );
});

test('a merge holds every frame and stringing of both bags', () => {
  fc.assert(
    fc.property(bagArbitrary, bagArbitrary, (local, imported) => {
      expect(getIds(merge(local, imported))).toEqual(
        getIds([...local, ...imported]),
      );
    }),
  );
});

test('merging the same bag again changes nothing', () => {
  fc.assert(
    fc.property(bagArbitrary, bagArbitrary, (local, imported) => {
      const merged = merge(local, imported);
      expect(merge(merged, imported)).toEqual(merged);
    }),
  );
});

test('the frame with the newer updatedAt wins, on either side', () => {
  const older = buildFrameRecord({name: 'Older'});
  const newer = buildFrameRecord({name: 'Newer', updatedAt: LATER});
  expect(merge([older], [newer])).toEqual([newer]);
  expect(merge([newer], [older])).toEqual([newer]);
});

test('the local record wins a tie', () => {
  const local = buildFrameRecord({name: 'Local'});
  const [merged] = merge([local], [buildFrameRecord({name: 'Imported'})]);
  expect(merged).toBe(local);
});

test('a restring logged on another device closes the open stringing', () => {
  const local = buildFrameRecord({}, [{strungOn: '2026-03-01'}]);
  const restring = buildStringing({id: 'other', strungOn: '2026-03-22'});
  const [{stringings}] = merge(
    [local],
    [{...local, stringings: repairLedger([restring])}],
  );
  expect(stringings).toMatchObject([
    {endedOn: '2026-03-22', endReason: 'restrung'},
    {id: 'other', endedOn: null},
  ]);
});

test('a stringing of an unknown frame does not displace a local one with its id', () => {
  const local = buildFrameRecord();
  const orphan = {...local.stringings[0], frameId: 'gone', updatedAt: LATER};
  expect(mergeBag([local], {frames: [], stringings: [orphan]})).toEqual([
    local,
  ]);
});
