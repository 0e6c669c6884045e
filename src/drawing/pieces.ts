import type {Point} from 'domain/geometry';
import type {Equipment, Player} from 'domain/play/types';
import {COLORS, TEAM_COLORS} from './colors';
import {FONT_FAMILIES, type DisplayList, type PathShape} from './displayList';
import {EQUIPMENT_PAINTERS} from './equipment';
import {getRoundedRectData} from './pathData';
import {drawCircle, drawPath, offsetPoint, ORIGIN} from './shapes';
import {drawText} from './text/drawText';
import {measureText, splitCharacters} from './text/measureText';
import {splitWords} from './text/wrapText';
import {
  getSymbolScale,
  projectPoint,
  type Rect,
  type Viewport,
} from './viewport';

/** A piece that is drawn as one symbol; a cue has a dot and a label instead. */
export type Token = Player | Equipment;

export const TOKEN_RADII_DP: Record<Token['kind'], number> = {
  player: 15,
  cone: 12,
  target: 20,
  basket: 15,
};
export const MARKER_RADIUS_DP = 12;
const SELECTION_MARGIN_DP = 7;

const MAX_INITIALS_LENGTH = 2;
const NAME_TAG_FONT_SIZE = 10;

/** Returns the label if it fits in a token, else its initials; for no label, the team. */
function getInitials({label, team}: Player): string {
  const words = splitWords(label);
  if (words.length === 0) {
    return team === 'none' ? '' : team;
  }
  const characters = splitCharacters(words.join(''));
  if (characters.length <= MAX_INITIALS_LENGTH) {
    return characters.join('');
  }
  const initials = words.map(word => splitCharacters(word)[0].toUpperCase());
  return initials.slice(0, MAX_INITIALS_LENGTH).join('');
}

function drawInitials(
  player: Player,
  center: Point,
  radius: number,
  fill: string,
): DisplayList {
  const initials = getInitials(player);
  if (initials === '') {
    return [];
  }
  const fontSize = radius * Math.min(0.92, 1.35 / measureText(initials, 1));
  const fontFamily = FONT_FAMILIES.black;
  return [drawText(initials, center, fontSize, {fill, fontFamily})];
}

/** Returns the box of the label under a token, or null if the token shows the whole label. */
export function getNameTagRect(
  token: Token,
  center: Point,
  scale: number,
): Rect | null {
  const characterCount = splitCharacters(token.label.trim()).length;
  if (characterCount <= (token.kind === 'player' ? MAX_INITIALS_LENGTH : 0)) {
    return null;
  }
  const width = (measureText(token.label, NAME_TAG_FONT_SIZE) + 10) * scale;
  return {
    x: center.x - width / 2,
    y: center.y + (TOKEN_RADII_DP[token.kind] + 2) * scale,
    width,
    height: 15 * scale,
  };
}

function drawNameTag(token: Token, center: Point, scale: number): DisplayList {
  const rect = getNameTagRect(token, center, scale);
  if (rect === null) {
    return [];
  }
  const textCenter = {x: center.x, y: rect.y + rect.height / 2};
  return [
    drawPath(getRoundedRectData(rect, 5 * scale), {
      fill: COLORS.ink,
      alpha: 0.85,
    }),
    drawText(token.label, textCenter, NAME_TAG_FONT_SIZE * scale, {
      fill: COLORS.white,
    }),
  ];
}

export function drawPlayerDisc(
  player: Player,
  center: Point,
  scale: number,
): PathShape {
  return drawCircle(center, TOKEN_RADII_DP.player * scale, {
    fill: TEAM_COLORS[player.team],
    stroke: COLORS.white,
    strokeWidth: 2 * scale,
  });
}

function drawPlayer(player: Player, center: Point, scale: number): DisplayList {
  const radius = TOKEN_RADII_DP.player * scale;
  return [
    drawCircle(offsetPoint(center, 0.6, 2, scale), radius + scale, {
      fill: COLORS.shadow,
      alpha: 0.25,
    }),
    drawPlayerDisc(player, center, scale),
    ...drawInitials(player, center, radius, COLORS.ink),
  ];
}

function drawSelectionRing(center: Point, radius: number): DisplayList {
  return [
    drawCircle(center, radius, {fill: COLORS.white, alpha: 0.24}),
    drawCircle(center, radius, {stroke: COLORS.white, strokeWidth: 1.5}),
  ];
}

export function drawToken(
  token: Token,
  center: Point,
  scale: number,
  isSelected = false,
): DisplayList {
  const ringRadius = (TOKEN_RADII_DP[token.kind] + SELECTION_MARGIN_DP) * scale;
  return [
    ...(isSelected ? drawSelectionRing(center, ringRadius) : []),
    ...(token.kind === 'player'
      ? drawPlayer(token, center, scale)
      : EQUIPMENT_PAINTERS[token.kind](center, scale)),
    ...drawNameTag(token, center, scale),
  ];
}

/** Returns a box centred on the origin that contains `token` drawn there, selected or not. */
export function getTokenBounds(token: Token, scale: number): Rect {
  const radius = (TOKEN_RADII_DP[token.kind] + SELECTION_MARGIN_DP) * scale + 1;
  const nameTag = getNameTagRect(token, ORIGIN, scale);
  const halfWidth = Math.max(radius, nameTag ? nameTag.width / 2 : 0);
  const halfHeight = nameTag ? nameTag.y + nameTag.height : radius;
  return {
    x: -halfWidth,
    y: -halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
  };
}

/** Draws the hollow marker at which a move ends. */
export function drawMarker(
  player: Player,
  center: Point,
  scale: number,
): DisplayList {
  const radius = MARKER_RADIUS_DP * scale;
  const color = TEAM_COLORS[player.team];
  return [
    drawCircle(center, radius, {fill: COLORS.ink, alpha: 0.4}),
    drawCircle(center, radius, {stroke: color, strokeWidth: 1.5 * scale}),
    ...drawInitials(player, center, radius, color),
  ];
}

export function drawEquipment(
  equipment: Equipment[],
  viewport: Viewport,
  selectedId: string | null = null,
): DisplayList {
  const scale = getSymbolScale(viewport);
  return [...equipment]
    .sort((first, second) => first.z - second.z)
    .flatMap(item =>
      drawToken(
        item,
        projectPoint(viewport, item),
        scale,
        item.id === selectedId,
      ),
    );
}
