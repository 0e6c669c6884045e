import type {Stringing} from 'domain/bag/schema';
import {formatLedgerEntry} from 'scenes/bag/labels';
import {buildStringing} from '../../../factories/bag';

const RESTRUNG = {endedOn: '2026-03-22', endReason: 'restrung'} as const;

test.each<[string, Partial<Stringing>]>([
  ['53 lb · day 31', {}],
  ['53 lb · day 0', {strungOn: '2026-04-01'}],
  ['53 lb · day 0', {strungOn: '2026-04-02'}],
  ['53 lb · 21 days', RESTRUNG],
  ['53 lb · 1 day', {...RESTRUNG, endedOn: '2026-03-02'}],
  ['53 lb · 21 days · dead', {...RESTRUNG, endFeel: 'dead'}],
  [
    '52 / 54 lb · 21 days · dead',
    {...RESTRUNG, endFeel: 'dead', mainsTension: 52, crossesTension: 54},
  ],
  [
    '53 lb · 21 days · broken · dialed',
    {...RESTRUNG, endReason: 'broken', endFeel: 'dialed'},
  ],
])('an entry reads %j with %j', (expected, overrides) => {
  expect(formatLedgerEntry(buildStringing(overrides), '2026-04-01')).toBe(
    expected,
  );
});
