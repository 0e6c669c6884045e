import type {Point} from 'domain/geometry';
import type {TensionHistory, TensionSample} from 'domain/bag/tensionHistory';

export const CHART_HEIGHT_DP = 168;

/** Room around the plot for tick labels, and for markers on its edge. */
const MARGINS_DP = {top: 24, right: 12, bottom: 24, left: 32};
const MAX_INTERVAL_COUNTS = {tension: 6, lifespan: 3};

export interface Tick {
  value: number;
  /** In dp along the tick's axis. */
  offset: number;
}

export interface ChartLayout {
  plot: {left: number; right: number; top: number; bottom: number};
  tensionTicks: Tick[];
  lifespanTicks: Tick[];
  currentTensionX: number;
  projectSample: (sample: TensionSample) => Point;
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that is at least `minStep`. */
function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minStep)));
  const factor = [1, 2, 5].find(value => value * magnitude >= minStep) ?? 10;
  return factor * magnitude;
}

/** Widens `values` to round ticks, and maps that range onto `startDp` to `endDp`. */
function createAxis(
  values: number[],
  maxIntervalCount: number,
  [startDp, endDp]: [number, number],
) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const step = getRoundStep((max - min) / maxIntervalCount);
  const first = Math.floor(min / step) * step;
  const intervalCount = Math.ceil((max - first) / step);
  const project = (value: number): number =>
    startDp + ((endDp - startDp) * (value - first)) / (intervalCount * step);
  const ticks = Array.from({length: intervalCount + 1}, (_, index) => {
    const value = first + index * step;
    return {value, offset: project(value)};
  });
  return {project, ticks};
}

export function layOutChart(
  {samples, current}: TensionHistory,
  widthDp: number,
): ChartLayout {
  const plot = {
    left: MARGINS_DP.left,
    right: widthDp - MARGINS_DP.right,
    top: MARGINS_DP.top,
    bottom: CHART_HEIGHT_DP - MARGINS_DP.bottom,
  };
  // The padding of 1 keeps markers off the ends, and gives an axis length when all values are equal.
  const tensionAxis = createAxis(
    [current.mainsTension, ...samples.map(({tension}) => tension)].flatMap(
      tension => [tension - 1, tension + 1],
    ),
    MAX_INTERVAL_COUNTS.tension,
    [plot.left, plot.right],
  );
  const lifespanAxis = createAxis(
    [0, ...samples.map(({lifespanDays}) => lifespanDays + 1)],
    MAX_INTERVAL_COUNTS.lifespan,
    [plot.bottom, plot.top],
  );
  return {
    plot,
    tensionTicks: tensionAxis.ticks,
    lifespanTicks: lifespanAxis.ticks,
    currentTensionX: tensionAxis.project(current.mainsTension),
    projectSample: ({tension, lifespanDays}) => ({
      x: tensionAxis.project(tension),
      y: lifespanAxis.project(lifespanDays),
    }),
  };
}
