import {drawThumbnail} from 'drawing/thumbnail';
import {fitViewport} from 'drawing/viewport';
import {createLargestPlay} from '../../factories/plays';
import {checkRandomPlays} from '../domain/playback/checkRandomPlays';
import {findInvalidShapes} from './inspectShapes';

const VIEWPORT = fitViewport({width: 56, height: 105});

test("the largest play's 54 pieces and 30 paths merge into at most 24 shapes", () => {
  expect(
    drawThumbnail(createLargestPlay(), VIEWPORT, 'light').length,
  ).toBeLessThanOrEqual(24);
});

test('any play gives shapes that every renderer accepts', () => {
  checkRandomPlays(play => {
    expect(findInvalidShapes(drawThumbnail(play, VIEWPORT, 'light'))).toEqual(
      [],
    );
  });
});
