import {
  listStringings,
  listStringNames,
  suggestNames,
} from 'domain/bag/stringNames';
import {buildFrameRecord} from '../../../factories/bag';

const NAMES = ['ALU Power 125', 'Natural gut 130', 'Hyper-G 125'];

test('names are listed once, most recent first, in their latest spelling', () => {
  const records = [
    buildFrameRecord({id: 'a'}, [{mains: 'alu power', crosses: 'Hyper-G'}]),
    buildFrameRecord({id: 'b'}, [
      {mains: 'ALU Power', crosses: 'Gut', strungOn: '2026-04-01'},
    ]),
  ];

  expect(listStringNames(listStringings(records))).toEqual([
    'ALU Power',
    'Gut',
    'Hyper-G',
  ]);
});

test('partial text suggests the names that contain it, in any case', () => {
  expect(suggestNames(NAMES, 'GUT')).toEqual(['Natural gut 130']);
});

test('a complete name suggests the other names', () => {
  expect(suggestNames(NAMES, 'ALU Power 125')).toEqual(NAMES.slice(1));
});
