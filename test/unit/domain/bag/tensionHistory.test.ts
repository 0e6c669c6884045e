import {
  getTensionHistory,
  summarizeSamples,
  type TensionSample,
} from 'domain/bag/tensionHistory';
import {buildFrameRecord} from '../../../factories/bag';

const RESTRUNG = {strungOn: '2026-03-22'};

describe('getTensionHistory', () => {
  test('has a sample for each finished stringing with the current strings', () => {
    const record = buildFrameRecord({}, [
      {strungOn: '2026-02-01', crosses: 'Natural gut 130'},
      {mains: 'alu power125', endFeel: 'dead'},
      RESTRUNG,
    ]);

    expect(getTensionHistory(record, [record])?.samples).toEqual([
      {tension: 53, lifespanDays: 21, outcome: 'dead'},
    ]);
  });

  test('converts samples to the unit of the current stringing', () => {
    const record = buildFrameRecord({}, [
      {unit: 'kg', mainsTension: 24, crossesTension: 24},
      RESTRUNG,
    ]);

    expect(getTensionHistory(record, [record])?.samples[0].tension).toBe(52.9);
  });

  test.each([
    ['Blade 98', 'blade 98', 2],
    ['Blade 98', 'Pure Drive', 1],
    [null, null, 1],
  ])('models %j and %j give %i frames', (model, otherModel, expectedCount) => {
    const record = buildFrameRecord({id: 'a', model}, [{}, RESTRUNG]);
    const other = buildFrameRecord({id: 'b', model: otherModel}, [
      {},
      RESTRUNG,
    ]);

    const history = getTensionHistory(record, [record, other]);

    expect(history?.frameCount).toBe(expectedCount);
    expect(history?.samples).toHaveLength(expectedCount);
  });

  test('is null for a frame that was never strung', () => {
    const record = buildFrameRecord({}, []);

    expect(getTensionHistory(record, [record])).toBeNull();
  });
});

describe('summarizeSamples', () => {
  const otherSamples: TensionSample[] = [
    {tension: 56, lifespanDays: 12, outcome: 'board'},
    {tension: 49, lifespanDays: 200, outcome: 'dead'},
    {tension: 54, lifespanDays: 16, outcome: 'broken'},
  ];

  test('covers only the dialed samples when there are any', () => {
    expect(
      summarizeSamples([
        ...otherSamples,
        {tension: 52, lifespanDays: 23, outcome: 'dialed'},
        {tension: 51, lifespanDays: 25, outcome: 'dialed'},
      ]),
    ).toEqual({
      isDialed: true,
      minTension: 51,
      maxTension: 52,
      medianLifespanDays: 24,
    });
  });

  test('covers all samples when none is dialed', () => {
    expect(summarizeSamples(otherSamples)).toEqual({
      isDialed: false,
      minTension: 49,
      maxTension: 56,
      medianLifespanDays: 16,
    });
  });
});
