import type {CDPSession, Locator, Page} from '@playwright/test';
import {interpolatePoint, type Point} from 'domain/geometry';

/** Sends real touch events, in page coordinates. */
export class TouchDriver {
  private constructor(private readonly session: CDPSession) {}

  static async create(page: Page) {
    return new TouchDriver(await page.context().newCDPSession(page));
  }

  /** `points` lists every finger on the screen; a finger's id is its index. */
  async press(...points: Point[]) {
    await this.send('touchStart', points);
  }

  async move(...points: Point[]) {
    await this.send('touchMove', points);
  }

  /** Lifts the finger with the given id and leaves the others down. */
  async releaseFinger(id: number, point: Point) {
    await this.session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [{...point, id}],
    });
  }

  async release() {
    await this.send('touchEnd', []);
  }

  async cancel() {
    await this.send('touchCancel', []);
  }

  async tap(point: Point) {
    await this.press(point);
    await this.release();
  }

  /** Moves a finger that is down at `points[0]` through the other points. */
  async moveAlong(points: Point[], eventsPerSegment = 8) {
    for (let index = 1; index < points.length; index++) {
      for (
        let eventNumber = 1;
        eventNumber <= eventsPerSegment;
        eventNumber++
      ) {
        await this.move(
          interpolatePoint(
            points[index - 1],
            points[index],
            eventNumber / eventsPerSegment,
          ),
        );
      }
    }
  }

  async drag(points: Point[], eventsPerSegment?: number) {
    await this.press(points[0]);
    await this.moveAlong(points, eventsPerSegment);
    await this.release();
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
  ) {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({x, y}, id) => ({x, y, id})),
    });
  }
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error('The locator has no bounding box.');
  }
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const {x, y, width, height} = await getBox(locator);
  return {x: x + width / 2, y: y + height / 2};
}
