import {SPORTS} from 'domain/court';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {createGifPalette} from 'drawing/export/palette';
import {generateVideoFrames} from 'drawing/export/videoFrames';
import {createExportRequest} from '../../../factories/exports';

describe.each(SPORTS)('the %s palette', sport => {
  const palette = createGifPalette(sport);

  test('leaves one of 256 indices for transparency', () => {
    expect(palette.length).toBeLessThanOrEqual(255);
  });

  test('holds every colour that the patterns are drawn in', () => {
    const colors = PATTERNS.map(buildPatternPlay)
      .filter(play => play.sport === sport)
      .map(play => createExportRequest(play))
      .flatMap(({content, schedule}) => [
        ...generateVideoFrames(content, schedule, 1),
      ])
      .flatMap(({background = [], foreground}) => [
        ...background,
        ...foreground,
      ])
      .flatMap(shape =>
        [
          shape.fill ?? [],
          (shape.kind === 'path' && shape.stroke) || [],
        ].flat(),
      );

    expect(palette).toEqual(expect.arrayContaining([...new Set(colors)]));
  });
});
