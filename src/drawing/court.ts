import {convertFromMeters, COURT_DIMENSIONS, type Sport} from 'domain/court';
import type {Point} from 'domain/geometry';
import {COLORS, getCourtColors, type CourtTheme} from './colors';
import type {PathShape} from './displayList';
import {getCircleData, getPolylineData, getRectData} from './pathData';
import {drawPath} from './shapes';
import {projectPoint, type Viewport} from './viewport';

/** `[x1, y1, x2, y2]` in metres from the centre of the net. */
type Segment = [number, number, number, number];

const CENTER_MARK_LENGTH_METERS = 0.3;
const PADEL_CENTER_LINE_OVERRUN_METERS = 0.2;
const PADEL_SIDE_GLASS_LENGTH_METERS = 4;
const NET_POST_OFFSET_METERS: Record<Sport, number> = {
  tennis: 0.914,
  padel: 0,
  pickleball: 0.305,
};

/** Returns each segment with its reflections across the net and the centre line. */
function mirrorSegments(segments: Segment[]): Segment[] {
  return segments.flatMap(([x1, y1, x2, y2]): Segment[] => [
    [x1, y1, x2, y2],
    [-x1, y1, -x2, y2],
    [x1, -y1, x2, -y2],
    [-x1, -y1, -x2, -y2],
  ]);
}

/** Returns the lines of one quarter of the court. */
function getQuarterLines(sport: Sport): Segment[] {
  const {courtWidth, courtLength, singlesWidth, serviceLineDistance} =
    COURT_DIMENSIONS[sport];
  const baseline = courtLength / 2;
  const sideline = courtWidth / 2;
  const singlesLine = singlesWidth / 2;
  const commonLines: Segment[] = [
    [0, baseline, sideline, baseline],
    [sideline, 0, sideline, baseline],
    [0, serviceLineDistance, singlesLine, serviceLineDistance],
  ];
  switch (sport) {
    case 'tennis':
      return [
        ...commonLines,
        [singlesLine, 0, singlesLine, baseline],
        [0, 0, 0, serviceLineDistance],
        [0, baseline - CENTER_MARK_LENGTH_METERS, 0, baseline],
      ];
    case 'padel':
      return [
        ...commonLines,
        [0, 0, 0, serviceLineDistance + PADEL_CENTER_LINE_OVERRUN_METERS],
      ];
    case 'pickleball':
      return [...commonLines, [0, serviceLineDistance, 0, baseline]];
  }
}

/** Draws the playing area, its lines, walls and net. The surround is left to the caller. */
export function drawCourt(
  sport: Sport,
  viewport: Viewport,
  theme: CourtTheme,
): PathShape[] {
  const {courtWidth, courtLength, serviceLineDistance} =
    COURT_DIMENSIONS[sport];
  const baseline = courtLength / 2;
  const sideline = courtWidth / 2;
  const lineWidth = Math.min(2.4, 0.25 + viewport.surface.width / 260);

  const projectMeters = (x: number, y: number): Point =>
    projectPoint(viewport, convertFromMeters(sport, {x, y}));
  const getSegmentsData = (segments: Segment[]): string =>
    segments
      .map(([x1, y1, x2, y2]) =>
        getPolylineData([projectMeters(x1, y1), projectMeters(x2, y2)]),
      )
      .join(' ');
  const getBandData = (halfLength: number): string => {
    const {x, y} = projectMeters(-sideline, -halfLength);
    const corner = projectMeters(sideline, halfLength);
    return getRectData({x, y, width: corner.x - x, height: corner.y - y});
  };

  const shapes = [
    drawPath(getBandData(baseline), {fill: getCourtColors(sport, theme).court}),
  ];
  if (sport === 'pickleball') {
    shapes.push(
      drawPath(getBandData(serviceLineDistance), {
        fill: COLORS.white,
        alpha: 0.13,
      }),
    );
  }
  shapes.push(
    drawPath(getSegmentsData(mirrorSegments(getQuarterLines(sport))), {
      stroke: COLORS.line,
      strokeWidth: lineWidth,
    }),
  );
  if (sport === 'padel') {
    const glassStart = baseline - PADEL_SIDE_GLASS_LENGTH_METERS;
    const glass = mirrorSegments([
      [0, baseline, sideline, baseline],
      [sideline, glassStart, sideline, baseline],
    ]);
    const mesh = mirrorSegments([[sideline, 0, sideline, glassStart]]);
    shapes.push(
      drawPath(getSegmentsData(mesh), {
        stroke: COLORS.glass,
        strokeWidth: lineWidth * 2.2,
        dash: [0.1, lineWidth * 4],
      }),
      drawPath(getSegmentsData(glass), {
        stroke: COLORS.glass,
        strokeWidth: lineWidth * 3.4,
      }),
    );
  }

  const post = sideline + NET_POST_OFFSET_METERS[sport];
  const left = projectMeters(-post, 0);
  const right = projectMeters(post, 0);
  const width = right.x - left.x;
  const netData = [
    getRectData({...left, y: left.y - lineWidth, width, height: lineWidth * 2}),
    getCircleData(left, lineWidth * 2.3),
    getCircleData(right, lineWidth * 2.3),
  ];
  return [
    ...shapes,
    drawPath(getRectData({...left, width, height: lineWidth * 4.6}), {
      fill: COLORS.shadow,
      alpha: 0.22,
    }),
    drawPath(netData.join(' '), {fill: COLORS.white}),
  ];
}
