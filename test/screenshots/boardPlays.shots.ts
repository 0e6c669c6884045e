import type {Page} from '@playwright/test';
import {convertFromMeters, type Sport} from 'domain/court';
import type {Point} from 'domain/geometry';
import {getPathPointAt} from 'domain/play/pathProgress';
import {getCues, getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {BoardDriver} from '../e2e/support/boardDriver';
import {createNewPlay, getButton} from '../e2e/support/fixtures';
import {waitForStoredPlay} from '../e2e/support/boardFixtures';
import {expect, test} from './fixtures';

// Real plays, drawn by touch alone from the New play sheet on.

interface Session {
  page: Page;
  board: BoardDriver;
  /** Converts metres from the centre of the net to surface coordinates. */
  locate: (x: number, y: number) => Point;
  /** Waits until the play has been saved with this many paths. */
  waitForPaths: (count: number) => Promise<Play>;
}

interface Scenario {
  name: string;
  sport: Sport;
  options: Parameters<typeof createNewPlay>[1];
  shotCount: number;
  cueCount: number;
  draw: (session: Session) => Promise<void>;
}

async function changeShotType(
  {page, board}: Session,
  point: Point,
  name: string,
) {
  await board.tap(point);
  await page.getByRole('radio', {name}).tap();
  await getButton(page, 'Done').tap();
}

async function drawServeAndVolley(session: Session) {
  const {board, locate, waitForPaths} = session;
  await board.tap(locate(0.9, 12.6), locate(-3.2, -12.8));
  await board.dragBall(locate(-2.6, -5.4), locate(-0.6, 4.6), locate(3.2, -8));
  await board.drag(locate(0.9, 12.6), locate(1.6, 2.2));
  const shots = getShots(await waitForPaths(6));
  await changeShotType(session, getPathPointAt(shots[0], 0.5), 'Slice');
  await board.addCue(getPathPointAt(shots[1], 0.3), 'Split step now');
  await board.addCue(getPathPointAt(shots[2], 0.8), 'Volley to the open court');
}

async function drawIFormation({page, board, locate, waitForPaths}: Session) {
  await board.tap(locate(0.8, 12.6), locate(-0.2, 3));
  await board.tap(locate(-3.8, -12.6), locate(2.4, -6));
  await board.dragBall(locate(-0.7, -5.6));
  await board.drag(locate(0.8, 12.6), locate(-2.8, 10.6));
  await board.drag(locate(-0.2, 3), locate(2.4, 3.4));
  await board.drag(locate(2.4, -6), locate(1.6, -3.6));
  await board.dragBall(locate(2.4, 3.4), locate(4.4, -7.5));
  await board.drag(locate(-3.8, -12.6), locate(-0.4, -11.6));
  const shots = getShots(await waitForPaths(7));
  await board.addCue(getPathPointAt(shots[0], 0.25), 'Serve down the T');
  await getButton(page, 'Next shot').tap();
  await board.addCue(locate(2.4, 1.8), 'Go right on the bounce');
  await getButton(page, 'Stop').tap();
}

async function drawFootwork({board, locate, waitForPaths}: Session) {
  const home = locate(0, 12.6);
  const cones = [locate(4.1, 11.4), locate(4.1, 6.4), locate(0, 6.4)];
  await board.tap(home);
  await board.selectTool('Cone');
  await board.tap(...cones, locate(-4.1, 6.4), locate(-4.1, 11.4));
  const route = [home, locate(3, 11.2), locate(3, 7.4), locate(-3, 7.4)];
  route.push(locate(-3, 11.2));
  for (let index = 1; index < route.length; index++) {
    await board.drag(route[index - 1], route[index]);
  }
  const {paths} = await waitForPaths(4);
  await board.addCue(getPathPointAt(paths[2], 0.35), 'Side shuffle, stay low');
}

async function drawPadelLob(session: Session) {
  const {board, locate, waitForPaths} = session;
  await board.tap(locate(2.6, 8.4), locate(-2.6, 8.4));
  await board.tap(locate(-2.4, -3), locate(2.4, -3));
  await board.dragBall(locate(-2.5, -10.4));
  await board.drag(locate(2.6, 8.4), locate(2.4, 3.4));
  await board.drag(locate(-2.6, 8.4), locate(-2.4, 3.4));
  const [lob] = getShots(await waitForPaths(3));
  await changeShotType(session, getPathPointAt(lob, 0.4), 'Lob');
  await board.dragBall(locate(-0.4, 6));
  const shots = getShots(await waitForPaths(5));
  await board.addCue(
    getPathPointAt(shots[0], 0.62),
    'Let it come off the glass',
  );
}

async function drawDinks({board, locate, waitForPaths}: Session) {
  await board.tap(locate(1.6, 2.6), locate(-1.6, 2.6));
  await board.tap(locate(-1.6, -2.6), locate(1.6, -2.6));
  const xs = [-2.2, 2.3, -1.2, 0.8, -2.6, 2.6, 1.9, -2, 2.4, -0.6, 0.5, -2.6];
  await board.dragBall(
    ...xs.map((x, index) => locate(x, index % 2 === 0 ? -1.6 : 1.6)),
  );
  const shots = getShots(await waitForPaths(12));
  await board.addCue(getPathPointAt(shots[11], 0.85), 'Wait for the high one');
}

async function drawBasketDrill({board, locate, waitForPaths}: Session) {
  const basket = locate(0, -7.73);
  const targets = [locate(-3, -10.2), locate(3, -10.2)];
  await board.selectTool('Target');
  await board.tap(...targets);
  const feeds = [
    locate(3.4, 10),
    locate(-3.4, 10),
    locate(3, 6),
    locate(-3, 5),
  ];
  for (const [index, feed] of feeds.entries()) {
    await board.drag(basket, feed, targets[index % 2]);
  }
  const shots = getShots(await waitForPaths(12));
  await board.addCue(getPathPointAt(shots[7], 0.75), 'Finish crosscourt');
  await board.addCue(locate(0, 14.4), 'Recover after every ball');
}

const SCENARIOS: Scenario[] = [
  {
    name: 'serve-and-volley',
    sport: 'tennis',
    options: {},
    shotCount: 3,
    cueCount: 2,
    draw: drawServeAndVolley,
  },
  {
    name: 'i-formation',
    sport: 'tennis',
    options: {format: 'Doubles'},
    shotCount: 3,
    cueCount: 2,
    draw: drawIFormation,
  },
  {
    name: 'footwork',
    sport: 'tennis',
    options: {},
    shotCount: 0,
    cueCount: 1,
    draw: drawFootwork,
  },
  {
    name: 'padel-lob',
    sport: 'padel',
    options: {sport: 'Padel', format: 'Doubles'},
    shotCount: 2,
    cueCount: 1,
    draw: drawPadelLob,
  },
  {
    name: 'dinks',
    sport: 'pickleball',
    options: {sport: 'Pickleball', format: 'Doubles'},
    shotCount: 12,
    cueCount: 1,
    draw: drawDinks,
  },
  {
    name: 'basket-drill',
    sport: 'tennis',
    options: {start: 'Drill'},
    shotCount: 8,
    cueCount: 2,
    draw: drawBasketDrill,
  },
];

for (const {name, sport, options, shotCount, cueCount, draw} of SCENARIOS) {
  test(`drawn by touch: ${name}`, async ({
    page,
    touch,
    launchApp,
    captureScreen,
  }, {project}) => {
    test.skip(!/^(phone|landscape)-light$/.test(project.name), 'Slow to draw.');
    if (project.name === 'phone-light') {
      await page.setViewportSize({width: 360, height: 640});
    }
    await launchApp({settings: {completedHints: ['movePlayer']}});
    await createNewPlay(page, options);

    await draw({
      page,
      board: new BoardDriver(page, touch),
      locate: (x, y) => convertFromMeters(sport, {x, y}),
      waitForPaths: count =>
        waitForStoredPlay(page, ({paths}) => paths.length >= count),
    });

    await captureScreen(`board-drawn-${name}`);
    const play = await waitForStoredPlay(
      page,
      saved => getCues(saved).length === cueCount,
    );
    expect(getShots(play)).toHaveLength(shotCount);
  });
}
