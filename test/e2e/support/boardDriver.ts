import type {Page} from '@playwright/test';
import type {Point} from 'domain/geometry';
import {expect, getButton} from './fixtures';
import {getBox, getCenter, type TouchDriver} from './touch';

type ToolName = 'Player' | 'Feed' | 'Cone' | 'Target' | 'Basket' | 'Cue';

/** Draws on the board with real touch events. Points are surface coordinates, from 0 to 1. */
export class BoardDriver {
  constructor(
    private readonly page: Page,
    private readonly touch: TouchDriver,
  ) {}

  getSurfaceBox() {
    return getBox(this.page.getByTestId('court-surface'));
  }

  async convertToPage(...points: Point[]): Promise<Point[]> {
    const box = await this.getSurfaceBox();
    return points.map(({x, y}) => ({
      x: box.x + x * box.width,
      y: box.y + y * box.height,
    }));
  }

  getBallPosition() {
    return this.getPosition('ball');
  }

  getPlayerPosition(label: string) {
    return this.getPosition(`player-${label}`);
  }

  async selectTool(name: ToolName) {
    await getButton(this.page, name).tap();
  }

  /** Taps each point in turn. */
  async tap(...points: Point[]) {
    for (const point of await this.convertToPage(...points)) {
      await this.touch.tap(point);
    }
  }

  /** Draws one stroke through the points. */
  async drag(...points: Point[]) {
    await this.touch.drag(await this.convertToPage(...points));
  }

  /** Moves through the points and leaves the finger down. */
  async startDrag(...points: Point[]) {
    const pagePoints = await this.convertToPage(...points);
    await this.touch.press(pagePoints[0]);
    await this.touch.moveAlong(pagePoints);
  }

  async dragBall(...points: Point[]) {
    await this.drag(await this.getBallPosition(), ...points);
  }

  /** Holds the first point until its inspector opens, then drags through the others. */
  async longPress(...points: Point[]) {
    const pagePoints = await this.convertToPage(...points);
    await this.touch.press(pagePoints[0]);
    await expect(this.page.getByTestId('inspector')).toBeVisible();
    await this.touch.moveAlong(pagePoints);
    await this.touch.release();
  }

  /** Spreads two fingers around `center` until they are `scale` times as far apart. They stay down. */
  async spreadFingers(center: Point, scale: number) {
    const [{x, y}] = await this.convertToPage(center);
    const getFingers = (gap: number) => [
      {x, y: y - gap},
      {x, y: y + gap},
    ];
    await this.touch.press(...getFingers(40));
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
      await this.touch.move(...getFingers(40 * (1 + (scale - 1) * fraction)));
    }
    return getFingers(40 * scale);
  }

  /** Types into the open cue or label field and confirms it. */
  async enterText(text: string) {
    await expect(this.page.getByRole('textbox')).toBeFocused();
    await this.page.keyboard.insertText(text);
    await this.page.keyboard.press('Enter');
    await expect(this.page.getByRole('textbox')).toHaveCount(0);
    await expect(this.page.getByTestId('scrim')).toHaveCount(0);
  }

  async addCue(point: Point, text: string) {
    await this.selectTool('Cue');
    await this.tap(point);
    await this.enterText(text);
  }

  /** On an empty court, places A and B and draws three shots. */
  async drawRally() {
    await this.tap({x: 0.56, y: 0.92}, {x: 0.3, y: 0.07});
    await this.dragBall({x: 0.2, y: 0.2});
    await this.dragBall({x: 0.3, y: 0.8});
    await this.dragBall({x: 0.72, y: 0.16});
  }

  async getPosition(testId: string): Promise<Point> {
    const center = await getCenter(this.page.getByTestId(testId));
    const box = await this.getSurfaceBox();
    return {
      x: (center.x - box.x) / box.width,
      y: (center.y - box.y) / box.height,
    };
  }
}
