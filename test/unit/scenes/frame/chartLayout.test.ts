import fc from 'fast-check';
import {layOutChart} from 'scenes/frame/HistoryCard/chartLayout';
import {buildStringing} from '../../../factories/bag';

const historyArbitrary = fc
  .array(
    fc.record({
      tension: fc.integer({min: 200, max: 900}).map(tenths => tenths / 10),
      lifespanDays: fc.nat(3000),
      outcome: fc.constant('dead' as const),
    }),
    {minLength: 3},
  )
  .map(samples => ({current: buildStringing(), samples, frameCount: 1}));

test('every sample lies inside the plot', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const {plot, projectSample} = layOutChart(history, 256);

      for (const {x, y} of history.samples.map(projectSample)) {
        expect(x).toBeGreaterThan(plot.left);
        expect(x).toBeLessThan(plot.right);
        expect(y).toBeGreaterThan(plot.top);
        expect(y).toBeLessThanOrEqual(plot.bottom);
      }
    }),
  );
});

test('tension labels are at least 24 dp apart on the narrowest screen', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const [first, second] = layOutChart(history, 256).tensionTicks;

      expect(second.offset - first.offset).toBeGreaterThanOrEqual(24);
    }),
  );
});

test('equal samples of no lifespan still give both axes a length', () => {
  const sample = {tension: 53, lifespanDays: 0, outcome: 'dead'} as const;
  const history = {current: buildStringing(), samples: [sample], frameCount: 1};

  const {tensionTicks, lifespanTicks} = layOutChart(history, 256);

  expect(tensionTicks.map(({value}) => value)).toEqual([52, 53, 54]);
  expect(lifespanTicks.map(({value}) => value)).toEqual([0, 1]);
});
