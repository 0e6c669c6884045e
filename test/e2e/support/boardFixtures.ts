import type {Page} from '@playwright/test';
import type {Point} from 'domain/geometry';
import type {Play} from 'domain/play/types';
import {BoardDriver} from './boardDriver';
import {test as base, expect, openPlay} from './fixtures';
import {readStoredPlays} from './storage';

export {expect};

/** Waits until the only saved play satisfies `isExpected`, and returns it. */
export async function waitForStoredPlay(
  page: Page,
  isExpected: (play: Play) => boolean,
): Promise<Play> {
  let plays: Play[] = [];
  await expect(async () => {
    plays = await readStoredPlays(page);
    expect(plays.some(isExpected), JSON.stringify(plays)).toBe(true);
  }).toPass({timeout: 15_000, intervals: [100]});
  return plays[0];
}

interface BoardFixtures {
  board: BoardDriver;
  /** Launches the app with one play and opens it. */
  openBoard: (play: Play) => Promise<void>;
  waitForPlay: (isExpected: (play: Play) => boolean) => Promise<Play>;
}

export const test = base.extend<BoardFixtures>({
  board: ({page, touch}, provide) => provide(new BoardDriver(page, touch)),
  openBoard: ({page, launchApp}, provide) =>
    provide(async play => {
      await launchApp({plays: [play]});
      await openPlay(page, play.title);
    }),
  waitForPlay: ({page}, provide) =>
    provide(isExpected => waitForStoredPlay(page, isExpected)),
});

/** Compares surface coordinates to within 0.005, about 3 dp on a phone. */
export function expectNear(actual: Point, expected: Point) {
  expect(actual.x).toBeCloseTo(expected.x, 2);
  expect(actual.y).toBeCloseTo(expected.y, 2);
}
