import type {Page} from '@playwright/test';
import {getDistance, type Point} from 'domain/geometry';
import {expect, getButton} from './fixtures';
import {getBox, getCenter} from './touch';

/** Enough animation frames for a command to reach the screen. */
const SETTLE_DURATION_MS = 64;
/** In surface units; about 1.5 dp on a phone. */
const POSITION_TOLERANCE = 0.004;

/** Drives playback on the board or the live link under Playwright's controlled clock. */
export class PlaybackDriver {
  constructor(private readonly page: Page) {}

  /** Call it before the page loads. Time passes normally until `freezeClock`. */
  async installClock() {
    await this.page.clock.install();
  }

  async freezeClock() {
    const nowMs = await this.page.evaluate(() => Date.now());
    // The margin keeps the target in the future on a loaded machine.
    await this.page.clock.pauseAt(nowMs + 5000);
  }

  async advanceClock(durationMs: number) {
    await this.page.clock.runFor(durationMs);
  }

  async press(name: string) {
    await getButton(this.page, name).tap();
    await this.advanceClock(SETTLE_DURATION_MS);
  }

  getSlider() {
    return this.page.getByRole('slider', {name: 'Playback position'});
  }

  /** Returns the page position at `fraction` of the scrubber's width. */
  async getSliderPoint(fraction: number): Promise<Point> {
    const {x, y, width, height} = await getBox(this.getSlider());
    return {x: x + fraction * width, y: y + height / 2};
  }

  /** Returns the centre of the element in surface coordinates. */
  async getPosition(testId: string): Promise<Point> {
    const center = await getCenter(this.page.getByTestId(testId));
    const box = await getBox(this.page.getByTestId('court-surface'));
    return {
      x: (center.x - box.x) / box.width,
      y: (center.y - box.y) / box.height,
    };
  }

  /** Advances the clock while it waits, so use it only when playback is paused or stopped. */
  async expectPosition(testId: string, expected: Point) {
    await expect
      .poll(
        async () => {
          await this.advanceClock(SETTLE_DURATION_MS);
          return getDistance(await this.getPosition(testId), expected);
        },
        {message: `distance of ${testId} from ${expected.x}, ${expected.y}`},
      )
      .toBeLessThan(POSITION_TOLERANCE);
  }
}
