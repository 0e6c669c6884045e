import {
  MAX_SHARE_NAME_LENGTH,
  MAX_SITUATION_LENGTH,
  MAX_TITLE_LENGTH,
} from 'domain/play/limits';
import type {Play} from 'domain/play/types';
import {measureText} from 'drawing/text/measureText';
import {drawTitleCard} from 'drawing/titleCard';
import {isOverlapping} from 'drawing/viewport';
import {createLargestPlay, createRallyPlay} from '../../factories/plays';
import {findInvalidShapes, getTexts, isInside} from './inspectShapes';

describe.each([
  ['portrait', {width: 360, height: 640}],
  ['wide', {width: 288, height: 164}],
  ['square', {width: 320, height: 320}],
])('the %s card', (_, size) => {
  const drawCard = (play: Play, shareName: string | null) =>
    drawTitleCard({play, caption: 'Tennis · Singles', shareName}, size);

  test("shows the caption, title, situation and the app's name", () => {
    expect(getTexts(drawCard(createRallyPlay(), null))).toEqual([
      'TENNIS · SINGLES',
      'Serve +1 wide',
      '30–30, first serve',
      'Chalkpoint',
    ]);
  });

  test("shows a share name in place of the app's", () => {
    const texts = getTexts(drawCard(createRallyPlay(), 'Club juniors'));
    expect(texts).toContain('Club juniors');
    expect(texts).not.toContain('Chalkpoint');
  });

  test("shows the app's name for a blank share name", () => {
    expect(getTexts(drawCard(createRallyPlay(), ' '))).toContain('Chalkpoint');
  });

  test('wraps the longest title without losing a word', () => {
    const play = createLargestPlay();
    expect(getTexts(drawCard(play, null)).join(' ')).toContain(play.title);
  });

  test('keeps the widest texts inside the card and apart', () => {
    const play = createRallyPlay({
      title: 'W'.repeat(MAX_TITLE_LENGTH),
      situation: '🎾'.repeat(MAX_SITUATION_LENGTH),
    });
    const shapes = drawCard(play, 'M'.repeat(MAX_SHARE_NAME_LENGTH));
    const boxes = shapes
      .filter(shape => shape.kind === 'text')
      .map(({text, x, y, fontSize}) => ({
        x,
        y: y - 0.8 * fontSize,
        width: measureText(text, fontSize),
        height: fontSize,
      }));
    expect(findInvalidShapes(shapes)).toEqual([]);
    expect(boxes.filter(box => !isInside(box, {x: 0, y: 0, ...size}))).toEqual(
      [],
    );
    expect(
      boxes.slice(1).filter((box, index) => isOverlapping(box, boxes[index])),
    ).toEqual([]);
  });
});
