import {stringingSchema, type Stringing} from 'domain/bag/schema';

/** Asserts valid records, at most one open stringing, no negative lifespan and no overlap. */
export function expectConsistentLedger(ledger: Stringing[]) {
  const boundaryDays = ledger.flatMap(({strungOn, endedOn}) => [
    strungOn,
    endedOn ?? '9999-12-31',
  ]);
  expect(boundaryDays).toEqual([...boundaryDays].sort());
  expect(ledger.slice(0, -1).map(({endedOn}) => endedOn)).not.toContain(null);
  for (const stringing of ledger) {
    expect(stringingSchema.parse(stringing)).toEqual(stringing);
    expect(stringing.endReason === null).toBe(stringing.endedOn === null);
  }
}
