import type {DisplayList} from 'drawing/displayList';
import type {Size} from 'drawing/viewport';
import {drawDisplayList} from '../canvas/drawDisplayList';
import {createElement} from './dom';

/** A canvas that fills its parent and repaints only when it is given another display list. */
export class CanvasLayer {
  readonly element: HTMLCanvasElement;
  private paintedShapes: DisplayList | null = null;

  constructor(className = '') {
    this.element = createElement('canvas', {class: `layer ${className}`});
  }

  resize({width, height}: Size): void {
    this.element.width = Math.round(width * devicePixelRatio);
    this.element.height = Math.round(height * devicePixelRatio);
    // Stretching the bitmap over a fractional size would blur it.
    this.element.style.width = `${this.element.width / devicePixelRatio}px`;
    this.element.style.height = `${this.element.height / devicePixelRatio}px`;
    this.element.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
    this.paintedShapes = null;
  }

  paint(shapes: DisplayList): void {
    const context = this.element.getContext('2d');
    if (context && shapes !== this.paintedShapes) {
      const {a: scale} = context.getTransform();
      context.clearRect(
        0,
        0,
        this.element.width / scale,
        this.element.height / scale,
      );
      drawDisplayList(context, shapes);
      this.paintedShapes = shapes;
    }
  }
}
