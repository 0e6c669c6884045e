import {SURFACE_ASPECT_RATIO} from 'domain/court';
import type {Point} from 'domain/geometry';
import type {Play} from 'domain/play/types';
import {displayName} from '../../app.json';
import {drawAppMark} from './appMark';
import {COLORS, getCourtColors, mixColors} from './colors';
import {getFractions} from './curveFrame';
import {FONT_FAMILIES, type DisplayList} from './displayList';
import {getPolygonData, getRectData, getRoundedRectData} from './pathData';
import {drawPath} from './shapes';
import {drawText, drawTextBlock, measureBlockHeight} from './text/drawText';
import {fitText} from './text/wrapText';
import {drawThumbnail} from './thumbnail';
import {inflateRect, type Rect, type Size} from './viewport';

export interface TitleCardContent {
  play: Play;
  /** The line above the title, such as "Tennis · Singles". */
  caption: string;
  /** Replaces the app mark and name unless it is null or blank. */
  shareName: string | null;
}

/** Display lists have no gradients, so the card's is a series of diagonal bands. */
export const TITLE_CARD_BAND_COLORS = getFractions(31).map(fraction =>
  mixColors(COLORS.cardStart, COLORS.cardEnd, fraction),
);

const SIGNATURE_HEIGHT_DP = 22;

function drawGradient(size: Size): DisplayList {
  const {width, height} = size;
  const [firstColor, ...bandColors] = TITLE_CARD_BAND_COLORS;
  // Each band covers the rest of the card too, which leaves no seams.
  const bands = bandColors.map((fill, index) => {
    const edge = (2 * (index + 1)) / TITLE_CARD_BAND_COLORS.length;
    const corners = [
      {x: edge * width, y: 0},
      {x: 2 * width, y: 0},
      {x: 0, y: 2 * height},
      {x: 0, y: edge * height},
    ];
    return drawPath(getPolygonData(corners), {fill});
  });
  return [
    drawPath(getRectData({x: 0, y: 0, ...size}), {fill: firstColor}),
    ...bands,
  ];
}

/** Draws the caption, title and situation down from `origin`; `unit` is the size of one design dp. */
function drawHeading(
  {play, caption}: TitleCardContent,
  origin: Point,
  maxWidth: number,
  unit: number,
  titleSizes: number[],
): {shapes: DisplayList; bottom: number} {
  const {black, extraBold, bold} = FONT_FAMILIES;
  const rows = [
    {
      text: caption.toUpperCase(),
      sizes: [12, 11],
      maxLineCount: 1,
      fill: COLORS.accent,
      fontFamily: extraBold,
    },
    {
      text: play.title,
      sizes: titleSizes,
      maxLineCount: 3,
      fill: COLORS.white,
      fontFamily: black,
    },
    {
      text: play.situation,
      sizes: [16, 13, 12],
      maxLineCount: 2,
      fill: COLORS.cardSecondaryText,
      fontFamily: bold,
    },
  ];
  const shapes: DisplayList = [];
  let y = origin.y;
  for (const {text, sizes, maxLineCount, ...style} of rows) {
    const fontSizes = sizes.map(size => size * unit);
    const block = fitText(text, {maxWidth, maxLineCount, fontSizes});
    shapes.push(
      ...drawTextBlock(block, {x: origin.x, y}, {...style, anchor: 'start'}),
    );
    y += measureBlockHeight(block) + 4 * unit;
  }
  return {shapes, bottom: y};
}

/** `area` is the card's content; the signature sits in its bottom left corner. */
function drawSignature(
  shareName: string | null,
  area: Rect,
  unit: number,
): DisplayList {
  const size = SIGNATURE_HEIGHT_DP * unit;
  const top = area.y + area.height - size;
  const name = shareName?.trim() ?? '';
  const hasMark = name === '';
  const {lines, fontSize} = fitText(hasMark ? displayName : name, {
    maxWidth: area.width,
    maxLineCount: 1,
    fontSizes: [15, 13, 11, 9].map(designSize => designSize * unit),
  });
  const position = {x: area.x + (hasMark ? size * 1.35 : 0), y: top + size / 2};
  return [
    ...(hasMark ? drawAppMark({x: area.x, y: top}, size) : []),
    drawText(lines[0], position, fontSize, {
      fill: COLORS.white,
      fontFamily: FONT_FAMILIES.black,
      anchor: 'start',
    }),
  ];
}

function drawCourtTile(play: Play, size: Size, surface: Rect): DisplayList {
  return [
    drawPath(getRoundedRectData(surface, surface.width * 0.11), {
      fill: getCourtColors(play.sport, 'light').surround,
    }),
    ...drawThumbnail(play, {...size, surface}, 'light'),
  ];
}

function drawWideContent(content: TitleCardContent, size: Size): DisplayList {
  const unit = Math.min(size.width / 358, size.height / 204);
  const area = inflateRect({x: 0, y: 0, ...size}, -18 * unit);
  const width = area.height * SURFACE_ASPECT_RATIO;
  const tile = {...area, x: area.x + area.width - width, width};
  const column = {...area, width: area.width - width - 12 * unit};
  const titleSizes = [26, 21, 17, 15];
  return [
    ...drawCourtTile(content.play, size, tile),
    ...drawHeading(content, column, column.width, unit, titleSizes).shapes,
    ...drawSignature(content.shareName, column, unit),
  ];
}

function drawPortraitContent(
  content: TitleCardContent,
  size: Size,
): DisplayList {
  const unit = Math.min(size.width / 330, size.height / 480);
  const area = inflateRect({x: 0, y: 0, ...size}, -28 * unit);
  const titleSizes = [34, 28, 24, 20, 16];
  const heading = drawHeading(content, area, area.width, unit, titleSizes);
  const y = heading.bottom + 14 * unit;
  const height = Math.min(
    area.y + area.height - (SIGNATURE_HEIGHT_DP + 18) * unit - y,
    area.width / SURFACE_ASPECT_RATIO,
  );
  const width = height * SURFACE_ASPECT_RATIO;
  const tile = {x: (size.width - width) / 2, y, width, height};
  return [
    ...drawCourtTile(content.play, size, tile),
    ...heading.shapes,
    ...drawSignature(content.shareName, area, unit),
  ];
}

/** Draws an opaque card of `size`: the court is beside the text if it is wide, else below it. */
export function drawTitleCard(
  content: TitleCardContent,
  size: Size,
): DisplayList {
  const drawContent =
    size.width > size.height * 1.3 ? drawWideContent : drawPortraitContent;
  return [...drawGradient(size), ...drawContent(content, size)];
}
