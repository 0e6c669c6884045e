import {COURT_DIMENSIONS, SPORTS} from 'domain/court';
import {drawCourt} from 'drawing/court';
import {getPathBounds, PHONE_VIEWPORT} from './inspectShapes';

test.each(SPORTS)('the %s court is centred and to scale', sport => {
  const {surfaceWidth, courtWidth, courtLength} = COURT_DIMENSIONS[sport];
  const dpPerMeter = PHONE_VIEWPORT.surface.width / surfaceWidth;
  const [playingArea] = drawCourt(sport, PHONE_VIEWPORT, 'light');
  const {x, y, width, height} = getPathBounds(playingArea.d);
  expect(width / dpPerMeter).toBeCloseTo(courtWidth, 2);
  expect(height / dpPerMeter).toBeCloseTo(courtLength, 2);
  expect(x + width / 2).toBeCloseTo(PHONE_VIEWPORT.width / 2, 1);
  expect(y + height / 2).toBeCloseTo(PHONE_VIEWPORT.height / 2, 1);
});
