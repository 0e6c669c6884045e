// Distances are in screen space, so they are the same at any zoom.

/** A finger that travels less than this has tapped. */
export const TAP_SLOP_DP = 8;
export const LONG_PRESS_DURATION_MS = 500;
/** A shorter drag draws no shot or move. */
export const MIN_DRAW_DISTANCE_DP = 20;

export const POINT_HIT_RADIUS_DP = 22;
export const STROKE_HIT_RADIUS_DP = 12;

/** A shot's end snaps to a target or player within this distance. */
export const SNAP_RADIUS_DP = 18;
/** A midpoint handle this close to its chord's midpoint makes the path straight. */
export const STRAIGHT_SNAP_RADIUS_DP = 8;
export const UNPIN_DISTANCE_DP = 32;
/** A stroke splits only this far past the net, so that a finger that wavers on it adds no shots. */
export const NET_CROSSING_DEPTH_DP = 10;

export const MIN_ZOOM_SCALE = 1;
export const MAX_ZOOM_SCALE = 4;
